import { singleOils } from '../library/oils';
import type { SingleOil } from '../schemas/oil';
import type { Plan, Profile } from '../schemas/plan';
import type { Protocol } from '../schemas/protocol';
import { getIngredients } from './ingredients';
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
