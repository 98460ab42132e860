import { memoize } from '../memoize';
import { getSurroundingText } from '../text/textRanges';
import { isCodeInContext } from './codeContext';
import { getCodePrefixes, parseAcupointCode } from './codes';
import type { AcupointMention } from './types';

const CONTEXT_LENGTH = 40;
const MAX_ABBREVIATION_LENGTH = 2;

// GV24+ is the only code with a plus sign.
const CHANNEL_NUMBER = '\\.?(?: ?- ?| {1,2})?(?:24\\+|\\d{1,3})';
const DONG_CODE = '(?<!\\d[.:])(?:t[ .-]?)?\\d{2,4}\\.\\d\\d';

/** An abbreviation may be dotted ("l.i."); a longer prefix may be split ("ex-hn", "san jiao"). */
function createPrefixPattern(prefix: string): string {
  return [...prefix].join(prefix.length <= MAX_ABBREVIATION_LENGTH ? '\\.?' : '[ .-]?');
}

const getCodePattern = memoize(() => {
  const prefixes = getCodePrefixes().map(createPrefixPattern).join('|');
  const code = `(?:${prefixes})${CHANNEL_NUMBER}|${DONG_CODE}`;
  return new RegExp(`(?<![a-z\\d])(?:${code})(?![a-z\\d]|[.:]\\d)`, 'g');
});

export function findCodeMentions(text: string, foldedText: string): AcupointMention[] {
  return [...foldedText.matchAll(getCodePattern())].flatMap(({ 0: code, index: start }) => {
    const end = start + code.length;
    const acupointId = parseAcupointCode(code);
    const candidate = {
      original: text.slice(start, end),
      code,
      ...getSurroundingText(foldedText, { start, end }, CONTEXT_LENGTH),
    };
    return acupointId && isCodeInContext(candidate) ? [{ acupointId, start, end }] : [];
  });
}
