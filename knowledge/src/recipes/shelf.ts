import { patterns, type ConditionPattern } from '../library/conditions';
import { blends, singleOils } from '../library/oils';
import { HEALTHY_ADULT, resolveProfile } from '../people/resolveProfile';
import type { Blend, SingleOil } from '../schemas/oil';
import type { Plan, Profile } from '../schemas/plan';
import type { Protocol } from '../schemas/protocol';
import { getBlendProtocol, getIngredients } from './ingredients';
import { isSuitable } from './screening';
import { findSubstitutes } from './substitutes';

/** Returns the best owned oil that can replace `originalOilId` and is not in the plan already. */
export function findShelfSubstitute(
  plan: Plan,
  originalOilId: string,
  ownedOilIds: string[],
): SingleOil | undefined {
  const unavailableOilIds = [
    ...plan.oils.flatMap((oil) => [oil.oilId, oil.originalOilId]),
    ...plan.leftOut.map(({ id }) => id),
  ];
  const candidates = singleOils
    .getAll()
    .filter(({ id }) => ownedOilIds.includes(id) && !unavailableOilIds.includes(id));
  return findSubstitutes(singleOils.getById(originalOilId), plan.profile, candidates)[0];
}

/** True if every oil of the protocol is owned and suits `profile`. */
export function canMakeFromShelf(
  protocol: Protocol,
  profile: Profile,
  ownedOilIds: string[],
): boolean {
  return getIngredients(protocol).every(
    ({ oil }) => ownedOilIds.includes(oil.id) && isSuitable(oil, profile),
  );
}

/** Returns the blends and patterns that can be made for `person` from the owned oils alone. */
export function findShelfRecipes(
  person: Profile | undefined,
  ownedOilIds: string[],
): { blends: Blend[]; patterns: ConditionPattern[] } {
  return {
    blends: blends
      .getAll()
      .filter((blend) =>
        canMakeFromShelf(getBlendProtocol(blend), person ?? HEALTHY_ADULT, ownedOilIds),
      ),
    patterns: patterns.getAll().filter(({ condition, protocol }) => {
      const profile = resolveProfile(person, { condition });
      return profile !== undefined && canMakeFromShelf(protocol, profile, ownedOilIds);
    }),
  };
}
