import { acupoints } from '../library/acupoints';
import { memoize } from '../memoize';
import { foldCharacters } from '../text/foldCharacters';

/** Other spellings of each WHO channel prefix. */
const PREFIX_SPELLINGS: Record<string, string[]> = {
  lu: ['lung'],
  li: ['large intestine'],
  st: ['stomach'],
  sp: ['spleen'],
  ht: ['h', 'he', 'heart'],
  si: ['small intestine'],
  bl: ['ub', 'bladder', 'urinary bladder'],
  ki: ['k', 'kd', 'kid', 'kidney'],
  pc: ['p', 'pericardium'],
  te: [
    'sj',
    'tb',
    'th',
    'tw',
    'san jiao',
    'triple burner',
    'triple energiser',
    'triple energizer',
    'triple heater',
    'triple warmer',
  ],
  gb: ['gall bladder'],
  lr: ['liv', 'lv', 'liver'],
  gv: ['du', 'du mai', 'governing vessel', 'governor vessel'],
  cv: ['ren', 'rn', 'ren mai', 'conception vessel'],
};

const CHANNEL_CODE = /^([a-z][a-z .-]*)(\d*)(\+?)$/;
const DONG_CODE = /^(?:t[ .-]?)?(\d+\.\d+)$/;

/** Splits a folded code into its letters and its number: "l.i.-04" gives "li" and "4". */
function splitCode(code: string): { prefix: string; number: string } | undefined {
  const dongNumber = DONG_CODE.exec(code)?.[1];
  if (dongNumber) return { prefix: '', number: dongNumber };
  const match = CHANNEL_CODE.exec(code);
  if (!match) return undefined;
  const [, letters = '', digits = '', plusSign = ''] = match;
  return { prefix: letters.replace(/[ .-]/g, ''), number: digits.replace(/^0/, '') + plusSign };
}

/** Maps every prefix spelling, without separators, to the acupoint ids by number. */
const getCodeIndex = memoize(() => {
  const index = new Map<string, Map<string, string>>();
  for (const { id, code, aliases } of acupoints.getAll()) {
    const aliasCodes = aliases.filter((alias) => /\d/.test(alias));
    for (const parts of [code, ...aliasCodes].map(foldCharacters).map(splitCode)) {
      if (!parts) throw new Error(`Acupoint "${id}" has a malformed code or alias code`);
      for (const spelling of [parts.prefix, ...(PREFIX_SPELLINGS[parts.prefix] ?? [])]) {
        const prefix = spelling.replace(/ /g, '');
        index.set(prefix, (index.get(prefix) ?? new Map<string, string>()).set(parts.number, id));
      }
    }
  }
  return index;
});

/** Returns every channel and extra-point prefix, folded and without separators. */
export function getCodePrefixes(): string[] {
  return [...getCodeIndex().keys()].filter((prefix) => prefix !== '');
}

/** Returns the id of the library's acupoint when the whole of `text` is one of its codes. */
export function parseAcupointCode(text: string): string | undefined {
  const parts = splitCode(
    foldCharacters(text)
      .trim()
      .replace(/[\s—]+/g, ' '),
  );
  return parts && getCodeIndex().get(parts.prefix)?.get(parts.number);
}
