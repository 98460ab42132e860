import { sortDescending, sumBy } from '../arrays';
import { getWarmth } from '../library/nature';
import { singleOils } from '../library/oils';
import type { SingleOil } from '../schemas/oil';
import type { Profile } from '../schemas/plan';
import { isSuitable } from './screening';

/** An oil with a lower skin limit is only offered in place of one whose limit is as low. */
const MILD_OIL_MIN_DERMAL_PCT = 2;
const SAME_NATURE_SCORE = 0.2;
const COMMON_OIL_SCORE = 0.3;

/** Effects are listed by importance, so a shared action counts for more the earlier both oils list it. */
function scoreSharedActions(original: SingleOil, candidate: SingleOil): number {
  const candidateActionIds = candidate.effects.map(({ actionId }) => actionId);
  return sumBy([...original.effects.entries()], ([originalIndex, { actionId }]) => {
    const candidateIndex = candidateActionIds.indexOf(actionId);
    return candidateIndex < 0 ? 0 : 1 / (1 + originalIndex) + 1 / (1 + candidateIndex);
  });
}

/** The protocol's method and areas were chosen for the original, so a substitute may not be harsher. */
function isAsGentle(original: SingleOil, candidate: SingleOil): boolean {
  return (
    (original.phototoxic || !candidate.phototoxic) &&
    (original.nature === 'hot' || candidate.nature !== 'hot') &&
    candidate.minAgeYears <= original.minAgeYears &&
    candidate.maxDermalPct >= Math.min(original.maxDermalPct, MILD_OIL_MIN_DERMAL_PCT)
  );
}

export function canSubstitute(
  original: SingleOil,
  candidate: SingleOil,
  profile: Profile,
): boolean {
  return (
    candidate.id !== original.id &&
    Math.sign(getWarmth(candidate.nature)) === Math.sign(getWarmth(original.nature)) &&
    isAsGentle(original, candidate) &&
    scoreSharedActions(original, candidate) > 0 &&
    isSuitable(candidate, profile)
  );
}

/** Returns the oils of like nature and action that suit `profile`, best first. */
export function findSubstitutes(
  original: SingleOil,
  profile: Profile,
  candidates: SingleOil[] = singleOils.getAll(),
): SingleOil[] {
  return sortDescending(
    candidates.filter((candidate) => canSubstitute(original, candidate, profile)),
    (candidate) =>
      scoreSharedActions(original, candidate) +
      (candidate.nature === original.nature ? SAME_NATURE_SCORE : 0) +
      (candidate.free ? COMMON_OIL_SCORE : 0),
  );
}
