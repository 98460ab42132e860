import type { LayerRole } from '@fragrant-path/knowledge/atlas/types';
import { colors } from './tokens';

export const atlasColors = {
  background: colors.page,
  skinShade: '#DE9F88',
  point: colors.pink,
  halo: '#FF6FB5',
  ruler: colors.accent,
  landmark: colors.text,
  leader: colors.textSecondary,
  zone: colors.accentMark,
  /** Behind and around marks, to set them off from the drawing. */
  casing: colors.surface,
} as const;

const SOLID_LABEL = { fill: colors.accent, stroke: colors.accent, text: colors.textInverse };

export const labelStyles = {
  landmark: { fill: colors.surface, stroke: colors.chipOutline, text: colors.text },
  button: { fill: colors.surface, stroke: colors.accentMark, text: colors.text },
  ruler: SOLID_LABEL,
  selected: SOLID_LABEL,
} as const;

interface LayerStyle {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
}

const OUTLINE = '#96707C';
const CREASE = '#BE9289';

export const layerStyles: Record<LayerRole, LayerStyle> = {
  skin: { fill: '#FCE5D8', stroke: OUTLINE, strokeWidth: 1.5 },
  shading: { fill: atlasColors.skinShade, fillOpacity: 0.14 },
  muscle: {
    fill: '#EE9C92',
    fillOpacity: 0.16,
    stroke: '#D69A90',
    strokeOpacity: 0.5,
    strokeWidth: 0.7,
  },
  bone: {
    fill: '#FFFCF4',
    fillOpacity: 0.55,
    stroke: '#C9AC98',
    strokeOpacity: 0.6,
    strokeWidth: 0.8,
  },
  tendon: {
    fill: '#FFFFFF',
    fillOpacity: 0.7,
    stroke: '#BBA6C4',
    strokeOpacity: 0.7,
    strokeWidth: 0.7,
  },
  hair: { fill: '#BDB0D0', stroke: '#857799', strokeWidth: 1.2 },
  nail: { fill: '#FFF1F1', stroke: CREASE, strokeWidth: 1 },
  lip: { fill: '#F0B4B0', stroke: CREASE, strokeWidth: 0.8 },
  eye: { fill: '#FFFFFF', stroke: OUTLINE, strokeWidth: 1.2 },
  pupil: { fill: '#6B5B7B' },
  contour: { fill: 'none', stroke: OUTLINE, strokeWidth: 1.3 },
  crease: { fill: 'none', stroke: CREASE, strokeWidth: 0.9 },
  guide: { fill: 'none', stroke: colors.controlOutline, strokeWidth: 0.9, strokeDasharray: '3 4' },
};
