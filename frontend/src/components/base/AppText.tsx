import { useFonts } from 'expo-font';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../../theme/tokens';
import { chineseFontAssets, fontFamilies, type TextVariant } from '../../theme/typography';
import { getKeyActivationProps } from './keyActivation';
import { useTextStyle } from './useTextStyle';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const CHINESE_RUN = /([\u3000-\u9fff\uff00-\uffef]+)/;

/** Loads the Chinese font on first use, which keeps it off the start-up path. */
function ChineseRun({ text }: { text: string }): ReactElement {
  const [isLoaded] = useFonts(chineseFontAssets);
  return <Text style={isLoaded && styles.chinese}>{text}</Text>;
}

function applyChineseFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !CHINESE_RUN.test(child)) return child;
  return child
    .split(CHINESE_RUN)
    .map((run, index) => (CHINESE_RUN.test(run) ? <ChineseRun key={index} text={run} /> : run));
}

/** A span inside AppText. It inherits the parent's size and colour. */
export function TextSpan({ children, ...textProps }: TextProps): ReactElement {
  return <Text {...textProps}>{Children.map(children, applyChineseFont)}</Text>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { textStyle, maxFontSizeMultiplier } = useTextStyle(variant, color);
  return (
    <TextSpan
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[styles.text, textStyle, isCentered && styles.centered, style]}
    />
  );
}

const HEADING_VARIANTS = { 1: 'pageTitle', 2: 'sectionTitle', 3: 'bodyStrong' } as const;

export function Heading({
  level,
  ...textProps
}: AppTextProps & { level: 1 | 2 | 3 }): ReactElement {
  return (
    <AppText role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} {...textProps} />
  );
}

export function InlineLink({
  children,
  onPress,
}: {
  children: ReactNode;
  onPress: () => void;
}): ReactElement {
  return (
    <TextSpan
      role="link"
      onPress={onPress}
      {...getKeyActivationProps('Enter', onPress)}
      style={styles.link}
    >
      {children}
    </TextSpan>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  chinese: { fontFamily: fontFamilies.chinese },
  link: { color: colors.accent, textDecorationLine: 'underline' },
});
