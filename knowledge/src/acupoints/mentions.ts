import { foldCharacters } from '../text/foldCharacters';
import { removeOverlaps } from '../text/textRanges';
import { findChineseMentions } from './chineseMentions';
import { findCodeMentions } from './codeMentions';
import { findPinyinMentions } from './pinyinMentions';
import type { AcupointMention } from './types';

/**
 * Finds the library's acupoints in running text by code, pinyin name or Chinese name. The result
 * is in text order; of overlapping matches, the leftmost and then the longest is kept.
 */
export function findAcupointMentions(text: string): AcupointMention[] {
  const foldedText = foldCharacters(text);
  return removeOverlaps([
    ...findCodeMentions(text, foldedText),
    ...findPinyinMentions(text, foldedText),
    ...findChineseMentions(text),
  ]);
}
