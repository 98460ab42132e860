import { findChineseMentions } from './chineseMentions';
import { findCodeMentions } from './codeMentions';
import { foldText } from './foldText';
import { findPinyinMentions } from './pinyinMentions';
import type { AcupointMention } from './types';

/**
 * Finds the library's acupoints in running text by code, pinyin name or Chinese name. The result
 * is in text order; of overlapping matches, the leftmost and then the longest is kept.
 */
export function findAcupointMentions(text: string): AcupointMention[] {
  const foldedText = foldText(text);
  const candidates = [
    ...findCodeMentions(text, foldedText),
    ...findPinyinMentions(text, foldedText),
    ...findChineseMentions(text),
  ].sort((left, right) => left.start - right.start || right.end - left.end);

  const mentions: AcupointMention[] = [];
  let previousEnd = 0;
  for (const candidate of candidates) {
    if (candidate.start < previousEnd) continue;
    mentions.push(candidate);
    previousEnd = candidate.end;
  }
  return mentions;
}
