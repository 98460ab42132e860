import { acupoints } from '../library/acupoints';
import { memoize } from '../memoize';
import { getSurroundingText } from '../text/textRanges';
import type { AcupointMention } from './types';

const SYLLABLE =
  '(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])(?:[iu]?a(?:ng?|[io])?|[ei](?:ng?)?|i?ong|ei|i[eu]|ou?|u[eino]?)';
const PINYIN_WORD = new RegExp(`^(?:${SYLLABLE})+$`);
const WORD = /[a-z\d\u0300-\u036f]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SYLLABLE_SEPARATORS = [' ', '-', "'", '’'];
const CONTEXT_LENGTH = 12;

/** Excludes English words, and TCM words that can stand beside a point name ("xue" is "point"). */
const PHRASE_SYLLABLE = `\\b(?!(?:[dgnst]o|[bhmw]e|she|you|[cmr]an|[mt]en|[rs]un|[cs]hin|due|lie|long|qi|xue|mu|shu|luo|yuan)\\b)${SYLLABLE}\\b`;
const SYLLABLE_BEFORE = new RegExp(`${PHRASE_SYLLABLE} $`);
/** A syllable followed by a number is a channel prefix, as in "He Gu LI 4". */
const SYLLABLE_AFTER = new RegExp(`^ ${PHRASE_SYLLABLE}(?![ .-]\\d)`);
const CONCEPT_AFTER = /^[ -](?:channels?|meridians?|stage|syndrome|fire|mountains?)\b/;
/** Exact spellings with another meaning: English ("with low qi men tire") and cypress (丝柏). */
const HOMOGRAPH = /^(?:qi men|he ding|[Ss]ī ?[Bb]ǎi)$/;

const getPinyinIndex = memoize(() => {
  const idsByName = new Map(
    acupoints.getAll().flatMap(({ id, name, aliases }) => {
      const pinyinAliases = aliases.filter((alias) => PINYIN_WORD.test(alias.toLowerCase()));
      return [name, ...pinyinAliases].map((spelling) => [spelling.toLowerCase(), id] as const);
    }),
  );
  const namePrefixes = new Set(
    [...idsByName.keys()].flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1))),
  );
  return { idsByName, namePrefixes };
});

/** Joins runs of adjacent words, so "Zusanli", "Zu Sanli" and "zú sān lǐ" all match. */
function findCandidates(foldedText: string): AcupointMention[] {
  const { idsByName, namePrefixes } = getPinyinIndex();
  const candidates: AcupointMention[] = [];
  let partialNames: { letters: string; start: number }[] = [];
  let end = 0;
  for (const { 0: word, index } of foldedText.matchAll(WORD)) {
    const wordLetters = word.replace(COMBINING_MARKS, '');
    if (partialNames.length === 0 && !namePrefixes.has(wordLetters)) continue;
    if (!SYLLABLE_SEPARATORS.includes(foldedText.slice(end, index))) partialNames = [];
    end = index + word.length;
    partialNames = [...partialNames, { letters: '', start: index }]
      .map(({ letters, start }) => ({ letters: letters + wordLetters, start }))
      .filter(({ letters }) => namePrefixes.has(letters));
    for (const { letters, start } of partialNames) {
      const acupointId = idsByName.get(letters);
      if (acupointId) candidates.push({ acupointId, start, end });
    }
  }
  return candidates;
}

/** Skips syllables that belong to a longer phrase, such as "tian zhu" in "tian zhu kui" (geranium). */
export function findPinyinMentions(text: string, foldedText: string): AcupointMention[] {
  const candidates = findCandidates(foldedText);
  const starts = new Set(candidates.map(({ start }) => start));
  const ends = new Set(candidates.map(({ end }) => end));
  return candidates.filter(({ start, end }) => {
    const { before, after } = getSurroundingText(foldedText, { start, end }, CONTEXT_LENGTH);
    const isInsidePhrase =
      foldedText.slice(start, end).includes(' ') &&
      ((SYLLABLE_BEFORE.test(before) && !ends.has(start - 1)) ||
        (SYLLABLE_AFTER.test(after) && !starts.has(end + 1)));
    return !isInsidePhrase && !CONCEPT_AFTER.test(after) && !HOMOGRAPH.test(text.slice(start, end));
  });
}
