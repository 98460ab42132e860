import { sortDescending, sumBy } from '../arrays';
import type { Condition, Pattern } from '../schemas/condition';
import { getPresentIds, type Finding } from './findings';
import { getPatternModel, getSymptomIndex } from './patternModel';
import type { Subject } from './readSubject';
import { getSimilarIds } from './relations';
import { scoreComplaints } from './scoreComplaints';

export interface RankedPattern {
  pattern: Pattern;
  /** Sums to 1 over the patterns of one condition. */
  probability: number;
}

export interface RankedCondition {
  condition: Condition;
  /** The probability that this is the main complaint. Sums to 1 over the ranking. */
  probability: number;
  /** Most probable first. */
  patterns: RankedPattern[];
}

interface Evidence {
  symptomIndex: number;
  isPresent: boolean;
  weight: number;
}

const MAX_CONDITION_COUNT = 6;
const IMPLIED_WEIGHT = 0.4;
/** Similar signs ("tired", "weak") tend to come together, so each adds less than a new sign. */
const REDUNDANCY_DISCOUNT = 0.2;
/** Log odds lost for each step down a condition's list of patterns, commonest first. */
const RARITY_PENALTY = 0.2;
/** Signs are not independent, so their summed log likelihood is scaled down. */
const EVIDENCE_SCALE = 0.65;
/** How much the fit of the signs counts, beside the complaint, in choosing the condition. */
const CONDITION_FIT_SCALE = 0.5;

/** Favours the general, fully differentiated condition, which has the most patterns. */
const GENERALITY_SCALE = 1.6;

function collectEvidence(findings: readonly Finding[]): Evidence[] {
  const reportedIds = new Set(
    findings.filter(({ isPresent }) => isPresent).map(({ symptomId }) => symptomId),
  );
  const evidence = new Map<string, Evidence>();
  const setEvidence = (symptomId: string, isPresent: boolean, weight: number): void => {
    evidence.set(symptomId, { symptomIndex: getSymptomIndex(symptomId), isPresent, weight });
  };
  for (const { symptomId, isPresent, weight = 1 } of findings) {
    const similarCount = getSimilarIds(symptomId).filter((id) => reportedIds.has(id)).length;
    setEvidence(symptomId, isPresent, weight / (1 + REDUNDANCY_DISCOUNT * similarCount));
  }
  for (const symptomId of getPresentIds(findings)) {
    if (!reportedIds.has(symptomId)) setEvidence(symptomId, true, IMPLIED_WEIGHT);
  }
  return [...evidence.values()];
}

function getLogLikelihood(pattern: Pattern, evidence: readonly Evidence[]): number {
  const { rates } = getPatternModel(pattern);
  let total = 0;
  for (const { symptomIndex, isPresent, weight } of evidence) {
    total += weight * Math.log(isPresent ? rates[symptomIndex] : 1 - rates[symptomIndex]);
  }
  return total;
}

function getLogSumExp(scores: readonly number[]): number {
  const maxScore = Math.max(...scores);
  return maxScore + Math.log(sumBy(scores, (score) => Math.exp(score - maxScore)));
}

function rankPatterns(
  { patterns }: Condition,
  evidence: readonly Evidence[],
): { patterns: RankedPattern[]; fit: number } {
  const scores = patterns.map(
    (pattern, index) =>
      EVIDENCE_SCALE * getLogLikelihood(pattern, evidence) - RARITY_PENALTY * index,
  );
  const fit = getLogSumExp(scores);
  const ranked = patterns.map((pattern, index) => ({
    pattern,
    probability: Math.exp(scores[index] - fit),
  }));
  return { patterns: sortDescending(ranked, ({ probability }) => probability), fit };
}

/**
 * Ranks the conditions that could be the main complaint, and the patterns of each, most probable
 * first. `findings` are in order of mention. Returns [] when they hold no complaint.
 */
export function rankConditions(findings: readonly Finding[], subject: Subject): RankedCondition[] {
  const evidence = collectEvidence(findings);
  const scored = sortDescending([...scoreComplaints(findings, subject)], ([, score]) => score)
    .slice(0, MAX_CONDITION_COUNT)
    .map(([condition, complaintScore]) => {
      const { patterns, fit } = rankPatterns(condition, evidence);

      const score =
        complaintScore + CONDITION_FIT_SCALE * fit + GENERALITY_SCALE * Math.log(patterns.length);
      return { condition, patterns, score };
    });
  const totalScore = getLogSumExp(scored.map(({ score }) => score));
  return sortDescending(scored, ({ score }) => score).map(({ condition, patterns, score }) => ({
    condition,
    patterns,
    probability: Math.exp(score - totalScore),
  }));
}
