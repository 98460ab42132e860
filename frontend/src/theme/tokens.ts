/** Text colours reach 4.5:1 on white, on the page and on their own tint, so never add opacity. */
export const colors = {
  page: '#F5F2FF',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.9)',
  softFill: '#EFE9FF',
  faintFill: '#F5F4FE',
  divider: '#F0EAFB',
  cardOutline: '#E3DDF5',
  chipOutline: '#C9C0E0',
  controlOutline: '#8B83A5',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  toast: '#1F1C31',

  text: '#423B5C',
  textSecondary: '#6E6686',
  textOnGradient: '#342D4D',
  textInverse: '#FFFFFF',

  accent: '#6D5BBF',
  accentMark: '#8979E1',
  pink: '#AE467E',
  pinkMark: '#FF8FC7',
  pinkTint: '#FCE8F4',
  success: '#007D5F',
  successTint: '#E1F5EE',
  warning: '#AB5900',
  warningTint: '#FFF1D8',
  danger: '#C5342A',
  dangerTint: '#FFE6E1',
  info: '#1F6C9E',
  infoTint: '#E4F0FA',
  errorStrip: '#FEF4F7',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  accent: { foreground: 'accent', background: 'softFill' },
  pink: { foreground: 'pink', background: 'pinkTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

/** Chart series colours. Each reaches 3:1 on white. */
export const seriesColors = [
  '#8979E1',
  '#D0649C',
  '#289C7A',
  '#BF7F01',
  '#1F6C9E',
  '#E85648',
  '#8B83A5',
] as const;

export const gradients = {
  action: ['#9B8CF5', '#FF8FC7'],
  soft: ['#EDE9FF', '#FCE8F4'],
  tile: ['#FFFFFF', '#FFF7FC'],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  input: 12,
  iconWell: 14,
  option: 16,
  button: 20,
  card: 24,
  pill: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0px 4px 14px rgba(155, 140, 245, 0.10)' },
  action: { boxShadow: '0px 8px 20px rgba(155, 140, 245, 0.35)' },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 520;
