import MiniSearch, { type SearchOptions } from 'minisearch';
import { removeDuplicates } from '../arrays';
import { memoize } from '../memoize';
import { listSearchRecords, type SearchRecord } from './records';
import { getStem, isCorrectable, removeStopWords, tokenizeLines } from './words';

export interface IndexedName {
  /** The words joined without separators, so that spacing never matters. */
  key: string;
  stems: string[];
  weight: number;
}

export interface SearchDocument {
  id: number;
  record: SearchRecord;
  names: IndexedName[];
  keys: string;
  words: string;
  details: string;
}

const FIELDS = ['keys', 'words', 'details'] as const;
const NAME_WEIGHTS = { name: 1, formalName: 0.98, alias: 0.96, layPhrase: 0.9 };

function listWeightedNames(record: SearchRecord): { text: string; weight: number }[] {
  const { name, pinyin, formalNames, aliases, layPhrases = [] } = record;
  return [
    { text: name, weight: NAME_WEIGHTS.name },
    ...formalNames.concat(pinyin ?? []).map((text) => ({ text, weight: NAME_WEIGHTS.formalName })),
    ...aliases.map((text) => ({ text, weight: NAME_WEIGHTS.alias })),
    ...layPhrases.map((text) => ({ text, weight: NAME_WEIGHTS.layPhrase })),
  ];
}

function createDocument(
  record: SearchRecord,
  id: number,
  stem: (word: string) => string,
): SearchDocument {
  const weightedNames = listWeightedNames(record);
  // One call per record: normalising has a fixed cost that would dominate if paid per name.
  const lines = tokenizeLines(
    [...weightedNames.map(({ text }) => text), record.details.join(' ')].join('\n'),
  );
  const nameWords = new Set<string>();
  const names = weightedNames.map(({ weight }, index) => {
    const words = lines[index] ?? [];
    const stems = removeStopWords(words).map((word) => {
      const wordStem = stem(word);
      // An unfinished word can be longer than its stem ("constipati"), so both forms are indexed.
      nameWords.add(word).add(wordStem);
      return wordStem;
    });
    return { key: words.join(''), stems, weight };
  });
  const correctableNames = names.filter(
    ({ key, weight }) => weight > NAME_WEIGHTS.layPhrase && isCorrectable(key),
  );
  return {
    id,
    record,
    names,
    keys: correctableNames.map(({ key }) => key).join(' '),
    words: [...nameWords].join(' '),
    details: removeStopWords(removeDuplicates(lines[names.length] ?? []))
      .map(stem)
      .join(' '),
  };
}

export const getSearchIndex = memoize(() => {
  const stemsByWord = new Map<string, string>();
  const getCachedStem = (word: string): string => {
    const cachedStem = stemsByWord.get(word);
    if (cachedStem) return cachedStem;
    const stem = getStem(word);
    stemsByWord.set(word, stem);
    return stem;
  };
  const documents = listSearchRecords().map((record, id) =>
    createDocument(record, id, getCachedStem),
  );
  const miniSearch = new MiniSearch<SearchDocument>({
    fields: [...FIELDS],
    // MiniSearch scans a radix tree node's children linearly. Percent-encoding keeps a thousand
    // Chinese characters from becoming children of the root.
    tokenize: (text) => encodeURIComponent(text).split('%20'),
    processTerm: (term) => term,
  });
  miniSearch.addAll(documents);
  return { documents, miniSearch, vocabulary: [...stemsByWord.keys()] };
});

/** Returns the documents that match `term` in `field`, each with the indexed terms it matched. */
export function findDocuments(
  field: (typeof FIELDS)[number],
  term: string,
  options: Pick<SearchOptions, 'prefix' | 'fuzzy'> = {},
): { document: SearchDocument; terms: string[] }[] {
  const { documents, miniSearch } = getSearchIndex();
  return miniSearch.search(term, { ...options, fields: [field] }).map(({ id, terms }) => ({
    document: documents[id as number],
    terms: terms.map(decodeURIComponent),
  }));
}
