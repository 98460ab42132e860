import { groupBy } from '../arrays';
import { conditions, isPediatric } from '../library/conditions';
import { memoize } from '../memoize';
import { ADULT_AGE_YEARS } from '../people/resolveProfile';
import type { Condition } from '../schemas/condition';
import {
  ACUTE_CONDITION_IDS,
  BACKGROUND_COMPLAINT_IDS,
  COMPLAINT_RULES,
  type ComplaintRule,
} from './complaintRules';
import { getPresentIds, type Finding } from './findings';
import { isPediatricSubject, type Subject } from './readSubject';
import { getEntailedIds } from './relations';

interface Cue extends Pick<ComplaintRule, 'companionIds' | 'appliesTo' | 'score'> {
  symptomId: string;
  condition: Condition;
}

// All in log odds.
const MAIN_COMPLAINT_BONUS = 9;
const LATER_MENTION_PENALTY = 1.3;
const LATER_SENTENCE_PENALTY = 3.5;
const SECONDARY_COMPLAINT_PENALTY = 0.5;
const BACKGROUND_PENALTY = 3;
const WRONG_AGE_PENALTY = 6;
/** A symptom with no cue above this score does not penalise later mentions. */
const MAX_BACKGROUND_SCORE = 1 - BACKGROUND_PENALTY;
const MAX_PENALISED_MENTIONS = 2;
const PUBERTY_AGE_YEARS = 10;

const getCuesBySymptom = memoize(() => {
  const listedCues = conditions.getAll().flatMap((condition) =>
    condition.complaintSymptoms.map((symptomId, index): Cue => ({
      symptomId,
      condition,
      score:
        -(index > 0 ? SECONDARY_COMPLAINT_PENALTY : 0) -
        (BACKGROUND_COMPLAINT_IDS.has(symptomId) ? BACKGROUND_PENALTY : 0),
    })),
  );
  const ruleCues = COMPLAINT_RULES.flatMap(({ conditionIds, complaintIds, ...rule }) =>
    [...conditionIds].flatMap((id) =>
      [...complaintIds].map((symptomId): Cue => ({
        ...rule,
        symptomId,
        condition: conditions.getById(id),
      })),
    ),
  );
  return groupBy([...listedCues, ...ruleCues], ({ symptomId }) => symptomId);
});

function isPossible(
  condition: Condition,
  { sex, ageYears, isAgeAssumed, cautions }: Subject,
): boolean {
  if (isPediatric(condition)) return (ageYears ?? 0) < ADULT_AGE_YEARS;
  if (!condition.sex) return true;
  if (!isAgeAssumed && (ageYears ?? ADULT_AGE_YEARS) < PUBERTY_AGE_YEARS) return false;
  return condition.sex === (cautions.includes('pregnancy') ? 'female' : (sex ?? condition.sex));
}

/** Returns the log odds that each condition is the main complaint, from what was said first. */
export function scoreComplaints(
  findings: readonly Finding[],
  subject: Subject,
): Map<Condition, number> {
  const presentFindings = findings.filter(({ isPresent }) => isPresent);
  const presentIds = [...getPresentIds(findings)];
  const isApplicable = (
    { symptomId, condition, companionIds, appliesTo }: Cue,
    isTrait: boolean,
  ): boolean =>
    !(isTrait && ACUTE_CONDITION_IDS.has(condition.id)) &&
    isPossible(condition, subject) &&
    (appliesTo?.(subject) ?? true) &&
    (!companionIds ||
      (isTrait && companionIds.has('long-standing')) ||
      presentIds.some((id) => id !== symptomId && companionIds.has(id)));

  const scores = new Map<Condition, number>();
  let mentionCount = 0;
  let firstSentenceIndex: number | undefined;
  for (const { symptomId, sentenceIndex, isMain, isLasting = false } of presentFindings) {
    if (sentenceIndex === undefined) continue;
    const isTrait = isLasting && !presentIds.includes('recent-onset');
    const cues = getEntailedIds(symptomId)
      .flatMap((id) => getCuesBySymptom().get(id) ?? [])
      .filter((cue) => isApplicable(cue, isTrait));
    const suitsAge = ({ condition }: Cue): boolean =>
      isPediatric(condition) === isPediatricSubject(subject);
    const prominence =
      (isMain ? MAIN_COMPLAINT_BONUS : 0) -
      LATER_MENTION_PENALTY * Math.min(mentionCount, MAX_PENALISED_MENTIONS) -
      (sentenceIndex > (firstSentenceIndex ?? sentenceIndex) ? LATER_SENTENCE_PENALTY : 0);
    for (const cue of cues) {
      // Ear, nose and throat conditions have no children's counterparts.
      const isWrongAge =
        !suitsAge(cue) && cue.condition.systemId !== 'ent-eye' && cues.some(suitsAge);
      const score = cue.score + prominence - (isWrongAge ? WRONG_AGE_PENALTY : 0);
      scores.set(cue.condition, Math.max(scores.get(cue.condition) ?? -Infinity, score));
    }
    if (cues.some(({ score }) => score > MAX_BACKGROUND_SCORE)) {
      mentionCount += 1;
      firstSentenceIndex ??= sentenceIndex;
    }
  }
  return scores;
}
