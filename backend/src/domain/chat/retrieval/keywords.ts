import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { stemWord } from '@fragrant-path/knowledge/text/stemWord';
import { splitWords } from '@fragrant-path/knowledge/text/tokenizeText';
import { SEARCH_WORDS } from '../content';

const STOP_STEMS = new Set(SEARCH_WORDS.stopWords.flatMap(splitWords).map(stemWord));
const CANONICAL_STEMS = new Map(
  SEARCH_WORDS.synonyms.flatMap((group) => {
    const stems = splitWords(group).map(stemWord);
    return stems.map((stem) => [stem, stems[0]]);
  }),
);

/** Returns the distinct stems of `text`, without stop words and with synonyms merged. */
export function listKeywords(text: string): string[] {
  return removeDuplicates(
    splitWords(text)
      .map(stemWord)
      .filter((stem) => stem.length > 1 && !STOP_STEMS.has(stem))
      .map((stem) => CANONICAL_STEMS.get(stem) ?? stem),
  );
}
