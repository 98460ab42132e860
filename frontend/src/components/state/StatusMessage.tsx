import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import type { IconName } from '../base/iconPaths';
import { Column } from '../base/Layout';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Actions. */
  children?: ReactNode;
}

/** The empty and error state. */
export function StatusMessage({
  icon,
  title,
  message,
  isError,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <Icon name={icon} size={isError ? 48 : 40} color={isError ? 'danger' : 'controlOutline'} />
      <AppText variant="bodyStrong" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  message: { marginBottom: spacing.xs },
});
