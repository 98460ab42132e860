import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

type ButtonKind = 'main' | 'secondary' | 'quiet';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  isDestructive?: boolean;
}

const LABEL_COLORS: Record<ButtonKind, ColorName> = {
  main: 'textOnGradient',
  secondary: 'accent',
  quiet: 'accent',
};

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  isDisabled,
  isBusy,
  isDestructive,
}: ButtonProps): ReactElement {
  const color = isDestructive ? 'danger' : LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[kind],
        kind === 'main' && !isDisabled && shadows.action,
        isDestructive && styles.destructive,
      ]}
    >
      {kind === 'main' && (
        <Gradient name="action" style={[StyleSheet.absoluteFill, styles.gradient]} />
      )}
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant={kind === 'main' ? 'button' : 'bodyStrong'}
        color={color}
        isCentered
        style={isBusy && styles.hidden}
      >
        {label}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
  },
  main: { minHeight: 54, paddingVertical: spacing.md, paddingHorizontal: spacing.xxl },
  secondary: {
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accentMark,
    backgroundColor: colors.surface,
  },
  quiet: { paddingHorizontal: spacing.sm },
  destructive: { borderColor: colors.danger },
  gradient: { borderRadius: radii.button },
  hidden: { opacity: 0 },
  iconButton: { alignItems: 'center' },
});
