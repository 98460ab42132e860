import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { useAnnouncement } from './useAnnouncement';
import { useTextStyle } from './useTextStyle';

export function ScaledTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { textStyle, maxFontSizeMultiplier } = useTextStyle('body', 'text');
  // iOS draws a single-line input off-centre if it has a lineHeight.
  const lineHeight = inputProps.multiline ? textStyle.lineHeight : undefined;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...inputProps}
      style={[{ ...textStyle, lineHeight }, styles.input, style]}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      <ScaledTextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.outlined,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.searchFrame}>
      <ScaledTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.search, value !== '' && styles.clearable]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="textSecondary" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    outlineColor: colors.accent,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.md,
  },
  outlined: {
    minHeight: 52,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.accentMark,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  searchFrame: { justifyContent: 'center' },
  search: { paddingLeft: 40, borderRadius: radii.option, backgroundColor: colors.page },
  clearable: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
