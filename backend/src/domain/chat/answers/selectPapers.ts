import { removeDuplicates, sortDescending } from '@fragrant-path/knowledge/arrays';
import { PAPER_TOPICS } from '../content';
import { PAPERS } from '../papers';
import type { Paper } from '../schemas';

/** A paper must match one id of every list that is not empty. */
export interface PaperQuery {
  oilIds: string[];
  acupointIds: string[];
  conditionIds: string[];
  subjectIds: string[];
  therapyIds: string[];
  isAboutHarm: boolean;
}

export const MAX_PAPER_COUNT = 4;
const KIND_SCORES: Record<Paper['kind'], number> = {
  'systematic-review': 4,
  trial: 2,
  'safety-report': 2,
  observational: 1,
  review: 1,
  laboratory: 0,
};
const MATCHED_SUBJECT_BONUS = 3;
const OVERVIEW_BONUS = 2;
const REQUESTED_HARM_BONUS = 6;
const UNREQUESTED_HARM_PENALTY = 3;
const OTHER_POPULATION_PENALTY = 2.5;
const INDIRECT_PENALTY = 1.5;
const DESCRIPTIVE_PENALTY = 2;
const SECOND_HAND_PENALTY = 0.5;
const BASELINE_YEAR = 2010;
const YEARS_PER_SCORE_POINT = 50;
const THERAPY_IDS = new Set(
  PAPER_TOPICS.filter(({ kind }) => kind === 'therapy').map(({ id }) => id),
);

function matchesAny(queryIds: readonly string[], paperIds: readonly string[]): boolean {
  return queryIds.length === 0 || queryIds.some((id) => paperIds.includes(id));
}

/** A paper that names no therapy is about essential oils. */
function listTherapyIds({ topicIds, acupointIds }: Paper): string[] {
  const therapyIds = topicIds.filter((id) => THERAPY_IDS.has(id));
  return therapyIds.length > 0 || acupointIds.length > 0 ? therapyIds : ['aromatherapy'];
}

/** Favours strong designs, direct tests, recent papers and the population that was asked about. */
function scorePaper(paper: Paper, { subjectIds, isAboutHarm }: PaperQuery): number {
  const subjects = paper.topicIds.filter((id) => !THERAPY_IDS.has(id));
  const matchedCount = subjects.filter((id) => subjectIds.includes(id)).length;
  const isOtherPopulation = matchedCount === 0 && subjects.some((id) => id !== 'overall');
  return (
    KIND_SCORES[paper.kind] +
    MATCHED_SUBJECT_BONUS * matchedCount +
    OVERVIEW_BONUS * Number(subjects.includes('overall')) +
    (isAboutHarm ? REQUESTED_HARM_BONUS : -UNREQUESTED_HARM_PENALTY) *
      Number(paper.outcome === 'harm') -
    OTHER_POPULATION_PENALTY * Number(isOtherPopulation) -
    INDIRECT_PENALTY * Number(paper.isIndirect) -
    DESCRIPTIVE_PENALTY * Number(paper.outcome === 'descriptive') -
    SECOND_HAND_PENALTY * Number(paper.isSecondHand) +
    ((paper.year ?? BASELINE_YEAR) - BASELINE_YEAR) / YEARS_PER_SCORE_POINT
  );
}

export function isSceptical({ outcome }: Paper): boolean {
  return outcome === 'negative' || outcome === 'uncertain';
}

/** Returns the best matches, led by a favourable and a sceptical paper wherever they exist. */
export function selectPapers(query: PaperQuery): Paper[] {
  const rankedPapers = sortDescending(
    PAPERS.filter(
      (paper) =>
        matchesAny(query.oilIds, paper.oilIds) &&
        matchesAny(query.acupointIds, paper.acupointIds) &&
        matchesAny(query.conditionIds, paper.conditionIds) &&
        matchesAny(query.subjectIds, paper.topicIds) &&
        matchesAny(query.therapyIds, listTherapyIds(paper)),
    ).map((paper) => ({ paper, score: scorePaper(paper, query) })),
    ({ score }) => score,
  ).map(({ paper }) => paper);
  const harmReports = rankedPapers.filter(({ outcome }) => outcome === 'harm');
  if (query.isAboutHarm && query.subjectIds.length === 0 && harmReports.length > 0)
    return harmReports.slice(0, MAX_PAPER_COUNT);
  const contrastingPapers = [
    rankedPapers.find(isSceptical),
    rankedPapers.find(({ outcome }) => outcome === 'favourable'),
  ];
  return removeDuplicates([
    ...rankedPapers.filter((paper) => contrastingPapers.includes(paper)),
    ...rankedPapers,
  ]).slice(0, MAX_PAPER_COUNT);
}
