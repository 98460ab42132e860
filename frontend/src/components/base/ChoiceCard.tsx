import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** Omits the outline and fill, for a row in a list. */
  isPlain?: boolean;
}

export function ChoiceCard({
  title,
  description,
  role = 'radio',
  isSelected,
  onPress,
  isPlain,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, !isPlain && [choiceStyles.idle, isSelected && choiceStyles.selected]]}
    >
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </Column>
      <View
        style={[
          styles.indicator,
          role === 'checkbox' && styles.checkbox,
          isSelected && styles.selectedIndicator,
        ]}
      >
        {isSelected && <Icon name="check" size={14} color="textInverse" />}
      </View>
    </Touchable>
  );
}

interface RadioCardsProps<Value> {
  label: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioCards<Value>({
  label,
  options,
  value,
  onChange,
}: RadioCardsProps<Value>): ReactElement {
  return (
    <Column gap="md" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceCard
          key={option.label}
          title={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

export const choiceStyles = StyleSheet.create({
  idle: {
    padding: spacing.md,
    borderRadius: radii.option,
    borderWidth: 1.5,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentMark, backgroundColor: colors.softFill },
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: 7 },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
});
