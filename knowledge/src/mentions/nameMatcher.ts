import type { ContentReference } from '../taxonomy';
import { foldCharacters } from '../text/foldCharacters';
import { getSurroundingText, removeOverlaps } from '../text/textRanges';
import type { Mention } from './types';

export interface NameEntry extends ContentReference {
  name: string;
  /** A case-sensitive prefix that the matched text must have, such as "L" or "IBS". */
  requiredPrefix?: string;
}

/** Chinese has no word separators, so each character is a token. */
const TOKEN = /[a-z\d]+|[\u3400-\u9fff]/g;
const NAME_SEPARATOR = /^(?: *|[-'’]| × ?)$/;
const CONTEXT_LENGTH = 30;

/** Returns the folded text of `mention` and of its surroundings. */
export function getContext(
  text: string,
  mention: Mention,
): { before: string; name: string; after: string } {
  const { before, after } = getSurroundingText(text, mention, CONTEXT_LENGTH);
  return {
    before: foldCharacters(before),
    name: foldCharacters(text.slice(mention.start, mention.end)),
    after: foldCharacters(after),
  };
}

/**
 * Creates a function that finds the names of `entries` as whole words, in text order and without
 * overlaps. Of entries with the same name, the first wins.
 */
export function createNameMatcher(entries: readonly NameEntry[]): (text: string) => Mention[] {
  const entriesByKey = new Map<string, NameEntry[]>();
  const keyPrefixes = new Set<string>();
  for (const entry of entries) {
    const tokens = foldCharacters(entry.name).match(TOKEN) ?? [];
    tokens.forEach((_, index) => keyPrefixes.add(tokens.slice(0, index).join(' ')));
    for (const key of [tokens.join(' '), tokens.join('')]) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
    }
  }

  return (text) => {
    const foldedText = foldCharacters(text);
    const mentions: Mention[] = [];
    let partialNames: { key: string; start: number }[] = [];
    let end = 0;
    for (const { 0: token, index } of foldedText.matchAll(TOKEN)) {
      const separator = foldedText.slice(end, index);
      end = index + token.length;
      // A one-word qualifier in brackets belongs to the name: "chamomile (German)".
      const isQualifier = separator === ' (' && foldedText[end] === ')';
      if (!isQualifier && !NAME_SEPARATOR.test(separator)) partialNames = [];
      const candidates = partialNames.map(({ key, start }) => ({ key: `${key} ${token}`, start }));
      candidates.push({ key: token, start: index });
      for (const { key, start } of candidates) {
        const entry = entriesByKey
          .get(key)
          ?.find(({ requiredPrefix = '' }) => text.startsWith(requiredPrefix, start));
        if (entry) {
          const mentionEnd = isQualifier && start < index ? end + 1 : end;
          mentions.push({ type: entry.type, id: entry.id, start, end: mentionEnd });
        }
      }
      partialNames = candidates.filter(({ key }) => keyPrefixes.has(key));
    }
    return removeOverlaps(mentions);
  };
}
