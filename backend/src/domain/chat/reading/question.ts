import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { createNameMatcher } from '@fragrant-path/knowledge/mentions/nameMatcher';
import type { Mention } from '@fragrant-path/knowledge/mentions/types';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import type { Term } from '@fragrant-path/knowledge/schemas/article';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { maskNames } from '@fragrant-path/knowledge/symptoms/maskNames';
import type { ContentType } from '@fragrant-path/knowledge/taxonomy';
import { removeOverlaps } from '@fragrant-path/knowledge/text/textRanges';
import { ACUPOINT_CONCEPTS, GOAL_CONCEPTS } from '../content';
import { readComplaint, type Complaint } from './complaint';
import { normalizeNames } from './normalizeNames';
import type { Person } from './person';
import { readQuantities, type Quantities } from './quantities';
import { readTerms } from './terms';
import { matchVocabulary, type HasConcept } from './vocabulary';

/** What one question asks, and about what. */
export interface Question {
  /** The spelling-corrected text, with placeholders for the names of oils and acupoints. */
  text: string;
  person: Person;
  has: HasConcept;
  oils: Oil[];
  acupoints: Acupoint[];
  /** True when `oils` and `acupoints` come from the previous answer instead of from the user. */
  isAboutSuggestions?: boolean;
  quantities: Quantities;
  getTerms: () => Term[];
  getComplaint: () => Complaint | undefined;
}

/** Concern about an oil is not a report of anxiety. */
const CONCERN_PHRASE =
  /\b(?:should (?:i|we) (?:be )?worr\w+|(?:worried|nervous|anxious|scared) (?:that|about using|to use|because|it|if|i)\b)/gi;
/** Whoever wants to lower their blood pressure has high blood pressure, not low. */
const LOWERING_PHRASE =
  /\blower(?:s|ing)?(?: (?:my|your|his|her|the))?(?= (?:blood|bp|cholesterol)\b)/gi;
/** Someone who runs cold does not have a cold. */
const CHILLINESS_PHRASE = /\b(?:always|feels the|runs?|running|hot (?:to|or)) cold\b/gi;

const getPinyinMatcher = memoize(() =>
  createNameMatcher(
    oils
      .getAll()
      .filter(({ pinyin }) => pinyin.includes(' '))
      .map(({ id, pinyin }) => ({ type: 'oil', id, name: pinyin })),
  ),
);

export function listMentionedIds(mentions: readonly Mention[], type: ContentType): string[] {
  return removeDuplicates(mentions.filter((mention) => mention.type === type).map(({ id }) => id));
}

/** A parent who asks about their own complaint is the patient, although a child's age was stated. */
export function getPatient({ person, has }: Pick<Question, 'person' | 'has'>): StatedProfile {
  const isParent = person.ageGroup !== 'adult' && has('own-complaint') && !has('child-complaint');
  return isParent ? { cautions: person.stated.cautions } : person.stated;
}

/** True for "is it safe?" and "can I?". "Is it toxic?" would reverse the meaning of a bare yes or no. */
export function isYesNoQuestion({ has }: Question): boolean {
  return (has('safety') || has('permission')) && !has('harm');
}

export function readQuestion(rawText: string, person: Person): Question {
  const correctedText = normalizeNames(rawText);
  const mentions = removeOverlaps([
    ...findMentions(correctedText),
    ...getPinyinMatcher()(correctedText),
  ]);
  const text = maskNames(correctedText, mentions);
  const has = matchVocabulary(text);
  return {
    text,
    person,
    has,
    oils: listMentionedIds(mentions, 'oil').map(oils.getById),
    acupoints: removeDuplicates([
      ...listMentionedIds(mentions, 'acupoint'),
      ...ACUPOINT_CONCEPTS.filter(has).map(({ id }) => id.toUpperCase()),
    ]).map(acupoints.getById),
    quantities: readQuantities(rawText),
    getTerms: memoize(() => readTerms(text, has)),
    getComplaint: memoize(() =>
      readComplaint(
        text
          .replace(CONCERN_PHRASE, ' ')
          .replace(LOWERING_PHRASE, 'high')
          .replace(CHILLINESS_PHRASE, 'always chilly'),
        [
          ...listMentionedIds(mentions, 'condition'),
          ...GOAL_CONCEPTS.filter(has).map(({ id }) => id),
        ].map(conditions.getById),
        getPatient({ person, has }),
      ),
    ),
  };
}
