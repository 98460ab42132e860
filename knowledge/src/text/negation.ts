import { createWordSet } from './wordSet';

export interface Negation {
  /** The number of words back to the cue ("no", "not", "without"). */
  cueOffset: number;
  /** True when no other content word separates this word from the cue or from a following "or". */
  isDirect: boolean;
}

const MAX_SCOPE_WORD_COUNT = 4;
const COMPARISON_LOOKAHEAD_WORD_COUNT = 8;
const LIST_LOOKAHEAD_WORD_COUNT = 15;
const MAX_LIST_ITEM_WORD_COUNT = 3;

const CUES = createWordSet('no not never without neither nor none denies deny zero');
/** "will not wake" and "could not breathe" report an inability, like "cannot". */
const INABILITY_VERBS = createWordSet('will would could');
/** After a cue these affirm what follows: "not stopping", "not sure if", "no relief from". */
const PSEUDO_NEGATIONS = createWordSet(`stop stops stopped stopping sure know idea only just able
  better improving improved improvement relief relieve relieved help helps helped helping ease eased
  easing shift settle settling doubt matter such this worse if whether why warning reason`);
const TERMINATORS = createWordSet(`and i he she we they it is are was has just only now then so
  because with when after since until apart`);
const LIST_CONJUNCTIONS = createWordSet('or nor');
/** Function words and modifiers between a cue and the thing that it denies. */
const TRANSPARENT_WORDS = createWordSet(`a an the any my his her their have had having been be got
  get getting feel felt feeling noticed seen seem seems to of on in at all really very too much
  actually actual real ever even more longer other currently take taking sign signs history
  suffer from experienced experiencing bad severe heavy high obvious vaginal sudden particularly
  especially usually normally often think chest back neck stomach belly tummy abdominal`);

function isCue(words: readonly string[], index: number): boolean {
  if (!CUES.has(words[index] ?? '')) return false;
  if (words[index] === 'not' && INABILITY_VERBS.has(words[index - 1] ?? '')) return false;
  // "never had pain like this" affirms the pain.
  const followingText = words
    .slice(index + 1, index + 1 + COMPARISON_LOOKAHEAD_WORD_COUNT)
    .join(' ');
  return !/\b(like (this|it)|(this|so|as) (bad|severe|strong|ill))\b/.test(followingText);
}

/** True for the commas of "no fever, cough or rash", but not for that of "no fever, bad cough". */
function isListComma(words: readonly string[], index: number): boolean {
  let itemWordCount = 0;
  for (const word of words.slice(index + 1, index + 1 + LIST_LOOKAHEAD_WORD_COUNT)) {
    if (LIST_CONJUNCTIONS.has(word)) return true;
    itemWordCount = word === ',' ? 0 : itemWordCount + 1;
    const isNewStatement = TERMINATORS.has(word) || CUES.has(word) || word === 'cannot';
    if (isNewStatement || itemWordCount > MAX_LIST_ITEM_WORD_COUNT) return false;
  }
  return false;
}

/**
 * Returns the negation that covers each of `words`, if any.
 * `words` holds the normalised words and commas between two stronger clause boundaries.
 */
export function findNegations(words: readonly string[]): (Negation | undefined)[] {
  let scope: { cueOffset: number; contentWordCount: number } | undefined;
  return words.map((word, index) => {
    if (isCue(words, index)) {
      scope = { cueOffset: 0, contentWordCount: 0 };
      return undefined;
    }
    if (!scope) return undefined;
    if (word === ',') {
      scope = isListComma(words, index) ? { ...scope, contentWordCount: 0 } : undefined;
      return undefined;
    }
    if (LIST_CONJUNCTIONS.has(word)) scope.contentWordCount = 0;
    const isDirect = scope.contentWordCount === 0;
    const isExhausted = scope.contentWordCount >= MAX_SCOPE_WORD_COUNT;
    if (isExhausted || TERMINATORS.has(word) || (isDirect && PSEUDO_NEGATIONS.has(word))) {
      scope = undefined;
      return undefined;
    }
    scope.cueOffset += 1;
    if (!TRANSPARENT_WORDS.has(word) && !LIST_CONJUNCTIONS.has(word)) scope.contentWordCount += 1;
    return { cueOffset: scope.cueOffset, isDirect };
  });
}
