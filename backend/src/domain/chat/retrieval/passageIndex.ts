import { groupBy, sortDescending, sumBy } from '@fragrant-path/knowledge/arrays';
import { listKeywords } from './keywords';
import type { Passage } from './passages';

export interface PassageMatch extends Passage {
  matchedKeywords: string[];
  score: number;
}

export interface PassageIndex {
  /** Returns the inverse document frequency, which is highest for a keyword that no passage has. */
  getWeight: (keyword: string) => number;
  /** Returns the passages that have at least `minCoverage` of the keywords' weight, best first. */
  search: (keywords: readonly string[], minCoverage: number) => PassageMatch[];
}

/** One shared word is too often chance. */
const MIN_MATCHED_KEYWORD_COUNT = 2;
const TITLE_BONUS = 0.3;
/** Each keyword in a passage lowers its score a little, so the more focused passage wins. */
const LENGTH_PENALTY = 0.004;
/** Added to each document frequency, so that one unknown word does not outweigh the rest. */
const FREQUENCY_SMOOTHING = 3;

export function createPassageIndex(passages: readonly Passage[]): PassageIndex {
  const postingsByKeyword = groupBy(
    passages.flatMap((passage) => {
      const titleKeywords = listKeywords(passage.title);
      const keywords = listKeywords(`${passage.title} ${passage.text}`);
      return keywords.map((keyword) => ({
        keyword,
        passage,
        factor:
          (titleKeywords.includes(keyword) ? 1 + TITLE_BONUS : 1) /
          (1 + keywords.length * LENGTH_PENALTY),
      }));
    }),
    ({ keyword }) => keyword,
  );

  function getWeight(keyword: string): number {
    const frequency = postingsByKeyword.get(keyword)?.length ?? 0;
    return Math.log(passages.length / (frequency + FREQUENCY_SMOOTHING));
  }

  function search(keywords: readonly string[], minCoverage: number): PassageMatch[] {
    const minWeight = minCoverage * sumBy(keywords, getWeight);
    const postings = keywords.flatMap((keyword) => postingsByKeyword.get(keyword) ?? []);
    const matches = [...groupBy(postings, ({ passage }) => passage)].flatMap(([passage, hits]) => {
      if (hits.length < MIN_MATCHED_KEYWORD_COUNT) return [];
      const matchedKeywords = hits.map(({ keyword }) => keyword);
      if (sumBy(matchedKeywords, getWeight) < minWeight) return [];
      const score = sumBy(hits, ({ keyword, factor }) => getWeight(keyword) * factor);
      return { ...passage, matchedKeywords, score };
    });
    return sortDescending(matches, ({ score }) => score);
  }

  return { getWeight, search };
}
