import { MAX_CHOICE_COUNT } from '@fragrant-path/knowledge/api/limits';
import { isPediatric } from '@fragrant-path/knowledge/library/conditions';
import type { Symptom } from '@fragrant-path/knowledge/schemas/symptom';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import { getPresentIds } from '@fragrant-path/knowledge/symptoms/findings';
import { isPediatricSubject, type Subject } from '@fragrant-path/knowledge/symptoms/readSubject';
import { getEntailedIds, getExcludedIds } from '@fragrant-path/knowledge/symptoms/relations';
import { createWordSet } from '@fragrant-path/knowledge/text/wordSet';
import type { Transcript } from './readTranscript';

export interface Question {
  text: string;
  symptomIds: string[];
}

/** NONE_CHOICE and UNSURE_CHOICE take the other two. */
export const MAX_CHIP_COUNT = MAX_CHOICE_COUNT - 2;

/** Read when typed, but not offered: as chips they would raise the urgent-care banner. */
export const UNOFFERED_IDS = createWordSet(
  'chest-pain chest-pain-to-back facial-droop fainting black-stools',
);

// Each lists symptom ids and group ids.
const FEMALE_ONLY = createWordSet(
  'periods pregnancy better-passing-clots better-once-period-starts worse-during-period polycystic-ovaries endometriosis excess-hair',
);
const MALE_ONLY = createWordSet('sexual-health');
const ADULT_ONLY = createWordSet(
  'sexual-health pregnancy worse-sex older-age smoking overwork rich-diet worse-spicy-food trouble-conceiving vaginal-dryness',
);
const CHILD_ONLY = createWordSet('slow-growth night-crying sleeps-face-down');
const MIN_OLDER_AGE = 50;

/** Creates a test for symptoms that were neither offered nor settled by what the person said. */
export function createOpenSymptomFilter({
  statedFindings,
  offeredIds,
}: Transcript): (symptomId: string) => boolean {
  const presentIds = getPresentIds(statedFindings);
  const absentIds = new Set([
    ...statedFindings.filter(({ isPresent }) => !isPresent).map(({ symptomId }) => symptomId),
    ...[...presentIds].flatMap(getExcludedIds),
  ]);
  return (id) =>
    !offeredIds.has(id) &&
    !presentIds.has(id) &&
    !UNOFFERED_IDS.has(id) &&
    !getEntailedIds(id).some((entailedId) => absentIds.has(entailedId));
}

export function isAboutChild(subject: Subject, condition: Condition): boolean {
  return isPediatricSubject(subject) || isPediatric(condition);
}

/** Creates a test that rejects symptoms of another age or sex. Sex-specific ones need a known sex. */
export function createSubjectFilter(
  subject: Subject,
  condition: Condition,
): (symptom: Symptom) => boolean {
  const sex = subject.sex ?? condition.sex;
  const excluded = new Set([
    ...(sex === 'female' ? [] : FEMALE_ONLY),
    ...(sex === 'male' ? [] : MALE_ONLY),
    ...(isAboutChild(subject, condition) ? ADULT_ONLY : CHILD_ONLY),
    ...((subject.ageYears ?? MIN_OLDER_AGE) < MIN_OLDER_AGE ? ['older-age'] : []),
  ]);
  return ({ id, group }) => !excluded.has(id) && !excluded.has(group);
}
