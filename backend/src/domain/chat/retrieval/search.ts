import { sortDescending, sumBy } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { parseContentReference } from '@fragrant-path/knowledge/library/references';
import { memoize } from '@fragrant-path/knowledge/memoize';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import { listKeywords } from './keywords';
import { createPassageIndex, type PassageIndex, type PassageMatch } from './passageIndex';
import { listComplaintPassages, listLocationPassages, listQuotablePassages } from './passages';

const MIN_RECORD_COVERAGE = 0.5;

const getQuotableIndex = memoize(() => createPassageIndex(listQuotablePassages()));
const getComplaintIndex = memoize(() => createPassageIndex(listComplaintPassages()));
const getLocationIndex = memoize(() => createPassageIndex(listLocationPassages()));

export function searchPassages(text: string, minCoverage: number): PassageMatch[] {
  return getQuotableIndex().search(listKeywords(text), minCoverage);
}

function findRecordId(index: PassageIndex, text: string): string | undefined {
  const [best] = index.search(listKeywords(text), MIN_RECORD_COVERAGE);
  return best && parseContentReference(best.refs[0])?.id;
}

export function findDescribedCondition(text: string): Condition | undefined {
  const id = findRecordId(getComplaintIndex(), text);
  return id ? conditions.getById(id) : undefined;
}

export function findDescribedAcupoint(text: string): Acupoint | undefined {
  const id = findRecordId(getLocationIndex(), text);
  return id ? acupoints.getById(id) : undefined;
}

/** Returns those of `texts` that have one of `keywords`, rarest keywords first. */
export function rankTexts(texts: readonly string[], keywords: readonly string[]): string[] {
  if (keywords.length === 0) return [];
  const scored = texts.map((text) => ({
    text,
    score: sumBy(
      listKeywords(text).filter((keyword) => keywords.includes(keyword)),
      getQuotableIndex().getWeight,
    ),
  }));
  return sortDescending(scored, ({ score }) => score)
    .filter(({ score }) => score > 0)
    .map(({ text }) => text);
}
