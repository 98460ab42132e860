/** Each weight is its own family, which avoids synthetic bold on Android. */
export const fontFamilies = {
  regular: 'FragrantUI-Regular',
  semibold: 'FragrantUI-SemiBold',
  bold: 'FragrantUI-Bold',
  numeral: 'Jua-Numerals',
  chinese: 'NotoSerifSC-Subset',
} as const;

export const latinFontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/FragrantUI-Regular.otf'),
  [fontFamilies.semibold]: require('../../assets/fonts/FragrantUI-SemiBold.otf'),
  [fontFamilies.bold]: require('../../assets/fonts/FragrantUI-Bold.otf'),
  [fontFamilies.numeral]: require('../../assets/fonts/Jua-Numerals.ttf'),
};

export const chineseFontAssets = {
  [fontFamilies.chinese]: require('../../assets/fonts/NotoSerifSC-Subset.ttf'),
};

export const textVariants = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold },
  pageTitle: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.bold },
  sectionTitle: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold },
  cardTitle: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold },
  button: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  label: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.semibold },
  tab: { fontSize: 10, lineHeight: 14, fontFamily: fontFamilies.semibold },
  numeral: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.numeral },
  numeralLarge: { fontSize: 56, lineHeight: 64, fontFamily: fontFamilies.numeral },
} as const;
export type TextVariant = keyof typeof textVariants;

/** Upper bound on the app's text scale multiplied by the system font scale. */
export const MAX_COMBINED_TEXT_SCALE = 2;
