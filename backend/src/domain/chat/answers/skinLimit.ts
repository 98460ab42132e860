import { sortAscending } from '@fragrant-path/knowledge/arrays';
import { formatCount } from '@fragrant-path/knowledge/formatting';
import {
  BOTTLE_SIZES_ML,
  countDrops,
  getMaxDilutionPct,
  MAX_DILUTION_PCT,
} from '@fragrant-path/knowledge/recipes/limits';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { hasCaution, hasSensitiveSkin, isElderly } from '../reading/person';
import type { Question } from '../reading/question';
import { formatNumber, formatOil, formatOils, getCopula, joinSentences } from '../wording';

/** Both figures are those of the article "Mixing and diluting a blend". */
export const EVERYDAY_DILUTION_PCT = 2;
const FACE_MAX_PCT = 1;

export interface SkinLimit {
  maxPct: number;
  /** Completes "the limit …". */
  scope: string;
}

/** Returns the lowest of the limits of the person, the body area and each of `oils`. */
export function getSkinLimit(oils: readonly Oil[], { person, has }: Question): SkinLimit {
  const maxPct = getMaxDilutionPct(person.profile);
  const childScope = person.stated.isAgeAssumed
    ? `for a child of ${person.profile.ageYears}`
    : 'at that age';
  const ageScope = maxPct === MAX_DILUTION_PCT ? 'for any blend' : childScope;
  const limits = [
    { maxPct, scope: hasCaution(person, 'pregnancy') ? 'in pregnancy' : ageScope },
    ...(has('delicate-skin') || isElderly(person) || hasSensitiveSkin(person)
      ? [{ maxPct: FACE_MAX_PCT, scope: 'for the face and delicate skin' }]
      : []),
    ...oils.map((oil) => ({ maxPct: oil.maxDermalPct, scope: `for ${formatOil(oil)}` })),
  ];
  return sortAscending(limits, (limit) => limit.maxPct)[0];
}

/** Gives `dilutionPct` in drops for the smallest bottle that holds a whole drop. */
export function formatDilutionAsDrops(dilutionPct: number): string {
  const carrierMl = BOTTLE_SIZES_ML.find((sizeMl) => countDrops(dilutionPct, sizeMl) > 0);
  return carrierMl
    ? `${formatCount(countDrops(dilutionPct, carrierMl), 'drop')} in ${carrierMl} ml of carrier oil`
    : `less than 1 drop in ${Math.max(...BOTTLE_SIZES_ML)} ml, so keep it off the skin`;
}

export function describeSunWarning(oils: readonly Oil[]): string | false {
  const phototoxic = oils.filter((oil) => oil.phototoxic);
  return (
    phototoxic.length > 0 &&
    joinSentences(
      `As ${formatOils(phototoxic)} ${getCopula(phototoxic)} phototoxic, keep that skin out of the sun and off sunbeds for 12 to 24 hours.`,
      phototoxic.length > 1 && 'Their effects add up, so use only one of them in a bottle.',
    )
  );
}

export function describeSkinLimit(oils: readonly Oil[], question: Question): string {
  const { maxPct, scope } = getSkinLimit(oils, question);
  return joinSentences(
    maxPct > EVERYDAY_DILUTION_PCT
      ? `On skin, an everyday dilution is ${EVERYDAY_DILUTION_PCT}%, or ${formatDilutionAsDrops(EVERYDAY_DILUTION_PCT)}, and the limit ${scope} is ${formatNumber(maxPct)}%.`
      : `On skin, the limit ${scope} is a ${formatNumber(maxPct)}% dilution: ${formatDilutionAsDrops(maxPct)}.`,
    describeSunWarning(oils),
    'Patch test first.',
  );
}
