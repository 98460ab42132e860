import { groupBy } from '../arrays';
import type { Concept } from '../schemas/redFlag';
import { indexByInitial } from './indexByInitial';
import { listOpeningTerms, listRequiredTerms, parsePhrase, type Sequence } from './parsePhrase';
import { createTermFilter, getTermKey, hashKey, NUMBER_KEY, type TermFilter } from './termFilter';
import type { Token } from './tokenizeText';

interface RequiredSlot {
  hashes: number[];
  hasConceptReference: boolean;
}

/** `requiredSlots` and `sequences` are computed on first use, as most phrases are never reached. */
export interface IndexedPhrase {
  conceptId: string;
  source: string;
  requiredSlots: RequiredSlot[] | undefined;
  sequences: Sequence[] | undefined;
}

export interface PhraseCandidates {
  /** The phrases whose every required slot may occur in the text. No other phrase can match. */
  phrasesByConcept: ReadonlyMap<string, readonly IndexedPhrase[]>;
  termFilter: TermFilter;
}

export function isNumberToken({ word }: Token): boolean {
  return /^\d/.test(word);
}

export function createIndexedPhrase(conceptId: string, source: string): IndexedPhrase {
  return { conceptId, source, requiredSlots: undefined, sequences: undefined };
}

export function getSequences(phrase: IndexedPhrase): Sequence[] {
  phrase.sequences ??= parsePhrase(phrase.source);
  return phrase.sequences;
}

/** Returns a required slot that has no term in the text. A phrase with one cannot match. */
export function findMissingSlot(
  phrase: IndexedPhrase,
  { hasHash }: TermFilter,
): RequiredSlot | undefined {
  // The first slot is tested last, because the index has usually established it already.
  phrase.requiredSlots ??= listRequiredTerms(phrase.source)
    .map((terms) => ({
      hashes: terms.map((term) => hashKey(getTermKey(term))),
      hasConceptReference: terms.some((term) => term.startsWith('@')),
    }))
    .reverse();
  return phrase.requiredSlots.find(({ hashes }) => !hashes.some(hasHash));
}

/** Returns a lookup of the phrases that a term key can open. */
function indexOpeningTerms(
  concepts: readonly Concept[],
): (key: string) => readonly { phrase: IndexedPhrase }[] | undefined {
  const entries: { term: string; phrase: IndexedPhrase }[] = [];
  for (const { id, phrases } of concepts) {
    for (const source of phrases) {
      const phrase = createIndexedPhrase(id, source);
      listOpeningTerms(source).forEach((term) => entries.push({ term, phrase }));
    }
  }
  // A stem keeps the initial of its word, so each initial is stemmed only when a text needs it.
  const findGroup = indexByInitial(
    entries,
    ({ term }) => term,
    (group) => groupBy(group, ({ term }) => getTermKey(term)),
  );
  return (key) => findGroup(key.charAt(0))?.get(key);
}

/** Creates a function that selects the few phrases of `concepts` worth matching against a text. */
export function createPhraseIndex(
  concepts: readonly Concept[],
): (tokens: readonly Token[]) => PhraseCandidates {
  const findEntries = indexOpeningTerms(concepts);

  return (tokens) => {
    const termFilter = createTermFilter();
    const phrasesByConcept = new Map<string, IndexedPhrase[]>();
    let pendingPhrases: IndexedPhrase[] = [];
    let newKeys = [
      ...new Set(tokens.map((token) => (isNumberToken(token) ? NUMBER_KEY : token.stem))),
    ];

    // A candidate concept is itself a key, which can complete the phrases that refer to it.
    while (newKeys.length > 0) {
      const phrases = pendingPhrases;
      for (const key of newKeys) {
        termFilter.add(key);
        findEntries(key)?.forEach(({ phrase }) => phrases.push(phrase));
      }
      newKeys = [];
      pendingPhrases = [];
      for (const phrase of phrases) {
        const missingSlot = findMissingSlot(phrase, termFilter);
        if (missingSlot) {
          if (missingSlot.hasConceptReference) pendingPhrases.push(phrase);
          continue;
        }
        const conceptPhrases = phrasesByConcept.get(phrase.conceptId);
        if (!conceptPhrases) {
          phrasesByConcept.set(phrase.conceptId, [phrase]);
          newKeys.push(`@${phrase.conceptId}`);
        } else if (!conceptPhrases.includes(phrase)) {
          conceptPhrases.push(phrase);
        }
      }
    }
    return { phrasesByConcept, termFilter };
  };
}
