import { groupBy } from '../arrays';
import { findNegations, type Negation } from './negation';
import { normalizeText } from './normalizeText';
import { stemWord } from './stemWord';

export interface Token {
  /** The normalised and corrected word, or a number such as "38.5". */
  word: string;
  stem: string;
  /** Equal for the tokens of one clause, and higher for each later clause. */
  clauseIndex: number;
  /** Present when the text denies this word. */
  negation?: Negation;
}

export type CorrectWord = (word: string) => string;

const WORD_OR_COMMA = /\d+(?:\.\d+)?|[a-z]+|[\u3400-\u9fff]+|,/g;
/** Ends a clause and any negation. A comma ends a clause, but a negated list can continue past it. */
const STRONG_BOUNDARY =
  /\.(?!\d)|[!?;:\n()—]| - |\b(?:but|however|although|though|whereas|except)\b/;

/** Returns the normalised words and numbers of `text`. "3yo" gives "3" and "yo". */
export function splitWords(text: string): string[] {
  return (normalizeText(text).match(WORD_OR_COMMA) ?? []).filter((word) => word !== ',');
}

/** Tokenises raw text. Contrast words such as "but" are boundaries and give no token. */
export function tokenizeText(text: string, correctWord: CorrectWord = (word) => word): Token[] {
  const tokens: Token[] = [];
  let clauseIndex = 0;
  for (const segment of normalizeText(text).split(STRONG_BOUNDARY)) {
    const words = (segment.match(WORD_OR_COMMA) ?? []).map((word) => correctWord(word));
    const negations = findNegations(words);
    words.forEach((word, index) => {
      if (word === ',') clauseIndex += 1;
      else tokens.push({ word, stem: stemWord(word), clauseIndex, negation: negations[index] });
    });
    clauseIndex += 1;
  }
  return tokens;
}

export function splitClauses(text: string, correctWord?: CorrectWord): Token[][] {
  return [...groupBy(tokenizeText(text, correctWord), (token) => token.clauseIndex).values()];
}
