import type { AiReply } from '@fragrant-path/knowledge/api/contract';
import { getPresentIds } from '@fragrant-path/knowledge/symptoms/findings';
import { getPatternModel } from '@fragrant-path/knowledge/symptoms/patternModel';
import {
  getEntailedIds,
  getExcludedIds,
  getSimilarIds,
} from '@fragrant-path/knowledge/symptoms/relations';
import type { Confidence } from '@fragrant-path/knowledge/taxonomy';
import type { Hypothesis } from './hypotheses';
import type { Transcript } from './readTranscript';

export type Conclusion = Omit<
  AiReply,
  'sourceType' | 'citations' | 'acupointCodes' | 'isModelWritten'
>;

/** The first level whose minimums are met applies. Below the last there is no match. */
const CONFIDENCE_THRESHOLDS: readonly {
  confidence: Confidence;
  minProbability: number;
  minSignCount: number;
}[] = [
  { confidence: 'high', minProbability: 0.9, minSignCount: 5 },
  { confidence: 'high', minProbability: 0.95, minSignCount: 4 },
  { confidence: 'medium', minProbability: 0.6, minSignCount: 3 },
  { confidence: 'low', minProbability: 0.2, minSignCount: 2 },
  { confidence: 'low', minProbability: 0.45, minSignCount: 1 },
];

const TEXTS: Readonly<Record<Confidence, string>> = {
  high: 'The signs you describe fit this pattern closely, and clearly better than any other.',
  medium: 'This pattern fits the signs you describe best, though another is still possible.',
  low: 'This is the closest pattern, but the signs don’t single it out. Read its description to see whether it rings true.',
};
const NO_COMPLAINT_TEXT =
  'I couldn’t tell what the main complaint is. Start again with where the trouble is and how it feels, or browse the conditions by body system.';
const NO_MATCH_TEXT =
  'There aren’t enough signs to choose one pattern. Compare the patterns in this body system, or start again with more detail.';

export function listSigns(
  { condition, pattern }: Hypothesis,
  { statedFindings, unselectedFindings }: Transcript,
): Required<Pick<AiReply, 'supportingSymptomIds' | 'conflictingSymptomIds' | 'absentSymptomIds'>> {
  const { listedRates } = getPatternModel(pattern);
  const complaintIds = getEntailedIds(condition.complaintSymptoms[0]);
  const isSign = (id: string): boolean => listedRates.has(id) && !complaintIds.includes(id);
  const isConflicting = (id: string): boolean =>
    !isSign(id) &&
    getEntailedIds(id).some(
      (entailedId) => !listedRates.has(entailedId) && getExcludedIds(entailedId).some(isSign),
    );
  const isSupporting = (id: string): boolean =>
    !isConflicting(id) && [...getEntailedIds(id), ...getSimilarIds(id)].some(isSign);

  const presentIds = getPresentIds(statedFindings);
  const reportedIds = statedFindings
    .filter(({ symptomId, isPresent }) => isPresent && !complaintIds.includes(symptomId))
    .map(({ symptomId }) => symptomId);
  const answeredIds = new Set(
    [...statedFindings, ...unselectedFindings].map(({ symptomId }) => symptomId),
  );
  return {
    supportingSymptomIds: reportedIds.filter(isSupporting),
    conflictingSymptomIds: reportedIds.filter(isConflicting),
    absentSymptomIds: pattern.keySymptoms.filter(
      (id) => answeredIds.has(id) && !presentIds.has(id),
    ),
  };
}

/** Returns the result that the evidence so far supports. */
export function drawConclusion(
  hypotheses: readonly Hypothesis[],
  transcript: Transcript,
): Conclusion {
  if (hypotheses.length === 0) return { text: NO_COMPLAINT_TEXT };
  const [best, runnerUp] = hypotheses;
  const { systemId } = best.condition;
  const signs = listSigns(best, transcript);
  const confidence = CONFIDENCE_THRESHOLDS.find(
    ({ minProbability, minSignCount }) =>
      best.probability >= minProbability && signs.supportingSymptomIds.length >= minSignCount,
  )?.confidence;
  if (!confidence) return { text: NO_MATCH_TEXT, systemId };
  return {
    text: TEXTS[confidence],
    patternId: best.pattern.id,
    confidence,
    systemId,
    ...signs,
    runnerUpPatternId: runnerUp.pattern.id,
  };
}
