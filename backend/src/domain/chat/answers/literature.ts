import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { formatAcupointName, formatList } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Answer, ParagraphInput } from '../composeReply';
import { GROUP_ADVICE, PAPER_TOPICS } from '../content';
import { isBackgroundCondition } from '../reading/complaint';
import { hasCaution } from '../reading/person';
import type { Question } from '../reading/question';
import type { Paper } from '../schemas';
import {
  formatAcupoints,
  formatOil,
  getFirstSentence,
  joinSentences,
  uncapitalize,
} from '../wording';
import { describeOilWarnings } from './oilWarnings';
import { addAssumedCautions } from './remedy';
import { isSceptical, MAX_PAPER_COUNT, selectPapers, type PaperQuery } from './selectPapers';

const KIND_LABELS: Record<Paper['kind'], string> = {
  'systematic-review': 'systematic review',
  trial: 'clinical study',
  observational: 'observational study',
  'safety-report': 'safety report',
  review: 'review',
  laboratory: 'laboratory research',
};

const NO_DONG_STUDY = 'None of the papers I can cite tests Dong’s (Tung’s) points as such.';

/** The leading papers are always kept, and selectPapers puts both sides of the evidence there. */
const REQUIRED_PAPER_COUNT = 2;
const MAX_RECORD_NAME_COUNT = 3;
const MAX_SUBJECT_COUNT = 2;

function describePaper(
  { finding, kind, year, title, ref, isSecondHand }: Paper,
  index: number,
): ParagraphInput {
  const source = [KIND_LABELS[kind], year, isSecondHand && 'from a second-hand summary']
    .filter(Boolean)
    .join(', ');
  return {
    text: `${finding.slice(0, -1)} (${source}).`,
    isOptional: index >= REQUIRED_PAPER_COUNT,
    citations: [{ title, ref, ...(year && { year }) }],
  };
}

function summarizeOutcomes(papers: readonly Paper[]): string {
  const hasOutcome = (outcome: Paper['outcome']): boolean =>
    papers.some((paper) => paper.outcome === outcome);
  if (hasOutcome('favourable')) {
    if (papers.some(isSceptical)) return 'is mixed and limited';
    return papers.every(({ isIndirect }) => isIndirect)
      ? 'is only indirect'
      : 'is encouraging, but limited';
  }
  if (hasOutcome('harm'))
    return papers.some(isSceptical)
      ? 'is unsettled, and includes reports of harm'
      : 'includes reports of harm';
  return papers.every(({ outcome }) => outcome === 'negative')
    ? 'does not show a benefit'
    : 'is too limited to be sure';
}

/** Studies use oils and points that this person must not, so the answer says which. */
function describeStudyWarnings(papers: readonly Paper[], question: Question): string {
  const condition = question.getComplaint()?.condition;
  const person = addAssumedCautions(question.person, condition);
  if (person.ageGroup === 'infant') return getFirstSentence(GROUP_ADVICE.infant);
  const studiedOils = papers
    .filter(({ outcome }) => outcome !== 'harm')
    .flatMap(({ oilIds }) => oilIds.map(oils.getById));
  const forbiddenPoints = removeDuplicates([
    ...question.acupoints,
    ...papers.flatMap(({ acupointIds }) => acupointIds.map(acupoints.getById)),
  ]).filter((point) => !isSuitable(point, person.profile));
  return joinSentences(
    describeOilWarnings(removeDuplicates([...question.oils, ...studiedOils]), person),
    forbiddenPoints.length > 0 &&
      hasCaution(person, 'pregnancy') &&
      `Do not press ${formatAcupoints(forbiddenPoints)} in pregnancy.`,
    (person.getHealthTopics().length > 0 || (condition && isBackgroundCondition(condition))) &&
      'None of this is a reason to change a prescribed medicine.',
  );
}

