import { sortByFrequency, sortDescending, sumBy } from '@fragrant-path/knowledge/arrays';
import { terms } from '@fragrant-path/knowledge/library/articles';
import { conditions, patterns } from '@fragrant-path/knowledge/library/conditions';
import { memoize } from '@fragrant-path/knowledge/memoize';
import type { Term } from '@fragrant-path/knowledge/schemas/article';
import type { Condition, Pattern } from '@fragrant-path/knowledge/schemas/condition';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import { citeRecords } from '../citations';
import { mergeAnswers, type Answer } from '../composeReply';
import { BODY_AREA_CONCEPTS, PATTERN_FAMILIES } from '../content';
import { readComplaint } from '../reading/complaint';
import { canSuggestOil } from '../reading/person';
import { getPatient, type Question } from '../reading/question';
import { findDescribedCondition } from '../retrieval/search';
import { formatAcupoints, formatOils, joinSentences, uncapitalize } from '../wording';
import { answerAcupointChoice } from './acupoints';
import { describeComplaint, describeScreening } from './complaint';
import {
  addAssumedCautions,
  formatSigns,
  listDoctorAdvice,
  listSharedAcupoints,
  listSuitableOils,
} from './remedy';
import { describeSkinLimit } from './skinLimit';

/** A sign is typical of a family of patterns when this share of them has it. */
const MIN_SIGN_SHARE = 0.2;
/** One sign that most of the family has is enough, and so are several less typical ones. */
const MIN_FAMILY_SCORE = 0.7;
const MAX_SUGGESTION_COUNT = 3;

const getFamilies = memoize(() =>
  Object.entries(PATTERN_FAMILIES).map(([termId, chineseNames]) => ({
    term: terms.getById(termId),
    members: patterns
      .getAll()
      .filter(({ chineseName }) => chineseNames.some((name) => chineseName.includes(name))),
  })),
);

function getSignShare(members: readonly Pattern[], symptomId: string): number {
  const withSign = members.filter(
    ({ keySymptoms, otherSymptoms }) =>
      keySymptoms.includes(symptomId) || otherSymptoms.includes(symptomId),
  );
  return withSign.length / members.length;
}

interface FamilyFit {
  term: Term;
  members: Pattern[];
  signIds: string[];
}

function findFamilyFit(
  { person, text, has }: Question,
  ignoredIds: readonly string[],
): FamilyFit | undefined {
  if (person.ageGroup !== 'adult' || has('needs-examination')) return undefined;
  const symptomIds = readSymptoms(text)
    .filter(({ isPresent, symptomId }) => isPresent && !ignoredIds.includes(symptomId))
    .map(({ symptomId }) => symptomId);
  const fits = getFamilies().map(({ term, members }) => {
    const signIds = symptomIds.filter((id) => getSignShare(members, id) >= MIN_SIGN_SHARE);
    return { term, members, signIds, score: sumBy(signIds, (id) => getSignShare(members, id)) };
  });
  return sortDescending(fits, ({ score }) => score).find(({ score }) => score >= MIN_FAMILY_SCORE);
}

function describeFamily({ term, members, signIds }: FamilyFit, question: Question): Answer {
  const { person } = question;
  const oils = sortByFrequency(members.flatMap((pattern) => listSuitableOils(pattern, person)))
    .filter((oil) => canSuggestOil(oil, person))
    .slice(0, MAX_SUGGESTION_COUNT);
  const points = listSharedAcupoints(members, person.profile).slice(0, MAX_SUGGESTION_COUNT);
  return {
    paragraphs: [
      `What you describe (${formatSigns(signIds)}) is closest to what TCM calls ${term.name}. That is a traditional reading, not a diagnosis.`,
      term.definition,
      joinSentences(
        oils.length > 0 &&
          `The oils this guide uses most for it are ${formatOils(oils)}. ${describeSkinLimit(oils, question)}`,
        points.length > 0 && `For acupressure, use ${formatAcupoints(points)}.`,
        describeScreening(person),
      ),
      'See a doctor if this is new, getting worse or has lasted for weeks, since such signs can have a medical cause. The Body Type Assessment gives a fuller picture.',
    ],
    citations: [...citeRecords('term', [term]), ...citeRecords('oil', oils)],
  };
}

/** Answers signs that amount to no single complaint with the whole-person pattern that has them. */
export function answerSigns(question: Question): Answer | undefined {
  const fit = findFamilyFit(question, []);
  // A lone word such as "sharp" is a sign only when someone says it of themselves.
  if (!fit || (fit.signIds.length === 1 && !question.has('self-report'))) return undefined;
  return describeFamily(fit, question);
}

/** Answers a complaint whose accompanying signs fit none of its own patterns. */
export function answerUnexplainedSigns(question: Question): Answer | undefined {
  const complaint = question.getComplaint();
  if (!complaint || complaint.signIds.length > 0) return undefined;
  const { condition } = complaint;
  const fit = findFamilyFit(question, condition.complaintSymptoms);
  if (!fit || fit.signIds.length === 1) return undefined;
  const person = addAssumedCautions(question.person, condition);
  return mergeAnswers(describeFamily(fit, { ...question, person }), {
    paragraphs: listDoctorAdvice(condition, question.person),
  });
}

function guessCondition({ has, text }: Question): Condition | undefined {
  if (has('needs-examination') || has('permission') || has('safety')) return undefined;
  const area = BODY_AREA_CONCEPTS.find(has);
  const isReport = area !== undefined || has('self-report') || !has('request');
  return (
    (isReport ? findDescribedCondition(text) : undefined) ?? (area && conditions.getById(area.id))
  );
}

/** Answers a complaint that the symptom reader missed, from its loose words or its body area. */
export function answerNearestComplaint(question: Question): Answer | undefined {
  const condition = guessCondition(question);
  const complaint = condition && readComplaint(question.text, [condition], getPatient(question));
  if (!complaint) return undefined;
  return mergeAnswers(
    {
      paragraphs: [
        `The nearest complaint in this guide is ${uncapitalize(complaint.condition.name)}. If that isn’t it, tell me more.`,
      ],
    },
    answerAcupointChoice({ ...question, getComplaint: () => complaint }) ??
      describeComplaint(complaint, question),
  );
}
