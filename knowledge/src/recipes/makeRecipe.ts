import { formatAcupointName } from '../formatting';
import { acupoints } from '../library/acupoints';
import { getWarmth } from '../library/nature';
import type { SingleOil } from '../schemas/oil';
import type { LeftOut, Profile } from '../schemas/plan';
import type { Protocol } from '../schemas/protocol';
import { allocateDrops } from './allocateDrops';
import {
  getIngredients,
  getThermalDirection,
  type Ingredient,
  type OilSelection,
} from './ingredients';
import { BOTTLE_SIZES_ML, countDrops, getMaxDilutionPct } from './limits';
import { findExclusionReason, isSuitable } from './screening';

export interface Recipe {
  /** Larger than requested if one drop of the lead oil would exceed a limit. */
  carrierMl: number;
  drops: { oilId: string; count: number }[];
  acupointIds: string[];
  leftOut: LeftOut[];
}

type RecipeProtocol = OilSelection & Pick<Protocol, 'dilutionPct' | 'acupointIds'>;

function selectBottleMl(
  leadOil: SingleOil | undefined,
  dilutionPct: number,
  requestedMl: number,
): number {
  if (!leadOil) return requestedMl;
  const limitPct = Math.min(leadOil.maxDermalPct, dilutionPct);
  const sizesMl = [requestedMl, ...BOTTLE_SIZES_ML.filter((sizeMl) => sizeMl > requestedMl)];
  return sizesMl.find((sizeMl) => countDrops(limitPct, sizeMl) > 0) ?? requestedMl;
}

function explainZeroDrops(oil: SingleOil, carrierMl: number, isUnbalanced: boolean): string {
  if (countDrops(oil.maxDermalPct, carrierMl) === 0) {
    return `One drop in ${carrierMl} ml is already over its ${oil.maxDermalPct}% skin limit.`;
  }
  if (isUnbalanced) {
    const effect = getWarmth(oil.nature) > 0 ? 'warming' : 'cooling';
    return `Too ${effect} here without the oils that balance it.`;
  }
  return `There is no room for another drop in ${carrierMl} ml within the limits.`;
}

function screenAcupoints(acupointIds: string[], profile: Profile): LeftOut[] {
  return acupointIds.map(acupoints.getById).flatMap((acupoint) => {
    const reason = findExclusionReason(acupoint, profile);
    return reason
      ? [{ type: 'acupoint', id: acupoint.id, name: formatAcupointName(acupoint), reason }]
      : [];
  });
}

/** Screens a protocol for `profile` and converts it to drops. Pass `ingredients` to use substitutes. */
export function makeRecipe(
  protocol: RecipeProtocol,
  profile: Profile,
  requestedMl: number,
  ingredients: Ingredient[] = getIngredients(protocol),
): Recipe {
  const suitableIngredients = ingredients.filter(({ oil }) => isSuitable(oil, profile));
  const dilutionPct = Math.min(protocol.dilutionPct, getMaxDilutionPct(profile));
  const carrierMl = selectBottleMl(suitableIngredients[0]?.oil, dilutionPct, requestedMl);
  const thermalDirection = getThermalDirection(ingredients);
  const drops = allocateDrops(suitableIngredients, { dilutionPct, carrierMl, thermalDirection })
    .filter(({ dropCount }) => dropCount > 0)
    .map(({ oil, dropCount }) => ({ oilId: oil.id, count: dropCount }));

  const hasSpareDrops = drops.length < countDrops(dilutionPct, carrierMl);
  const leftOutOils = ingredients
    .filter(({ oil }) => !drops.some(({ oilId }) => oilId === oil.id))
    .map(({ oil }): LeftOut => {
      const isUnbalanced = hasSpareDrops && getWarmth(oil.nature) * thermalDirection < 0;
      const reason =
        findExclusionReason(oil, profile) ?? explainZeroDrops(oil, carrierMl, isUnbalanced);
      return { type: 'oil', id: oil.id, name: oil.name, reason };
    });
  const leftOutAcupoints = screenAcupoints(protocol.acupointIds, profile);
  return {
    carrierMl,
    drops,
    acupointIds: protocol.acupointIds.filter(
      (id) => !leftOutAcupoints.some((leftOut) => leftOut.id === id),
    ),
    leftOut: [...leftOutOils, ...leftOutAcupoints],
  };
}
