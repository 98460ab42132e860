import { NATURES, type Nature } from '../taxonomy';

const NEUTRAL_INDEX = NATURES.indexOf('neutral');

/** Maps a nature onto -2 (cold) to 2 (hot). */
export function getWarmth(nature: Nature): number {
  return NATURES.indexOf(nature) - NEUTRAL_INDEX;
}

export function getNearestNature(warmth: number): Nature {
  const roundedWarmth = Math.sign(warmth) * Math.round(Math.abs(warmth));
  return NATURES[NEUTRAL_INDEX + roundedWarmth];
}
