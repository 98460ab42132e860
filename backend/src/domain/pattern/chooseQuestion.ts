import { removeDuplicates, sortDescending, sumBy } from '@fragrant-path/knowledge/arrays';
import { symptomGroups, symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { getPatternModel, getSymptomRate } from '@fragrant-path/knowledge/symptoms/patternModel';
import {
  createOpenSymptomFilter,
  isAboutChild,
  MAX_CHIP_COUNT,
  suitsSubject,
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

const MAX_HYPOTHESIS_COUNT = 12;
/** Below 1, this keeps the leader's rivals in view when choosing what to ask. */
const FLATTENING_EXPONENT = 0.6;
/** A question on one topic reads better, so a mixed one must be this much more informative. */
const MIXED_QUESTION_DISCOUNT = 0.7;

function getEntropy(rate: number): number {
  return -rate * Math.log(rate) - (1 - rate) * Math.log(1 - rate);
}

/** Ranks the open symptoms by the information that an answer gives about the pattern. */
function rankChips(hypotheses: readonly Hypothesis[], transcript: Transcript): Chip[] {
  const contenders = hypotheses.slice(0, MAX_HYPOTHESIS_COUNT).map(({ pattern, probability }) => ({
    model: getPatternModel(pattern),
    weight: probability ** FLATTENING_EXPONENT,
  }));
  const totalWeight = sumBy(contenders, ({ weight }) => weight);
  const isOpen = createOpenSymptomFilter(transcript);
  const chips = removeDuplicates(contenders.flatMap(({ model }) => [...model.listedRates.keys()]))
    .filter((id) => isOpen(id) && suitsSubject(id, transcript.subject, hypotheses[0].condition))
    .map((id) => {
      const getMean = (transform: (rate: number) => number): number =>
        sumBy(contenders, ({ model, weight }) => weight * transform(getSymptomRate(model, id))) /
        totalWeight;
      const gain = getEntropy(getMean((rate) => rate)) - getMean(getEntropy);
      return { id, group: symptoms.getById(id).group, gain };
    });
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
    symptomIds: sortDescending(chips, ({ group }) => -groupOrder.indexOf(group)).map(
      ({ id }) => id,
    ),
  };
}
