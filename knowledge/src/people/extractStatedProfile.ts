import { contentLoaders } from '../../content';
import { sortAscending } from '../arrays';
import { formatCount } from '../formatting';
import { memoize } from '../memoize';
import type { Concept } from '../schemas/redFlag';
import { CAUTIONS, type Caution } from '../taxonomy';
import { createConceptMatcher } from '../text/conceptMatcher';
import { extractAges } from './extractAges';

export interface StatedProfile {
  /** Fractional for an age given in months, weeks or days. */
  ageYears?: number;
  /** True when `ageYears` is the cautious reading of a word such as "child". Otherwise absent. */
  isAgeAssumed?: boolean;
  /** In the order of CAUTIONS. */
  cautions: Caution[];
}

const ASSUMED_AGE_LABELS = new Map([
  [0, 'a newborn'],
  [0.5, 'an infant'],
  [1, 'a toddler'],
  [2, 'a child'],
  [3, 'a preschooler'],
  [13, 'a teenager'],
  [75, 'an elderly person'],
]);

const CAUTION_CLAUSES: Readonly<Record<Caution, string>> = {
  pregnancy: 'is pregnant',
  breastfeeding: 'is breastfeeding',
  epilepsy: 'has epilepsy',
  asthma: 'has asthma',
  anticoagulants: 'takes blood thinners',
  pets: 'lives with pets',
};

const AGE_UNITS = [
  ['year', 1],
  ['month', 12],
  ['week', 52],
  ['day', 365],
] as const;

/** On pregnancy forums a message often opens with only "38 weeks". Each line may be one message. */
const GESTATION_SHORTHAND =
  /^(?:currently |at |almost |nearly )?[1-4]\d ?(?:weeks|wks|w)(?= ?[,+]|\.(?!\n)| (?:and|today|now|here|tomorrow)\b)/gim;
/** Normalisation drops a noun's "’s", which before an age or a gestation stands for "is". */
const CONTRACTED_IS =
  /\b((?:wife|partner|girlfriend|sister|friend|client)(?=..\s\d+ ?(?:weeks|wks))|(?:grand)?(?:son|daughter)|baby|child|kid|boy|girl)['’]s(?= (?:only |just |nearly )?\d)/gi;

const getCautionMatcher = memoize(() =>
  createConceptMatcher(contentLoaders.cautionConcepts() as Concept[]),
);

/** Reads whom a message is about. Of several people, it returns the youngest age and all cautions. */
export function extractStatedProfile(message: string): StatedProfile {
  const text = message.replace(GESTATION_SHORTHAND, '$& pregnant').replace(CONTRACTED_IS, '$1 is');
  const { isAffirmed } = getCautionMatcher()(text);
  const cautions = CAUTIONS.filter((caution) => isAffirmed(caution));
  const [youngest] = sortAscending(extractAges(text), ({ years }) => years);
  if (!youngest) return { cautions };
  return { ageYears: youngest.years, ...(youngest.isAssumed && { isAgeAssumed: true }), cautions };
}

function describePerson({ ageYears, isAgeAssumed }: StatedProfile): string {
  if (ageYears === undefined) return 'someone';
  const label = isAgeAssumed && ASSUMED_AGE_LABELS.get(ageYears);
  if (label) return label;
  for (const [unit, unitsPerYear] of AGE_UNITS) {
    const count = Math.round(ageYears * unitsPerYear);
    if (count / unitsPerYear === ageYears) return `someone aged ${formatCount(count, unit)}`;
  }
  return `someone aged ${ageYears} years`;
}

/** Returns a sentence that extractStatedProfile reads back as `profile`, or "" for an empty profile. */
export function describeStatedProfile(profile: StatedProfile): string {
  const clauses = profile.cautions.map((caution) => CAUTION_CLAUSES[caution]);
  if (clauses.length > 0)
    return `This is for ${describePerson(profile)} who ${clauses.join(' and ')}.`;
  return profile.ageYears === undefined ? '' : `This is for ${describePerson(profile)}.`;
}
