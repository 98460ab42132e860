import { oils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { stemWord } from '@fragrant-path/knowledge/text/stemWord';
import { ALLOWED_WORDS } from './allowedWords';
import { findProtectedSentences } from './protectedSentences';

// An inner full stop stays in the word, so a host name never splits into allowed words.
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['.][\p{L}\p{N}]+)*/gu;
const SYMBOL_PATTERN = /[^\p{L}\p{N} \n.,;:!?'"“”()–—-]/gu;
const PROPER_NOUN_PATTERN = /(?<=[\p{L}\p{N},;] ["“'(]?)\p{Lu}\p{L}+/gu;
const POINT_CODE_PATTERN = /\b[A-Z]+\d+\b/g;

function findMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

function getWords(text: string): string[] {
  return findMatches(text.toLowerCase(), WORD_PATTERN).map((word) => word.replace(/'s$/, ''));
}

const getAllowedStems = memoize(() => new Set(getWords(ALLOWED_WORDS).map(stemWord)));

const getOilNames = memoize(() =>
  oils
    .getAll()
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .map((name) => getWords(name).join(' ')),
);

const getOilNameWords = memoize(() => {
  const words = getOilNames().flatMap((name) => name.split(' '));
  return new Set(words.filter((word) => word !== 'oil' && !getAllowedStems().has(stemWord(word))));
});

function findContentStems(text: string): string[] {
  return getWords(text)
    .map(stemWord)
    .filter((stem) => !getAllowedStems().has(stem));
}

function findOilNames(text: string): string[] {
  const paddedText = ` ${getWords(text).join(' ')} `;
  return getOilNames().filter((name) => paddedText.includes(` ${name} `));
}

/** Finds adjacent words of oil names, which exposes a recombination such as "Roman lavender". */
function findOilNamePairs(text: string): string[] {
  const nameWords = getOilNameWords();
  return text
    .split(/[.,;:!?\n]/)
    .flatMap((clause) =>
      getWords(clause).flatMap((word, index, words) =>
        nameWords.has(word) && nameWords.has(words[index + 1]) ? `${word} ${words[index + 1]}` : [],
      ),
    );
}

function normalizeCharacters(text: string): string {
  return text.normalize('NFC').replace(/[‘’]/g, "'");
}

/**
 * Returns the name of the first rule that `rewordedText` breaks, or undefined if it may replace
 * `draftText`. Words are checked against an allowlist, as no blocklist can hold invented names.
 */
export function findRewordingViolation(
  draftText: string,
  rewordedText: string,
): string | undefined {
  const draft = normalizeCharacters(draftText);
  const rewording = normalizeCharacters(rewordedText);

  function hasAdded(findItems: (text: string) => string[], from = draft, to = rewording): boolean {
    const knownItems = new Set(findItems(from));
    return findItems(to).some((item) => !knownItems.has(item));
  }
  function hasChanged(findItems: (text: string) => string[]): boolean {
    return hasAdded(findItems) || hasAdded(findItems, rewording, draft);
  }

  if (hasAdded((text) => findMatches(text, SYMBOL_PATTERN))) return 'new-symbol';
  if (hasAdded(findContentStems)) return 'new-word';
  if (hasChanged(findProtectedSentences)) return 'protected-sentence-changed';
  if (hasChanged((text) => findMatches(text, POINT_CODE_PATTERN))) return 'point-codes-changed';
  if (hasChanged(findOilNames) || hasAdded(findOilNamePairs)) return 'oil-names-changed';
  const properNouns = findMatches(rewording, PROPER_NOUN_PATTERN);
  return properNouns.every((noun) => draft.includes(noun)) ? undefined : 'new-proper-noun';
}
