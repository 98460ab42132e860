import { groupBy, removeDuplicates } from '../arrays';
import { memoize } from '../memoize';
import type { Concept } from '../schemas/redFlag';
import { listPhraseWords, parsePhrase, type Term } from './parsePhrase';
import { matchPhrase, type Span } from './matchPhrase';
import { tokenizeText, type Token } from './tokenizeText';
import { createTypoCorrector } from './typoCorrector';

export interface ConceptMatches {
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
  const vocabulary = removeDuplicates(
    listPhraseWords(
      concepts.flatMap(({ phrases, except = [] }) => [...phrases, ...except]).join(' '),
    ),
  );
  const correctWord = createTypoCorrector(vocabulary);
  const conceptLoaders = new Map(
    concepts.map(({ id, phrases, except = [], overriddenBy }) => [
      id,
      memoize(() => ({
        phrases: phrases.map(parsePhrase),
        exceptions: except.map(parsePhrase),
        overriddenBy,
      })),
    ]),
  );

  return (text) => {
    const tokens = tokenizeText(text, correctWord);
    const tokenSpans = tokens.map((token, index) => ({
      token,
      start: index,
      end: index,
      indexes: [index],
    }));
    const spansByStem = groupBy(tokenSpans, ({ token }) => token.stem);
    const spansByWord = groupBy(tokenSpans, ({ token }) => token.word);
    const numberSpans = tokenSpans.filter(({ token }) => /^\d/.test(token.word));
    const spansByConcept = new Map<string, Span[]>();

    function matchTerm(term: Term): readonly Span[] {
      if (term.type === 'number') {
        return numberSpans.filter(
          ({ token }) => Number(token.word) >= term.min && Number(token.word) <= term.max,
        );
      }
      if (term.type === 'concept') return matchConcept(term.value);
      return (term.type === 'stem' ? spansByStem : spansByWord).get(term.value) ?? [];
    }

    function matchConcept(conceptId: string): Span[] {
      const cachedSpans = spansByConcept.get(conceptId);
      if (cachedSpans) return cachedSpans;
      const concept = conceptLoaders.get(conceptId)?.();
      if (!concept) throw new Error(`Unknown concept id "${conceptId}"`);
      let spans = concept.phrases.flatMap((phrase) => matchPhrase(phrase, tokens, matchTerm));
      if (spans.length > 0) {
        // An exception removes the words of its first part; its other parts are only context.
        const excludedIndexes = new Set(
          concept.exceptions
            .flatMap((phrase) => matchPhrase(phrase, tokens, matchTerm))
            .flatMap((span) => span.headIndexes ?? span.indexes),
        );
        spans = spans.filter((span) => !span.indexes.some((index) => excludedIndexes.has(index)));
      }
      spansByConcept.set(conceptId, spans);
      return spans;
    }

    function isAffirmed(conceptId: string): boolean {
      if (matchConcept(conceptId).every((span) => isDenied(span, tokens))) return false;
      const overriddenBy = conceptLoaders.get(conceptId)?.().overriddenBy;
      return !overriddenBy || !isAffirmed(overriddenBy);
    }

    return { isAffirmed, isMentioned: (conceptId) => matchConcept(conceptId).length > 0 };
  };
}
