import type { TextStyle } from 'react-native';
import { useSettingsStore } from '../../store/settingsStore';
import { colors, type ColorName } from '../../theme/tokens';
import { MAX_COMBINED_TEXT_SCALE, textVariants, type TextVariant } from '../../theme/typography';

interface ScaledText {
  textStyle: TextStyle;
  maxFontSizeMultiplier: number;
}

export function useTextStyle(variant: TextVariant, color: ColorName): ScaledText {
  const textScale = useSettingsStore((settings) => settings.textScale);
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  return {
    textStyle: {
      fontFamily,
      fontSize: fontSize * textScale,
      lineHeight: lineHeight * textScale,
      color: colors[color],
    },
    maxFontSizeMultiplier: MAX_COMBINED_TEXT_SCALE / textScale,
  };
}
