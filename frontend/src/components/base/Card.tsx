import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { AppText, Heading } from './AppText';
import { Gradient } from './Gradient';
import { Column } from './Layout';

interface SectionProps {
  title?: string;
  caption?: string;
  children: ReactNode;
}

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      {title !== undefined && (
        <Column gap="xs">
          <Heading level={2}>{title}</Heading>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </Column>
      )}
      {children}
    </Column>
  );
}

export function Card(props: SectionProps): ReactElement {
  return (
    <View style={cardStyle}>
      <Section {...props} />
    </View>
  );
}

/** A lavender inset for use on white. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.inset, styles.panel]}>{children}</View>;
}

export function SummaryCard({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Gradient name="soft" style={styles.inset}>
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
      {children}
    </Gradient>
  );
}

export const cardStyle = {
  padding: spacing.lg,
  borderRadius: radii.card,
  backgroundColor: colors.surface,
  ...shadows.card,
} as const;

const styles = StyleSheet.create({
  inset: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.button },
  panel: { backgroundColor: colors.page },
});
