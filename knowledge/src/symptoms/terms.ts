import { contentLoaders } from '../../content';
import { groupBy, sortDescending } from '../arrays';
import { memoize } from '../memoize';
import { stemWord } from '../text/stemWord';
import { splitWords, tokenizeText, type CorrectWord, type Token } from '../text/tokenizeText';
import { createWordSet } from '../text/wordSet';
import { COMPARATIVES } from './wordClasses';
import { resolveWordSenses } from './wordSenses';

/** A content word, after synonyms have been replaced. */
export interface Term {
  stem: string;
  sentenceIndex: number;
  /** Equal for terms that no punctuation or conjunction separates. */
  segmentIndex: number;
  isNegated: boolean;
}

export interface SynonymSet {
  term: string;
  variants: string[];
}

export const SENTENCE_BOUNDARY = /[!?;\n]|\.(?!\d)/;
const SEGMENT_BOUNDARIES = createWordSet('and or with yet plus while so because then');

export const STOP_WORDS = createWordSet(`a an the i me my myself he him his himself she her herself
  it its they them their we our you your this that these those there which who is am are was were be
  been being has have had having do does did get gets got getting gotten become becomes became of in
  on at to for from by as into onto about around round very really quite rather too just also even
  some any both each make makes made making seem seems when whenever if once will would can could
  usually especially particularly mostly mainly still now lately recently kind sort area region
  pretty fairly somewhat more than all though like turns turned colour coloured w`);
/** After "a cold", these show that "cold" is the illness and not an adjective. */
const ILLNESS_FOLLOWERS = createWordSet(`since after last yesterday today again coming two three
  four five six several going not`);

/** "A cold, heavy feeling" is no illness. */
const COLD_CO_ADJECTIVES = createWordSet(
  'heavy damp wet dull tight dragging aching clammy numb cramping gripping windy rainy sore stiff',
);

/** Stemming would merge these with a different sign: "sores" with "sore", "tonsillitis" with "tonsil". */
const UNSTEMMED_WORD =
  /^(likes|sores|stuff|winded|overate|overeat\w*|fainting|fainted|marked|spotting|lightly|\w+itis)$/;

function getStem(word: string, stem = stemWord(word)): string {
  return UNSTEMMED_WORD.test(word) ? word : stem;
}

export const getSynonymSets = memoize(() => contentLoaders.symptomSynonyms() as SynonymSet[]);

const getSynonymsByFirstStem = memoize(() => {
  const getStems = (text: string): string[] => splitWords(text).map((word) => getStem(word));
  const synonyms = getSynonymSets().flatMap(({ term, variants }) =>
    variants.map((variant) => ({ stems: getStems(variant), replacement: getStems(term) })),
  );
  return groupBy(
    sortDescending(synonyms, ({ stems }) => stems.length),
    ({ stems }) => stems[0],
  );
});

function isCommonCold(tokens: readonly Token[], index: number): boolean {
  if (tokens[index].word === 'colds') return true;
  if (tokens[index].word !== 'cold') return false;
  const precedingText = tokens
    .slice(Math.max(0, index - 2), index)
    .map(({ word }) => word)
    .join(' ');
  if (
    !/\b(a|another|this|my)( (bad|heavy|nasty|slight|mild|stinking|terrible))?$/.test(precedingText)
  ) {
    return false;
  }
  const next: Token | undefined = tokens[index + 1];
  if (next?.clauseIndex !== tokens[index].clauseIndex) return !COLD_CO_ADJECTIVES.has(next?.word);
  return (
    /^\d/.test(next.word) ||
    [STOP_WORDS, SEGMENT_BOUNDARIES, ILLNESS_FOLLOWERS].some((words) => words.has(next.word))
  );
}

/** Returns the stems that stand for the tokens from `index`, and how many tokens they replace. */
function replaceTokens(
  tokens: readonly Token[],
  index: number,
): { stems: string[]; tokenCount: number } {
  const { word, stem, clauseIndex } = tokens[index];
  if (isCommonCold(tokens, index)) return { stems: ['coryza'], tokenCount: 1 };
  const synonym = getSynonymsByFirstStem()
    .get(stem)
    ?.find(({ stems }) =>
      stems.every((expected, offset) => {
        const token: Token | undefined = tokens[index + offset];
        return token?.stem === expected && token.clauseIndex === clauseIndex;
      }),
    );
  if (synonym) return { stems: synonym.replacement, tokenCount: synonym.stems.length };
  return {
    stems: STOP_WORDS.has(word) || SEGMENT_BOUNDARIES.has(word) ? [] : [stem],
    tokenCount: 1,
  };
}

/** Reduces a user's text, or a phrase of the vocabulary, to its content words. */
export function readTerms(text: string, correctWord?: CorrectWord): Term[] {
  const terms: Term[] = [];
  let segmentIndex = 0;
  text.split(SENTENCE_BOUNDARY).forEach((sentence, sentenceIndex) => {
    const tokens = tokenizeText(sentence, correctWord);
    for (const token of tokens) token.stem = getStem(token.word, token.stem);
    for (let index = 0; index < tokens.length;) {
      const { word, clauseIndex, negation } = tokens[index];
      // "Better with warmth" is one segment.
      const isComplement = word === 'with' && COMPARATIVES.has(terms[terms.length - 1]?.stem);
      const isConjunction = SEGMENT_BOUNDARIES.has(word) && !isComplement;
      if (isConjunction || clauseIndex !== tokens[index - 1]?.clauseIndex) segmentIndex += 1;

      const { stems, tokenCount } = replaceTokens(tokens, index);
      // A cue that a synonym absorbed ("not much", "not like") denies nothing.
      const isNegated =
        negation?.isDirect === true &&
        terms.slice(-negation.cueOffset - 1).some((term) => term.stem === 'no');
      for (const stem of stems) terms.push({ stem, sentenceIndex, segmentIndex, isNegated });
      index += tokenCount;
    }
  });
  return resolveWordSenses(terms);
}
