import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function ListItem({
  marker,
  variant,
  children,
}: {
  marker: string;
  variant?: TextVariant;
  children: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start">
      <AppText variant={variant} color="textSecondary" style={styles.marker}>
        {marker}
      </AppText>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

export function TextList({
  items,
  isOrdered,
  variant,
}: {
  items: readonly string[];
  isOrdered?: boolean;
  variant?: TextVariant;
}): ReactElement {
  return (
    <Column gap="sm">
      {items.map((item, index) => (
        <ListItem key={index} marker={isOrdered ? `${index + 1}.` : '•'} variant={variant}>
          <AppText variant={variant}>{item}</AppText>
        </ListItem>
      ))}
    </Column>
  );
}

export function LabelledValue({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText>{children}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ marker: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