function describeLiterature(question: Question): Answer | undefined {
  const { has, isAboutSuggestions } = question;
  const topics = PAPER_TOPICS.filter(has);
  const isOutside = topics.some(({ kind }) => kind === 'outside');
  const complaint = isOutside ? undefined : question.getComplaint();
  // The symptom reader takes "after surgery" for the aftermath of an illness.
  const isMisread =
    complaint?.condition.id === 'post-viral-recovery' && topics.some(({ id }) => id === 'surgery');
  const condition = isMisread ? undefined : complaint?.condition;
  const isAboutHarm = has('safety');
  const therapies = topics.filter(({ kind }) => kind === 'therapy');
  // With a complaint, words such as "pain" or "pregnant" only describe it.
  const subjects = topics.filter(
    ({ kind }) => kind === 'outside' || (kind === 'subject' && !condition && !isOutside),
  );
  const namedRecords = isAboutSuggestions && condition ? { oils: [], acupoints: [] } : question;
  const recordNames = [
    ...namedRecords.oils.map(formatOil),
    ...namedRecords.acupoints.map(formatAcupointName),
  ].slice(0, MAX_RECORD_NAME_COUNT);
  const impliedTherapyIds = [
    ...(question.oils.length > 0 ? ['aromatherapy'] : []),
    ...(question.acupoints.length > 0 ? ['acupressure'] : []),
  ];
  const broadQuery: PaperQuery = {
    oilIds: [],
    acupointIds: [],
    conditionIds: condition ? [condition.id] : [],
    subjectIds: subjects.map(({ id }) => id),
    therapyIds: [...therapies.map(({ id }) => id), ...impliedTherapyIds],
    isAboutHarm,
  };
  const treatment = formatList(
    recordNames.length > 0 ? recordNames : therapies.map(({ label }) => label),
  );
  const purpose = condition
    ? uncapitalize(condition.name)
    : formatList(subjects.slice(0, MAX_SUBJECT_COUNT).map(({ label }) => label));
  if (!purpose && (!treatment || has('stated-purpose'))) return undefined;

  const subject = [treatment, purpose].filter(Boolean).join(condition ? ' for ' : ' and ');
  const exactPapers = selectPapers(
    recordNames.length > 0
      ? {
          ...broadQuery,
          therapyIds: [],
          oilIds: namedRecords.oils.map(({ id }) => id),
          acupointIds: namedRecords.acupoints.map(({ id }) => id),
        }
      : broadQuery,
  );
  // One or two papers on an oil mean little without the reviews of the wider question.
  const widerPapers = exactPapers.length <= 2 && purpose ? selectPapers(broadQuery) : [];
  const contextPapers = widerPapers.filter(
    ({ kind }) => kind === 'systematic-review' || exactPapers.length === 0,
  );
  const papers = removeDuplicates([...exactPapers, ...contextPapers]).slice(0, MAX_PAPER_COUNT);
  const lead =
    exactPapers.length > 0
      ? `The evidence I have on ${subject} ${summarizeOutcomes(papers)}.`
      : joinSentences(
          `I found no study of ${subject} among the papers I can cite.`,
          papers.length > 0
            ? `The wider evidence on ${purpose} ${summarizeOutcomes(papers)}.`
            : 'Any such use rests on tradition, not on evidence that I can show you.',
        );
  const advice = joinSentences(
    describeStudyWarnings(papers, question),
    subjects.find((topic) => topic.advice)?.advice,
  );
  const findings = [has('dong-school') && NO_DONG_STUDY, lead, ...papers.map(describePaper)];
  const isAdviceFirst =
    question.person.ageGroup === 'infant' ||
    describeOilWarnings(question.oils, question.person) !== '';
  return {
    paragraphs: isAdviceFirst ? [advice, ...findings] : [...findings, advice],
    isLiterature: true,
  };
}

export function answerEvidence(question: Question): Answer | undefined {
  if (!question.has('evidence')) return undefined;
  return (
    describeLiterature(question) ?? {
      paragraphs: [
        question.getTerms().find(({ id }) => id !== 'essential-oil')?.definition,
        'I found no source on that among the papers I can cite, so I have no evidence to show you. They cover essential oils, acupressure and other TCM therapies for everyday complaints; for anything else, ask a doctor or pharmacist.',
      ],
      isLiterature: true,
    }
  );
}

/** Answers from the papers about a subject that the library lacks, such as head lice. */
export function answerOutsideTopic(question: Question): Answer | undefined {
  const { has, person } = question;
  const isOutside = PAPER_TOPICS.some((topic) => topic.kind === 'outside' && has(topic));
  if (!isOutside)
    return has('outside-therapy') && !has('definition') ? describeLiterature(question) : undefined;
  // "Is lavender safe during chemotherapy?" asks for a verdict, not for trials.
  const asksForVerdict =
    (has('safety') || has('permission')) && person.getHealthTopics().length > 0;
  return asksForVerdict ? undefined : describeLiterature(question);
}
