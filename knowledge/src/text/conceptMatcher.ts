import { groupBy } from '../arrays';
import type { Concept } from '../schemas/redFlag';
import { listPhraseWords, type PhraseTerm } from './parsePhrase';
import { matchPhrase, NO_SPANS, type Span } from './matchPhrase';
import {
  createIndexedPhrase,
  createPhraseIndex,
  findMissingSlot,
  getSequences,
  isNumberToken,
} from './phraseIndex';
import { tokenizeText, type Token } from './tokenizeText';
import { createTypoCorrector } from './typoCorrector';

export interface ConceptMatches {
  tokens: readonly Token[];
  /** The concepts whose words may occur in the text. No other concept can be mentioned. */
  candidateIds: string[];
  /** True when the text has the concept and does not deny it. */
  isAffirmed: (conceptId: string) => boolean;
  /** True when the text has the concept, denied or not. */
  isMentioned: (conceptId: string) => boolean;
}

/** A cue that is part of the match, as in "not breathing", does not deny the match. */
function isDenied(span: Span, tokens: readonly Token[]): boolean {
  return span.indexes.some((index) => {
    const negation = tokens[index]?.negation;
    return negation?.isDirect && !span.indexes.includes(index - negation.cueOffset);
  });
}

/** Creates a function that finds `concepts` in raw text. See parsePhrase.ts for the notation. */
export function createConceptMatcher(
  concepts: readonly Concept[],
): (text: string) => ConceptMatches {
  const correctWord = createTypoCorrector(
    listPhraseWords(
      concepts.map(({ phrases, except = [] }) => phrases.concat(except).join(' ')).join(' '),
    ),
  );
  const findCandidatePhrases = createPhraseIndex(concepts);
  const conceptsById = new Map(
    concepts.map(({ id, except = [], overriddenBy }) => [
      id,
      { exceptions: except.map((source) => createIndexedPhrase(id, source)), overriddenBy },
    ]),
  );

  return (text) => {
    const tokens = tokenizeText(text, correctWord);
    const { phrasesByConcept, termFilter } = findCandidatePhrases(tokens);
    const tokenSpans = tokens.map((token, index) => ({
      token,
      start: index,
      end: index,
      indexes: [index],
    }));
    const spansByStem = groupBy(tokenSpans, ({ token }) => token.stem);
    const numberSpans = tokenSpans.filter(({ token }) => isNumberToken(token));
    const spansByConcept = new Map<string, Span[]>();

    function matchTerm(term: PhraseTerm): readonly Span[] {
      if (!termFilter.hasHash(term.hash)) return NO_SPANS;
      if (term.type === 'number') {
        return numberSpans.filter(
          ({ token }) => Number(token.word) >= term.min && Number(token.word) <= term.max,
        );
      }
      if (term.type === 'concept') return matchConcept(term.conceptId);
      const spans = spansByStem.get(term.stem) ?? [];
      return term.exactForm ? spans.filter(({ token }) => token.word === term.exactForm) : spans;
    }

    function matchConcept(conceptId: string): readonly Span[] {
      const phrases = phrasesByConcept.get(conceptId);
      if (!phrases) return NO_SPANS;
      const cachedSpans = spansByConcept.get(conceptId);
      if (cachedSpans) return cachedSpans;
      const spans: Span[] = [];
      for (const phrase of phrases) {
        for (const span of matchPhrase(getSequences(phrase), tokens, matchTerm)) spans.push(span);
      }
      const remainingSpans = spans.length > 0 ? removeExceptions(conceptId, spans) : spans;
      spansByConcept.set(conceptId, remainingSpans);
      return remainingSpans;
    }

    /** An exception removes the words of its first part; its other parts are only context. */
    function removeExceptions(conceptId: string, spans: readonly Span[]): Span[] {
      const excludedIndexes = new Set<number>();
      for (const exception of conceptsById.get(conceptId)?.exceptions ?? []) {
        if (findMissingSlot(exception, termFilter)) continue;
        const exceptionSpans = matchPhrase(getSequences(exception), tokens, matchTerm);
        for (const { indexes, headIndexes = indexes } of exceptionSpans) {
          headIndexes.forEach((index) => excludedIndexes.add(index));
        }
      }
      return spans.filter((span) => !span.indexes.some((index) => excludedIndexes.has(index)));
    }

    function isAffirmed(conceptId: string): boolean {
      if (matchConcept(conceptId).every((span) => isDenied(span, tokens))) return false;
      const overriddenBy = conceptsById.get(conceptId)?.overriddenBy;
      return !overriddenBy || !isAffirmed(overriddenBy);
    }

    return {
      tokens,
      candidateIds: [...phrasesByConcept.keys()],
      isAffirmed,
      isMentioned: (conceptId) => matchConcept(conceptId).length > 0,
    };
  };
}
