// Writes knowledge/content/traditional-characters.json, which maps traditional and variant
// characters to the simplified ones in the search index. The app ships no conversion library.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Converter } from 'opencc-js';
import { listSearchRecords } from '../knowledge/src/search/records';

const OUTPUT_PATH = path.join(__dirname, '../knowledge/content/traditional-characters.json');
const FIRST_CODE_POINT = 0x3400;
const LAST_CODE_POINT = 0x9fff;

/** Variants in medical and herbal writing. They take precedence over OpenCC's conversion. */
const VARIANTS: Record<string, string> = {
  朮: '术',
  谿: '溪',
  痺: '痹',
  兪: '俞',
  腧: '俞',
  郤: '郄',
  荳: '豆',
  欝: '郁',
  薰: '熏',
  痠: '酸',
};

const converters = (['t', 'tw', 'hk'] as const).map((from) => Converter({ from, to: 'cn' }));

function simplifyCharacter(character: string): string {
  const conversions = converters.map((convert) => convert(character));
  return VARIANTS[character] ?? conversions.find((result) => result !== character) ?? character;
}

const indexedCharacters = new Set(
  [...new Set(JSON.stringify(listSearchRecords()))].map(simplifyCharacter),
);
const simplifiedCharacters: Record<string, string> = {};
for (let codePoint = FIRST_CODE_POINT; codePoint <= LAST_CODE_POINT; codePoint++) {
  const character = String.fromCodePoint(codePoint);
  const simplified = simplifyCharacter(character);
  if (simplified !== character && indexedCharacters.has(simplified)) {
    simplifiedCharacters[character] = simplified;
  }
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(simplifiedCharacters, null, 2)}\n`);
