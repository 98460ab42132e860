import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={colors.accentMark} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
