import { groupBy, sumBy } from '../arrays';
import { getWarmth } from '../library/nature';
import { oils, singleOils } from '../library/oils';
import type { Blend, SingleOil } from '../schemas/oil';
import type { Protocol } from '../schemas/protocol';

export interface Ingredient {
  oil: SingleOil;
  /** Relative share of the drops. */
  weight: number;
  reason: string;
}

export type OilSelection = Pick<Protocol, 'oilIds'> & Partial<Pick<Protocol, 'oilReasons'>>;

/** The first oil of a protocol gets 3 parts, the second 2, and each later one 1. */
const LEAD_OIL_WEIGHT = 3;

function expandOil(oilId: string, weight: number, reason: string): Ingredient[] {
  const oil = oils.getById(oilId);
  if (oil.kind === 'single') return [{ oil, weight, reason }];
  const totalParts = sumBy(oil.ingredients, ({ parts }) => parts);
  return oil.ingredients.map((ingredient) => ({
    oil: singleOils.getById(ingredient.oilId),
    weight: (weight * ingredient.parts) / totalParts,
    reason: ingredient.reason,
  }));
}

/** Opens blends into single oils and merges repeats, so that each oil's limit is checked once. */
export function getIngredients({ oilIds, oilReasons }: OilSelection): Ingredient[] {
  const ingredients = oilIds.flatMap((oilId, index) =>
    expandOil(oilId, Math.max(1, LEAD_OIL_WEIGHT - index), oilReasons?.[oilId] ?? ''),
  );
  return [...groupBy(ingredients, ({ oil }) => oil.id).values()].map((repeats) => ({
    ...repeats[0],
    weight: sumBy(repeats, ({ weight }) => weight),
  }));
}

/** Returns 1 for a warming recipe, -1 for a cooling one, and 0 if the lead oil and the rest disagree. */
export function getThermalDirection(ingredients: Ingredient[]): number {
  const warmths = ingredients.map(({ oil }) => getWarmth(oil.nature));
  const direction = Math.sign(sumBy(warmths, (warmth) => warmth));
  return Math.sign(warmths[0]) === direction ? direction : 0;
}

export function getBlendProtocol(blend: Blend): Protocol {
  return { ...blend.usage, oilIds: [blend.id], oilReasons: {}, acupointIds: [] };
}
