const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const NUMBER_WORDS = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[ -](${UNITS.slice(1, 10).join('|')}))?|${UNITS.join('|')})\\b`,
  'g',
);

/** Rewrites the number words from zero to ninety-nine in normalised text as digits. */
export function replaceNumberWords(text: string): string {
  return text.replace(NUMBER_WORDS, (match, tens?: string, unit?: string) =>
    String(
      tens ? (TENS.indexOf(tens) + 2) * 10 + UNITS.indexOf(unit ?? 'zero') : UNITS.indexOf(match),
    ),
  );
}
