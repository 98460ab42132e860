import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { painRegions, painRuleGroups } from '@fragrant-path/knowledge/pain/content';
import { evaluatePain, type PainSelection } from '@fragrant-path/knowledge/pain/evaluatePain';
import { PAIN_DURATIONS, PAIN_TRIGGERS, PAIN_TYPES } from '@fragrant-path/knowledge/pain/options';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import type { Answer } from '../composeReply';
import { readComplaint } from '../reading/complaint';
import { getPatient, type Question } from '../reading/question';
import { formatPattern, uncapitalize } from '../wording';
import { describeComplaint } from './complaint';
import { formatKeySigns } from './remedy';

/** The inverse of describePainSelection, which writes the Pain Guide's prefill. */
function parsePainSelection(text: string): PainSelection | undefined {
  const type = PAIN_TYPES.find(({ value }) => text.includes(`${value} pain in my `));
  const region =
    type && painRegions.getAll().find(({ phrase }) => text.includes(`pain in my ${phrase} for `));
  const duration = region && PAIN_DURATIONS.find(({ phrase }) => text.includes(phrase));
  if (!type || !region || !duration) return undefined;
  const triggers = PAIN_TRIGGERS.filter(({ value, phrase }) =>
    text.includes(value === 'injury' ? 'an injury' : phrase),
  );
  return {
    regionId: region.id,
    type: type.value,
    duration: duration.value,
    triggers: triggers.map(({ value }) => value),
    warningSignIds: [],
  };
}

/** Returns the conditions of the region's rules that need no particular trigger, most specific first. */
function listRegionConditions(regionId: string): Condition[] {
  return removeDuplicates(
    painRuleGroups
      .getAll()
      .filter(({ regionIds }) => regionIds.includes(regionId))
      .sort((left, right) => left.regionIds.length - right.regionIds.length)
      .flatMap(({ rules }) => rules.filter(({ requiredTriggers }) => !requiredTriggers?.length))
      .map(({ patternId }) => patterns.getById(patternId).condition),
  );
}

export function answerPainSelection(question: Question): Answer | undefined {
  const selection = question.oils.length === 0 ? parsePainSelection(question.text) : undefined;
  if (!selection) return undefined;
  const evaluation = evaluatePain(selection);
  if (evaluation.kind === 'urgent') return { paragraphs: [evaluation.advice] };

  if (evaluation.kind === 'match') {
    const pattern = patterns.getById(evaluation.patternId);
    const { condition } = pattern;
    const ranked = [pattern, ...condition.patterns.filter(({ id }) => id !== pattern.id)];
    return describeComplaint(
      { condition, patterns: ranked, signIds: [], description: question.text },
      question,
      `In TCM terms, that is closest to ${formatPattern(pattern)}, a pattern of ${uncapitalize(condition.name)}. ${pattern.explanation}`,
    );
  }

  const complaint = readComplaint(
    question.text,
    listRegionConditions(selection.regionId),
    getPatient(question),
  );
  if (!complaint)
    return {
      paragraphs: [
        'That pain fits none of the patterns in this guide, so it is best looked at by a doctor, above all if it is getting worse or wakes you. If you have other symptoms with it, describe them and I’ll look again.',
      ],
    };
  const [pattern] = complaint.patterns;
  return describeComplaint(
    complaint,
    question,
    `No pattern fits that exactly. The nearest under ${uncapitalize(complaint.condition.name)} is ${formatPattern(pattern)} (${formatKeySigns(pattern, complaint.condition)}).`,
  );
}
