import { sortDescending } from '../arrays';
import { capitalize } from '../formatting';
import type { PainRule, UrgentRule, WarningSign } from '../schemas/pain';
import { painRegions, painRuleGroups, warningSigns } from './content';
import type { PainDuration, PainTrigger, PainType } from './options';
import { formatDurations, formatTriggers } from './phrases';

const DURATION_WEIGHT = 1;
const TRIGGER_WEIGHT = 2;
// A required trigger names a cause, such as an injury, which outweighs two aggravating factors.
const REQUIRED_TRIGGER_BONUS = 3;

/** The warning signs that pregnancy alone satisfies. */
export const PREGNANCY_SIGN_IDS = ['pregnancy-abdominal-pain', 'pre-eclampsia-risk'];

export interface PainSelection {
  regionId: string;
  type: PainType;
  duration: PainDuration;
  triggers: PainTrigger[];
  warningSignIds: string[];
}

export type PainEvaluation =
  | { kind: 'urgent'; advice: string }
  | { kind: 'match'; patternId: string; reasons: string[]; alternativePatternIds: string[] }
  | { kind: 'none' };

type Candidate = PainRule & { note?: string; score: number };

function getRegionSigns(regionId: string): WarningSign[] {
  return warningSigns.getAll().filter(({ regionIds }) => regionIds.includes(regionId));
}

function findMostUrgentSign(
  regionId: string,
  warningSignIds: readonly string[],
): WarningSign | undefined {
  return getRegionSigns(regionId).find(({ id }) => warningSignIds.includes(id));
}

/** Returns the region's warning signs, most urgent first. */
export function getWarningSigns(regionId: string): Pick<WarningSign, 'id' | 'label'>[] {
  return getRegionSigns(regionId).map(({ id, label }) => ({ id, label }));
}

/** Returns the advice of the region's most urgent ticked sign, or else the region's own, if any. */
export function findUrgentAdvice(
  regionId: string,
  warningSignIds: readonly string[],
): string | undefined {
  const sign = findMostUrgentSign(regionId, warningSignIds);
  return sign?.advice ?? painRegions.getById(regionId).urgentAdvice;
}

function matchesUrgentRule(rule: UrgentRule, { type, duration, triggers }: PainSelection): boolean {
  return (
    rule.durations.includes(duration) &&
    (!rule.types || rule.types.includes(type)) &&
    (!rule.trigger || triggers.includes(rule.trigger)) &&
    (!rule.exceptTrigger || !triggers.includes(rule.exceptTrigger))
  );
}

/** An urgent rule means care today at the latest, so only an emergency sign takes precedence. */
function findSelectionAdvice(selection: PainSelection): string | undefined {
  const { regionId, warningSignIds } = selection;
  const sign = findMostUrgentSign(regionId, warningSignIds);
  if (sign?.urgency === 'emergency') return sign.advice;
  const { urgentRules } = painRegions.getById(regionId);
  const urgentRule = urgentRules?.find((rule) => matchesUrgentRule(rule, selection));
  return urgentRule?.advice ?? findUrgentAdvice(regionId, warningSignIds);
}

function matchesRule(rule: PainRule, { type, duration, triggers }: PainSelection): boolean {
  return (
    rule.types.includes(type) &&
    (!rule.requiresDuration || rule.durations.includes(duration)) &&
    (!rule.requiredTriggers || rule.requiredTriggers.some((trigger) => triggers.includes(trigger)))
  );
}

function getMatchedTriggers(rule: PainRule, { triggers }: PainSelection): PainTrigger[] {
  return rule.triggers.filter((trigger) => triggers.includes(trigger));
}

function scoreRule(rule: PainRule, selection: PainSelection): number {
  return (
    getMatchedTriggers(rule, selection).length * TRIGGER_WEIGHT +
    (rule.durations.includes(selection.duration) ? DURATION_WEIGHT : 0) +
    (rule.requiredTriggers ? REQUIRED_TRIGGER_BONUS : 0)
  );
}

function rankCandidates(selection: PainSelection): Candidate[] {
  const candidates = painRuleGroups
    .getAll()
    .filter(({ regionIds }) => regionIds.includes(selection.regionId))
    .flatMap(({ rules, note }) =>
      rules
        .filter((rule) => matchesRule(rule, selection))
        .map((rule) => ({ ...rule, note, score: scoreRule(rule, selection) })),
    );
  const exclusiveCandidate = candidates.find(({ exclusive }) => exclusive);
  return exclusiveCandidate
    ? [exclusiveCandidate]
    : sortDescending(candidates, ({ score }) => score);
}

function listReasons(candidate: Candidate, selection: PainSelection, isTied: boolean): string[] {
  const { regionId, type, duration } = selection;
  const matchedTriggers = getMatchedTriggers(candidate, selection);
  const reasons = [
    `${capitalize(type)} pain in the ${painRegions.getById(regionId).phrase} fits this pattern.`,
  ];
  if (matchedTriggers.length > 0) {
    reasons.push(`Like yours, it tends to be felt ${formatTriggers(matchedTriggers)}.`);
  }
  reasons.push(
    candidate.durations.includes(duration)
      ? `It is seen in pain that has lasted ${formatDurations([duration])}.`
      : `The timing fits less well: it is usually seen in pain that has lasted ${formatDurations(candidate.durations)}.`,
  );
  if (candidate.note) reasons.push(candidate.note);
  if (isTied) reasons.push('At least one other pattern fits your answers just as well.');
  return reasons;
}

/** Region and type select the candidate patterns; duration and triggers rank them. */
export function evaluatePain(selection: PainSelection): PainEvaluation {
  const advice = findSelectionAdvice(selection);
  if (advice) return { kind: 'urgent', advice };

  const [bestCandidate, ...alternatives] = rankCandidates(selection);
  if (!bestCandidate) return { kind: 'none' };
  const isTied = alternatives.some(({ score }) => score === bestCandidate.score);
  return {
    kind: 'match',
    patternId: bestCandidate.patternId,
    reasons: listReasons(bestCandidate, selection, isTied),
    alternativePatternIds: alternatives.map(({ patternId }) => patternId),
  };
}
