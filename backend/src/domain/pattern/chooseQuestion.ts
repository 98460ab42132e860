import {
  removeDuplicates,
  sortAscending,
  sortDescending,
  sumBy,
} from '@fragrant-path/knowledge/arrays';
import { symptomGroups, symptoms } from '@fragrant-path/knowledge/library/symptoms';
import {
  getPatternModel,
  getSymptomIndex,
  type PatternModel,
} from '@fragrant-path/knowledge/symptoms/patternModel';
import {
  createOpenSymptomFilter,
  isAboutChild,
  MAX_CHIP_COUNT,
  createSubjectFilter,
  type Question,
} from './chips';
import type { Hypothesis } from './hypotheses';
import type { Transcript } from './readTranscript';
import { MIXED_WORDINGS, TOPICS, UNMIXED_GROUP_IDS, type Wording } from './topics';

interface Chip {
  id: string;
  group: string;
  gain: number;
}

interface WeightedModel {
  model: PatternModel;
  /** Sums to 1 over the weighted models. */
  weight: number;
}

const MAX_HYPOTHESIS_COUNT = 12;
/** Below 1, so that less probable hypotheses still influence the choice of question. */
const FLATTENING_EXPONENT = 0.6;
/** A question on one topic reads better, so a mixed one must be this much more informative. */
const MIXED_QUESTION_DISCOUNT = 0.7;

/** Approximates the information in an answer by the share of its variance that the pattern explains. */
function estimateInformationGain(
  weightedModels: readonly WeightedModel[],
  symptomIndex: number,
): number {
  let mean = 0;
  let meanSquare = 0;
  for (const { model, weight } of weightedModels) {
    mean += weight * model.rates[symptomIndex];
    meanSquare += weight * model.rates[symptomIndex] ** 2;
  }
  return (meanSquare - mean ** 2) / (mean * (1 - mean));
}

/** Ranks the open symptoms by how well an answer would separate the leading patterns. */
function rankChips(hypotheses: readonly Hypothesis[], transcript: Transcript): Chip[] {
  const topHypotheses = hypotheses.slice(0, MAX_HYPOTHESIS_COUNT);
  const totalWeight = sumBy(topHypotheses, ({ probability }) => probability ** FLATTENING_EXPONENT);
  const weightedModels = topHypotheses.map(({ pattern, probability }) => ({
    model: getPatternModel(pattern),
    weight: probability ** FLATTENING_EXPONENT / totalWeight,
  }));
  const listedIds = new Set<string>();
  for (const { model } of weightedModels) model.listedRates.forEach((_, id) => listedIds.add(id));
  const isOpen = createOpenSymptomFilter(transcript);
  const suitsSubject = createSubjectFilter(transcript.subject, hypotheses[0].condition);
  const chips = [...listedIds]
    .filter(isOpen)
    .map(symptoms.getById)
    .filter(suitsSubject)
    .map(({ id, group }) => ({
      id,
      group,
      gain: estimateInformationGain(weightedModels, getSymptomIndex(id)),
    }));
  return sortDescending(chips, ({ gain }) => gain);
}

/** Returns the question that best separates `hypotheses`, or undefined when none is left. */
export function chooseQuestion(
  hypotheses: readonly Hypothesis[],
  transcript: Transcript,
): Question | undefined {
  const rankedChips = rankChips(hypotheses, transcript);
  const isChild = isAboutChild(transcript.subject, hypotheses[0].condition);
  const getText = (wording: Wording): string =>
    isChild ? wording.childQuestion : wording.question;

  const topicOptions = TOPICS.map((topic) => {
    const chips = rankedChips
      .filter(({ group }) => topic.groupIds.includes(group))
      .slice(0, MAX_CHIP_COUNT);
    const groupIds = removeDuplicates(chips.map(({ group }) => group));
    const isOneGroup = groupIds.length === 1 && !isChild;
    return {
      text: isOneGroup ? symptomGroups.getById(groupIds[0]).question : getText(topic),
      chips,
      discount: 1,
    };
  });
  const mixedOptions = MIXED_WORDINGS.map((wording) => ({
    text: getText(wording),
    chips: rankedChips
      .filter(({ group }) => !UNMIXED_GROUP_IDS.includes(group))
      .slice(0, MAX_CHIP_COUNT),
    discount: MIXED_QUESTION_DISCOUNT,
  }));
  const options = [...topicOptions, ...mixedOptions].filter(
    ({ text, chips }) => chips.length > 0 && !transcript.questionTexts.includes(text),
  );
  if (options.length === 0) return undefined;

  const [{ text, chips }] = sortDescending(
    options,
    (option) => option.discount * sumBy(option.chips, ({ gain }) => gain),
  );
  const groupOrder = chips.map(({ group }) => group);
  return {
    text,
    symptomIds: sortAscending(chips, ({ group }) => groupOrder.indexOf(group)).map(({ id }) => id),
  };
}
