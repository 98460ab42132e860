import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { cardStyle } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  onPress: () => void;
  isLocked?: boolean;
  isDestructive?: boolean;
  /** Draws the row as a card of its own. */
  isCard?: boolean;
}

export function ListRow({
  title,
  caption,
  leading,
  onPress,
  isLocked,
  isDestructive,
  isCard,
}: ListRowProps): ReactElement {
  const label = [title, caption, isLocked && 'Locked'].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.row, isCard ? cardStyle : styles.plain]}
    >
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
      <Icon name={isLocked ? 'lock' : 'chevronRight'} size={18} color="controlOutline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  plain: { paddingVertical: spacing.sm + 2 },
});
