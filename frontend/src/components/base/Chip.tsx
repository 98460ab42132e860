import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleItem } from '../../lib/toggleItem';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'textInverse' : 'text';
  const isChecked = role === 'button' ? undefined : isSelected;
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={isDisabled} onPress={onPress}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {isChecked && <Icon name="check" size={14} color={color} />}
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

export function ChipRow({
  children,
  label,
  role,
}: {
  children: ReactNode;
  label?: string;
  role?: 'group' | 'radiogroup';
}): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value> & { value: Value; onChange: (value: Value) => void }): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value> & { values: Value[]; onChange: (values: Value[]) => void }): ReactElement {
  return (
    <ChipRow role="group" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingVertical: spacing.sm + 1,
    paddingHorizontal: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.softFill,
  },
  selected: { backgroundColor: colors.accent },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
