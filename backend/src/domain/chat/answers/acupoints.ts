import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { MIN_AGE_YEARS } from '@fragrant-path/knowledge/recipes/limits';
import { findExclusionReason, isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import { CHANNELS } from '@fragrant-path/knowledge/taxonomy';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { ACUPRESSURE_ADVICE, TOPIC_ANSWERS } from '../content';
import { askForAge, describeCircumstances, hasCaution } from '../reading/person';
import { isYesNoQuestion, type Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import {
  formatAcupoints,
  formatMeridian,
  getCopula,
  joinSentences,
  uncapitalize,
} from '../wording';
import {
  summarizeAcupoint,
  describeAcupoint,
  describeOilsForPoint,
  describePressureCautions,
  describeUses,
  explainCun,
} from './acupointDescriptions';
import { describeOilWarnings } from './oilWarnings';
import { getAcupressureProfile, listDoctorAdvice, listSharedAcupoints } from './remedy';

const MAX_ACUPOINT_COUNT = 4;
const POINT_CODE =
  /\b(?:lu|li|st|sp|ht|si|bl|ub|ki|kd|pc|te|sj|gb|lr|lv|gv|du|cv|ren)[ -]?\d{1,3}\b/i;
const MAX_CHANNEL_ACUPOINT_COUNT = 10;
const PRESSING_ADVICE =
  'Press each with a fingertip in small circles for a minute or two, once or twice a day. Aim for a dull ache, never sharp pain.';
const INFANT_ANSWER: Answer = {
  paragraphs: [
    `No points are suggested for a child under ${MIN_AGE_YEARS}, and no oils either. Gentle stroking and cuddling are fine. If the baby seems unwell, ask a doctor or health visitor.`,
  ],
};

function listDongPoints(condition: Condition): Acupoint[] {
  const isUsedForCondition = ({ patternIds, uses }: Acupoint): boolean =>
    condition.patterns.some(({ id }) => patternIds.includes(id)) ||
    uses.some((use) => use.toLowerCase().includes(condition.name.toLowerCase()));
  return acupoints.getAll().filter((point) => point.school === 'dong' && isUsedForCondition(point));
}

function suggestPointsForComplaint(
  question: Question,
  excludedPoints: readonly Acupoint[] = [],
): Answer | undefined {
  const complaint = question.getComplaint();
  if (!complaint) return undefined;
  const { condition, signIds } = complaint;
  const profile = getAcupressureProfile(question, condition);
  const bestPoints =
    signIds.length > 0 ? listSharedAcupoints(complaint.patterns.slice(0, 1), profile) : [];
  const dongPoints = question.has('dong-school')
    ? listDongPoints(condition).filter((point) => isSuitable(point, profile))
    : [];
  const usualPoints = listSharedAcupoints(complaint.patterns, profile);
  // A point whose main use is the very symptom named, such as a blocked nose, comes first.
  const [askedUse] = rankTexts(
    usualPoints.map(({ uses }) => uses[0]),
    listKeywords(question.text),
  );
  const askedPoints = usualPoints
    .filter(
      ({ uses }) =>
        uses[0] === askedUse && !uses[0].toLowerCase().includes(condition.name.toLowerCase()),
    )
    .slice(0, 1);
  const points = (
    dongPoints.length > 0
      ? dongPoints
      : removeDuplicates([...askedPoints, ...bestPoints, ...usualPoints])
  )
    .filter((point) => !excludedPoints.includes(point))
    .slice(0, MAX_ACUPOINT_COUNT);
  if (points.length === 0) return undefined;
  const [doctorAdvice, medicineNote] = listDoctorAdvice(condition, question.person);
  return {
    paragraphs: [
      joinSentences(
        `For ${uncapitalize(condition.name)}, try ${formatAcupoints(points)}.`,
        PRESSING_ADVICE,
        describePressureCautions({ ...question, person: { ...question.person, profile } }),
      ),
      ...points.map((point) => summarizeAcupoint(point)),
      dongPoints.length > 0 &&
        'Dong’s points are usually pressed on the side opposite the pain, while you gently move the sore area.',
      explainCun(points),
      doctorAdvice,
      medicineNote && 'Keep taking any prescribed medicine.',
    ],
    citations: [...citeRecords('acupoint', points), ...citeRecords('condition', [condition])],
  };
}

export function answerNamedAcupoints(question: Question): Answer | undefined {
  const { acupoints: namedPoints, oils, person, has } = question;
  if (namedPoints.length === 0) return undefined;
  const profile = getAcupressureProfile(question, question.getComplaint()?.condition);
  if (profile.ageYears < MIN_AGE_YEARS) return INFANT_ANSWER;
  const otherPoints = has('substitute') && suggestPointsForComplaint(question, namedPoints);
  if (otherPoints) return otherPoints;

  const suitablePoints = namedPoints.filter((point) => isSuitable(point, profile));
  const unsuitablePoints = namedPoints.filter((point) => !suitablePoints.includes(point));
  const reason = findExclusionReason(
    { avoid: removeDuplicates(unsuitablePoints.flatMap(({ avoid }) => avoid)) },
    profile,
  );
  const isYesNo = isYesNoQuestion(question);
  const circumstances = describeCircumstances(person);
  const verdict = joinSentences(
    reason && suitablePoints.length === 0 && isYesNo && 'No.',
    reason &&
      `${formatAcupoints(unsuitablePoints)} ${getCopula(unsuitablePoints)} ${uncapitalize(reason)}`,
    reason &&
      profile.cautions.includes('pregnancy') &&
      'Tradition holds that firm pressure there may encourage labour, so avoid it at every stage. If you have pressed it already, simply stop, and tell your midwife if you are worried.',
    suitablePoints.length > 0 &&
      isYesNo &&
      circumstances &&
      `${formatAcupoints(suitablePoints)} ${getCopula(suitablePoints)} not ruled out ${circumstances}.`,
  );
  const descriptions =
    suitablePoints.length === 1
      ? describeAcupoint(suitablePoints[0], question)
      : suitablePoints.map((point) =>
          summarizeAcupoint(
            point,
            has('pressing') || has('frequency')
              ? point.howToPress
              : !has('location') && describeUses(point),
          ),
        );
  return mergeAnswers(
    {
      paragraphs: [
        verdict,
        unsuitablePoints.length === 0 &&
          TOPIC_ANSWERS.find((topic) => topic.isAboutPoints && has(topic))?.paragraphs[0],
        has('comparison') &&
          !question.isAboutSuggestions &&
          (namedPoints.length === 1
            ? `Books abbreviate and spell points differently, and I read that as one and the same point, ${formatAcupoints(namedPoints)}.`
            : `${formatAcupoints(namedPoints)} are listed as different points.`),
        has('oil-word') &&
          suitablePoints.length > 0 &&
          describeOilsForPoint(suitablePoints[0], question),
        ...unsuitablePoints.map(({ code, location }) =>
          markOptional(`So that you can avoid it, ${code} is ${uncapitalize(location)}`),
        ),
        ...descriptions,
        explainCun(namedPoints),
        suitablePoints.length > 0 && describePressureCautions(question),
        describeOilWarnings(oils, person),
      ],
      citations: citeRecords('acupoint', namedPoints),
    },
    suitablePoints.length === 0 && suggestPointsForComplaint(question),
  );
}

function describeChannel(question: Question): Answer | undefined {
  const text = question.text.toLowerCase();
  const channel = question.has('meridian')
    ? CHANNELS.find((id) => text.includes(` ${id.replace('-', ' ')}`))
    : undefined;
  if (!channel) return undefined;
  const profile = getAcupressureProfile(question);
  const points = acupoints
    .getAll()
    .filter((point) => point.channel === channel && isSuitable(point, profile))
    .slice(0, MAX_CHANNEL_ACUPOINT_COUNT);
  return {
    paragraphs: [
      `Points on the ${formatMeridian(channel)} channel in this guide include ${formatAcupoints(points)}. Ask about any of them for its location, uses and cautions.`,
      describePressureCautions(question),
    ],
    citations: citeRecords('acupoint', points),
  };
}

/** For "points for Liver qi stagnation": the points that the patterns of that name share. */
function suggestPointsForTerm(question: Question): Answer | undefined {
  for (const term of question.getTerms()) {
    const namedPatterns = patterns
      .getAll()
      .filter(({ name }) => name.toLowerCase().includes(term.name.toLowerCase()));
    const points = listSharedAcupoints(namedPatterns, getAcupressureProfile(question)).slice(
      0,
      MAX_ACUPOINT_COUNT,
    );
    if (points.length === 0) continue;
    return {
      paragraphs: [
        joinSentences(
          `For ${term.name}, the points used most in this guide are ${formatAcupoints(points)}.`,
          PRESSING_ADVICE,
          describePressureCautions(question),
        ),
        ...points.map((point) => summarizeAcupoint(point)),
      ],
      citations: [...citeRecords('term', [term]), ...citeRecords('acupoint', points)],
    };
  }
  return undefined;
}

function describeAcupressure(question: Question): Answer | undefined {
  const { person, has } = question;
  if (hasCaution(person, 'pregnancy'))
    return {
      paragraphs: ACUPRESSURE_ADVICE.pregnancy,
      citations: citeRefs('article:acupressure-in-pregnancy'),
    };
  const asksSafety = has('safety') || has('permission');
  if (!asksSafety && !has('pressing') && !has('usage') && !has('frequency') && !has('location'))
    return undefined;
  const { technique, safety } = ACUPRESSURE_ADVICE;
  return {
    paragraphs: [
      describePressureCautions(question),
      person.getHealthTopics().length > 0 &&
        'With the medicine or health problem you mention, ask your doctor first, and never press on or near an implanted device.',
      ...(asksSafety ? safety : [...technique, ...safety.slice(1).map(markOptional)]),
      askForAge(person),
    ],
    citations: citeRefs('article:how-to-press-a-point'),
  };
}

/** Answers a question about points that names none. */
export function answerAcupointChoice(question: Question): Answer | undefined {
  const { has } = question;
  const [unknownCode] = POINT_CODE.exec(question.text) ?? [];
  if (unknownCode && (has('location') || has('acupoints')))
    return {
      paragraphs: [
        `I have no point ${unknownCode.toUpperCase()}. Either the code is mistyped, or it is not among the points that this guide covers, and I won’t guess a location.`,
      ],
    };
  const isPregnancyMassage =
    has('massage') &&
    !has('oil-word') &&
    hasCaution(question.person, 'pregnancy') &&
    !question.getComplaint();
  if (!has('acupoints') && !has('pressing') && !isPregnancyMassage) return undefined;
  if (has('oil-word') && question.getComplaint()) return undefined;
  if (getAcupressureProfile(question).ageYears < MIN_AGE_YEARS) return INFANT_ANSWER;
  return (
    describeChannel(question) ??
    suggestPointsForComplaint(question) ??
    suggestPointsForTerm(question) ??
    describeAcupressure(question)
  );
}
