import { sumBy } from '@fragrant-path/knowledge/arrays';
import type { Atom, Bond, SkeletalFormula } from '@fragrant-path/knowledge/schemas/moleculeDrawing';

const DOUBLE_BOND_GAP = 5;
const SECOND_LINE_INSET = 4;
const LABEL_RADIUS = 8;
const WEDGE_HALF_WIDTH = 2.6;
const HASH_FRACTIONS = [0.2, 0.4, 0.6, 0.8, 1];
const PADDING_X = 28;
const PADDING_Y = 10;
/** Stops a small molecule from being magnified far more than the rest. */
const MIN_VIEW_BOX_HEIGHT = 132;

function getBondPath(atoms: Atom[], [startIndex, endIndex, style]: Bond): string {
  const [startX, startY, startLabel] = atoms[startIndex];
  const [endX, endY, endLabel] = atoms[endIndex];
  const length = Math.hypot(endX - startX, endY - startY);
  const [unitX, unitY] = [(endX - startX) / length, (endY - startY) / length];
  const start = startLabel ? LABEL_RADIUS : 0;
  const end = endLabel ? length - LABEL_RADIUS : length;

  // `distance` runs along the bond, and a positive `offset` is to its right.
  const formatPoint = (distance: number, offset: number): string =>
    [startX + unitX * distance - unitY * offset, startY + unitY * distance + unitX * offset]
      .map((coordinate) => coordinate.toFixed(1))
      .join(' ');
  const formatLine = (offset: number, inset = 0): string =>
    `M${formatPoint(Math.max(start, inset), offset)}L${formatPoint(Math.min(end, length - inset), offset)}`;
  const formatCrossLine = (fraction: number): string => {
    const distance = start + (end - start) * fraction;
    const offset = WEDGE_HALF_WIDTH * fraction;
    return `M${formatPoint(distance, -offset)}L${formatPoint(distance, offset)}`;
  };

  switch (style) {
    case 'single':
      return formatLine(0);
    case 'wedge':
      return `${formatCrossLine(1)}L${formatPoint(start, 0)}Z`;
    case 'hash':
      return HASH_FRACTIONS.map(formatCrossLine).join('');
    case 'double-centred':
      return formatLine(-DOUBLE_BOND_GAP / 2) + formatLine(DOUBLE_BOND_GAP / 2);
    case 'double-left':
      return formatLine(0) + formatLine(-DOUBLE_BOND_GAP, SECOND_LINE_INSET);
    case 'double-right':
      return formatLine(0) + formatLine(DOUBLE_BOND_GAP, SECOND_LINE_INSET);
  }
}

/** One path for all bonds. Only the wedges enclose an area, so it can be both filled and stroked. */
export function getBondsPath({ atoms, bonds }: SkeletalFormula): string {
  return bonds.map((bond) => getBondPath(atoms, bond)).join('');
}

export function getViewBox({ atoms }: SkeletalFormula): string {
  const width = Math.max(...atoms.map(([x]) => x));
  const height = Math.max(...atoms.map(([, y]) => y));
  const paddingY = Math.max(PADDING_Y, (MIN_VIEW_BOX_HEIGHT - height) / 2);
  return [-PADDING_X, -paddingY, width + 2 * PADDING_X, height + 2 * paddingY].join(' ');
}

/** True where the atom's bonds leave to the right, so that its label must read HO, not OH. */
export function hasBondsOnRight({ atoms, bonds }: SkeletalFormula, atomIndex: number): boolean {
  const horizontalOffset = sumBy(bonds, ([start, end]) => {
    if (start !== atomIndex && end !== atomIndex) return 0;
    const neighbourIndex = start === atomIndex ? end : start;
    return atoms[neighbourIndex][0] - atoms[atomIndex][0];
  });
  return horizontalOffset > LABEL_RADIUS;
}
