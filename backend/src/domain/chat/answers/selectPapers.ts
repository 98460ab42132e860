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
    3 * matchedCount +
    2 * Number(subjects.includes('overall')) +
    (isAboutHarm ? 6 : -3) * Number(paper.outcome === 'harm') -
    2.5 * Number(isOtherPopulation) -
    1.5 * Number(paper.isIndirect) -
    2 * Number(paper.outcome === 'descriptive') -
    0.5 * Number(paper.isSecondHand) +
    ((paper.year ?? 2010) - 2010) / 50
  );
}

export function isSceptical({ outcome }: Paper): boolean {
  return outcome === 'negative' || outcome === 'uncertain';
}

/** Returns the best matches, led by a favourable and a sceptical paper wherever they exist. */
export function selectPapers(query: PaperQuery): Paper[] {
  const ranked = sortDescending(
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
  const harmReports = ranked.filter(({ outcome }) => outcome === 'harm');
  if (query.isAboutHarm && query.subjectIds.length === 0 && harmReports.length > 0)
    return harmReports.slice(0, MAX_PAPER_COUNT);
  const counterweights = [
    ranked.find(isSceptical),
    ranked.find(({ outcome }) => outcome === 'favourable'),
  ];
  return removeDuplicates([
    ...ranked.filter((paper) => counterweights.includes(paper)),
    ...ranked,
  ]).slice(0, MAX_PAPER_COUNT);
}
