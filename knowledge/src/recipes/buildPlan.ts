import { sortDescending, sumBy } from '../arrays';
import { formatAcupointName } from '../formatting';
import { acupoints } from '../library/acupoints';
import { singleOils } from '../library/oils';
import type { SingleOil } from '../schemas/oil';
import type { LeftOut, Plan, Profile } from '../schemas/plan';
import type { Protocol } from '../schemas/protocol';
import { getDirections } from './directions';
import { getIngredients, type Ingredient } from './ingredients';
import { getDilutionPct } from './limits';
import { makeRecipe } from './makeRecipe';
import {
  findExclusionReason,
  getDilutionRestriction,
  isSuitable,
  listUnsuitableGroups,
} from './screening';
import { findSubstitutes } from './substitutes';

/** The user's substitutions: replacement oil id by the protocol's oil id. */
export type Substitutions = Record<string, string>;

type ResolvedIngredient = Ingredient & { originalOil: SingleOil };

function getSharedActionIds(oils: SingleOil[], actionIds: string[]): string[] {
  return actionIds.filter((id) =>
    oils.every(({ effects }) => effects.some(({ actionId }) => actionId === id)),
  );
}

/** Applies the user's valid substitutions, and the best substitute for any other unsuitable oil. */
function resolveIngredients(
  protocol: Protocol,
  profile: Profile,
  substitutions: Substitutions,
): ResolvedIngredient[] {
  const ingredients = getIngredients(protocol);
  const usedOilIds = new Set(ingredients.map(({ oil }) => oil.id));
  return ingredients.map((ingredient) => {
    const originalOil = ingredient.oil;
    const needsSubstitute = !isSuitable(originalOil, profile);
    const requestedOilId = substitutions[originalOil.id];
    if (!needsSubstitute && !requestedOilId) return { ...ingredient, originalOil };

    const candidates = findSubstitutes(originalOil, profile).filter(
      ({ id }) => !usedOilIds.has(id),
    );
    const requestedOil = candidates.find(({ id }) => id === requestedOilId);
    // An action that the other oils have too is the likeliest reason for the original's place in the protocol.
    const otherActionIds = ingredients
      .filter((other) => other !== ingredient)
      .flatMap((other) => other.oil.effects.map(({ actionId }) => actionId));
    const [bestOil] = sortDescending(
      candidates,
      (candidate) => getSharedActionIds([originalOil, candidate], otherActionIds).length,
    );
    const oil = requestedOil ?? (needsSubstitute ? bestOil : undefined);
    if (!oil) return { ...ingredient, originalOil };
    usedOilIds.add(oil.id);
    return {
      ...ingredient,
      originalOil,
      oil,
      reason: `In place of ${originalOil.name}, which it resembles in nature and action.`,
    };
  });
}

function listReplacedOils(ingredients: ResolvedIngredient[], profile: Profile): LeftOut[] {
  return ingredients.flatMap(({ oil, originalOil }) => {
    const reason = oil === originalOil ? undefined : findExclusionReason(originalOil, profile);
    return reason ? [{ type: 'oil', id: originalOil.id, name: originalOil.name, reason }] : [];
  });
}

export function buildPlan(
  protocol: Protocol,
  profile: Profile,
  requestedMl: number,
  substitutions: Substitutions = {},
): Plan {
  const ingredients = resolveIngredients(protocol, profile, substitutions);
  const recipe = makeRecipe(protocol, profile, requestedMl, ingredients);
  const recipeOils = recipe.drops.map(({ oilId }) => singleOils.getById(oilId));
  const recipeAcupoints = recipe.acupointIds.map(acupoints.getById);
  const { restrictions, ...directions } = getDirections(protocol, profile, recipeOils);
  const dilutionPct = getDilutionPct(
    sumBy(recipe.drops, ({ count }) => count),
    recipe.carrierMl,
  );
  return {
    ...directions,
    profile,
    requestedMl,
    carrierMl: recipe.carrierMl,
    oils: ingredients.flatMap(({ oil, originalOil, reason }) => {
      const dropCount = recipe.drops.find(({ oilId }) => oilId === oil.id)?.count;
      return dropCount
        ? [{ oilId: oil.id, name: oil.name, dropCount, reason, originalOilId: originalOil.id }]
        : [];
    }),
    acupoints: recipeAcupoints.map((acupoint) => ({
      acupointId: acupoint.id,
      name: formatAcupointName(acupoint),
    })),
    leftOut: [...listReplacedOils(ingredients, profile), ...recipe.leftOut],

    duration: protocol.duration,
    unsuitableFor: listUnsuitableGroups([
      ...recipeOils,
      ...recipeAcupoints,
      ...restrictions,
      getDilutionRestriction(dilutionPct),
    ]),
  };
}
