import { interpretScores } from '@fragrant-path/knowledge/assessment/interpretScores';
import { scoreAssessment } from '@fragrant-path/knowledge/assessment/scoreAssessment';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import { createId } from '../../lib/ids';
import { buildPersonalPlan } from '../../lib/savedResults';
import { historyStore } from '../../store/historyStore';
import { getActivePerson } from '../../store/personStore';
import type { AssessmentResult, HistoryRecord } from '../../types/history';

/** Scores and saves complete `answers`, and returns the record's id. `earlierRecords` is newest first. */
export function saveAssessment(
  answers: AssessmentResult['answers'],
  earlierRecords: HistoryRecord[],
): string {
  const { scores, primaryId } = scoreAssessment(answers);
  const personalPlan = buildPersonalPlan(
    constitutions.getById(primaryId).protocol,
    getActivePerson(),
    {},
  );
  const previousResult = earlierRecords
    .filter((record) => record.tool === 'assessment')
    .find((record) => record.personalPlan?.personName === personalPlan?.personName);
  const id = createId('assessment');
  historyStore.saveRecord({
    id,
    tool: 'assessment',
    createdAt: new Date().toISOString(),
    title: interpretScores(scores).title,
    answers,
    scores,
    previousScores: previousResult?.scores,
    primaryId,
    personalPlan,
  });
  return id;
}
