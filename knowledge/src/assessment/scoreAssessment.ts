import { sumBy } from '../arrays';
import { assessmentItems, constitutions } from '../library/constitutions';
import { getPrimaryId, type ConstitutionScore } from './interpretScores';
import { ANSWER_OPTIONS, getAssessmentQuestions } from './questions';

export interface AssessmentAnswer {
  itemId: string;
  value: number;
}

export interface AssessmentScores {
  scores: ConstitutionScore[];
  primaryId: string;
}

const MIN_ANSWER = 1;
const MAX_ANSWER = 5;

function indexAnswers(answers: readonly AssessmentAnswer[]): Map<string, number> {
  const questionIds = new Set(getAssessmentQuestions().map(({ id }) => id));
  const valuesByItemId = new Map(answers.map(({ itemId, value }) => [itemId, value]));
  for (const { itemId, value } of answers) {
    if (!questionIds.has(itemId)) throw new Error(`Unknown itemId "${itemId}"`);
    if (!ANSWER_OPTIONS.some((option) => option.value === value)) {
      throw new Error(`value for itemId "${itemId}" must be an integer from 1 to 5, got ${value}`);
    }
    if (valuesByItemId.get(itemId) !== value) {
      throw new Error(`Conflicting answers for itemId "${itemId}"`);
    }
  }
  return valuesByItemId;
}

/** Returns the standard's transformed score, 0 to 100, unrounded. */
function scoreScale(constitutionId: string, valuesByItemId: Map<string, number>): number {
  const items = assessmentItems.getAll().filter((item) => item.constitutionId === constitutionId);
  const rawSum = sumBy(items, ({ id, reverse }) => {
    const value = valuesByItemId.get(id);
    if (value === undefined) throw new Error(`Missing answer for itemId "${id}"`);
    return reverse ? MIN_ANSWER + MAX_ANSWER - value : value;
  });
  return ((rawSum - items.length * MIN_ANSWER) / (items.length * (MAX_ANSWER - MIN_ANSWER))) * 100;
}

/** Scores by GB/T 46939-2025. Throws unless every question has one value from 1 to 5. */
export function scoreAssessment(answers: readonly AssessmentAnswer[]): AssessmentScores {
  const valuesByItemId = indexAnswers(answers);
  const scores = constitutions
    .getAll()
    .map(({ id }) => ({ constitutionId: id, score: scoreScale(id, valuesByItemId) }));
  return { scores, primaryId: getPrimaryId(scores) };
}
