import { removeDuplicates, sortDescending } from '@fragrant-path/knowledge/arrays';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { canSubstitute, findSubstitutes } from '@fragrant-path/knowledge/recipes/substitutes';
import type { Oil, SingleOil } from '@fragrant-path/knowledge/schemas/oil';
import { canSuggestOil, describeCircumstances, type Person } from '../reading/person';

export const MAX_ALTERNATIVE_COUNT = 3;

/** Returns the well-known oils that suit the person, those with the fewest cautions first. */
export function listEverydayOils(person: Person): Oil[] {
  return singleOils
    .getAll()
    .filter((oil) => oil.free && !oil.phototoxic && canSuggestOil(oil, person))
    .sort((left, right) => left.avoid.length - right.avoid.length);
}

/** The same genus is the familiar swap, as petitgrain is for neroli, even where its nature differs. */
function findRelative(original: SingleOil, { profile }: Person): SingleOil[] {
  const [genus] = original.latinName.split(' ');
  const relatives = singleOils
    .getAll()
    .filter(
      (oil) =>
        oil.latinName.startsWith(genus) &&
        canSubstitute({ ...original, nature: oil.nature }, oil, profile),
    );
  return sortDescending(
    relatives,
    (oil) =>
      listSharedActionIds([original, oil]).length + Number(oil.latinName === original.latinName),
  ).slice(0, 1);
}

export function listSharedActionIds([first, ...others]: readonly Oil[]): string[] {
  return first.effects
    .map(({ actionId }) => actionId)
    .filter((id) => others.every(({ effects }) => effects.some(({ actionId }) => actionId === id)));
}

export function listSubstitutes(
  oil: Oil,
  person: Person,
  excludedOils: readonly Oil[] = [],
): Oil[] {
  const original = oil.kind === 'single' ? oil : singleOils.getById(oil.ingredients[0].oilId);
  const closestOils = removeDuplicates([
    ...findRelative(original, person),
    ...findSubstitutes(original, person.profile),
  ])
    .filter((substitute) => !excludedOils.includes(substitute) && canSuggestOil(substitute, person))
    .slice(0, 2 * MAX_ALTERNATIVE_COUNT);
  // For a child or anyone with a caution, gentleness matters more than closeness.
  const rankedOils = describeCircumstances(person)
    ? sortDescending(closestOils, ({ avoid, free }) => 2 * Number(free) - avoid.length)
    : closestOils;
  return rankedOils.slice(0, MAX_ALTERNATIVE_COUNT);
}
