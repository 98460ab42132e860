import { sortDescending } from '@fragrant-path/knowledge/arrays';
import type { Condition, Pattern } from '@fragrant-path/knowledge/schemas/condition';
import { rankConditions } from '@fragrant-path/knowledge/symptoms/rankConditions';
import type { Transcript } from './readTranscript';

export interface Hypothesis {
  condition: Condition;
  pattern: Pattern;
  /** The probability that both the condition and the pattern are right. */
  probability: number;
}

/** Returns the patterns of every candidate condition, most probable first. */
export function rankHypotheses({
  statedFindings,
  unselectedFindings,
  subject,
}: Transcript): Hypothesis[] {
  const hypotheses = rankConditions([...statedFindings, ...unselectedFindings], subject).flatMap(
    ({ condition, probability, patterns }) =>
      patterns.map((ranked) => ({
        condition,
        pattern: ranked.pattern,
        probability: probability * ranked.probability,
      })),
  );
  return sortDescending(hypotheses, ({ probability }) => probability);
}
