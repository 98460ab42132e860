import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';

export function Spinner({
  label,
  isCentered,
}: {
  label: string;
  isCentered?: boolean;
}): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.accentMark}
      style={[styles.spinner, isCentered && styles.centered]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg }, centered: { flex: 1 } });
