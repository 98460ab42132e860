import { groupBy } from '@fragrant-path/knowledge/arrays';
import { capitalize, formatList } from '@fragrant-path/knowledge/formatting';
import {
  findExclusionReason,
  isSuitable,
  listUnsuitableGroups,
} from '@fragrant-path/knowledge/recipes/screening';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { GROUP_ADVICE } from '../content';
import {
  askForAge,
  canSuggestOil,
  describeCircumstances,
  hasWarningOnlyCaution,
  type Person,
} from '../reading/person';
import { formatOils, getCopula, joinSentences, uncapitalize } from '../wording';

/** Says which of `oils` the person must not use, and why. Returns "" if all are suitable. */
export function describeExclusions(oils: readonly Oil[], { profile }: Person): string {
  const oilsByReason = groupBy(oils, (oil) => findExclusionReason(oil, profile));
  return joinSentences(
    ...[...oilsByReason].map(
      ([reason, group]) =>
        reason && `${capitalize(formatOils(group))} ${getCopula(group)} ${uncapitalize(reason)}`,
    ),
  );
}

/** The verdict on suitable `oils` that passed the screening only because no source warns of them. */
export function describeAbsentWarning(oils: readonly Oil[], person: Person): string | false {
  return (
    hasWarningOnlyCaution(person) &&
    `I have no warning on record for ${formatOils(oils, 'or')} ${describeCircumstances(person)}, but that is not proof of safety.`
  );
}

/** Says what suggestions were screened for, without a full stop. Returns "" for a healthy adult. */
export function describeSelection(person: Person): string {
  const circumstances = describeCircumstances(person);
  const selection = hasWarningOnlyCaution(person)
    ? 'oils that have no warning on record for use'
    : 'what can be used';
  return circumstances && `I have kept to ${selection} ${circumstances}`;
}

/** Warns of suitable oils that have a precaution about the person's illness or medicine. */
export function describeHealthConflicts(oils: readonly Oil[], person: Person): string | false {
  const conflictingOils = oils.filter(
    (oil) => isSuitable(oil, person.profile) && !canSuggestOil(oil, person),
  );
  return (
    conflictingOils.length > 0 &&
    `Given the medicine or health problem you mention, leave out ${formatOils(conflictingOils)} until a pharmacist or doctor has agreed.`
  );
}

/** The warning that accompanies any answer about `oils` that is not itself a verdict. */
export function describeOilWarnings(oils: readonly Oil[], person: Person): string {
  if (oils.length > 0 && person.ageGroup === 'infant') return GROUP_ADVICE.infant;
  return joinSentences(
    describeExclusions(oils, person),
    describeHealthConflicts(oils, person),
    oils.length > 0 && person.ageGroup === 'toddler' && askForAge(person),
  );
}

/** Names who must not use `oils`, for a conversation that has not said who they are for. */
export function describeGroupRestrictions(oils: Oil[], person: Person): string | false {
  const isNeeded =
    oils.length > 0 && !describeCircumstances(person) && !oils.some(({ hazardous }) => hazardous);
  return (
    isNeeded &&
    `${oils.length === 1 ? oils[0].name : 'That mixture'} is not for ${formatList(listUnsuitableGroups(oils), 'or')}.`
  );
}
