import type { Nature } from '@fragrant-path/knowledge/taxonomy';
import { colors, gradients } from './tokens';

export const moleculeColors = {
  bond: colors.text,
  oxygen: colors.pink,
  otherHeteroatom: colors.info,
};

export const brandColors = {
  gradientStart: gradients.action[0],
  gradientEnd: gradients.action[1],
  drop: colors.surface,
};

export interface EmblemPalette {
  background: string;
  light: string;
  medium: string;
  dark: string;
}

export const emblemPalettes: Record<Nature, EmblemPalette> = {
  cold: { background: colors.infoTint, light: '#FBFDFF', medium: '#A9D2F2', dark: '#3C7FB1' },
  cool: { background: colors.successTint, light: '#FBFFFD', medium: '#9FDDC6', dark: '#2A8A6E' },
  neutral: { background: colors.softFill, light: '#FDFCFF', medium: '#C8BCFA', dark: '#7563C7' },
  warm: { background: colors.warningTint, light: '#FFFDF8', medium: '#FFCF85', dark: '#B0741A' },
  hot: { background: colors.dangerTint, light: '#FFFCFB', medium: '#FFB0A3', dark: '#CC4F42' },
};

export const heroColors = {
  skyTop: '#BFE0FD',
  skyMiddle: '#E4E4FF',
  skyHorizon: '#FFE6EF',
  sun: '#FFF6DC',
  sunGlow: '#FFE3C9',
  highlight: colors.surface,
  farHills: '#CFC8FA',
  middleHills: '#B0A9F2',
  nearHills: '#A9D3E6',
  mist: '#FBEDF8',
  lowMist: '#E6E2FC',
  farMeadow: '#D3EFE6',
  nearMeadow: '#B5E3D3',
  path: '#FFF9EE',
  roof: '#8979E1',
  branch: '#A584AE',
  blossom: '#FFB3D6',
  paleBlossom: '#FFF5FA',
  stamen: '#F277B2',
  stem: '#63B39A',
  leaf: '#82CBB0',
  lavender: '#9B8CF5',
  paleLavender: '#BFB0FF',
  glassTop: '#FFDFA8',
  glassBottom: '#FFA3A8',
  collar: '#F0B573',
  page: colors.page,
};
