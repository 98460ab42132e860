// Cuts the bundled fonts to the glyphs that the app uses.
// Usage: npm run assets:fonts -- <node_modules directory holding the source font packages>
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { listFilePaths } from './listFilePaths';

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'frontend/assets/fonts');
const TEXT_DIRECTORIES = [
  'knowledge/content',
  'knowledge/src',
  'backend/content',
  'backend/src',
  'frontend/src',
];
const CHINESE_CHARACTER = /[\u3000-\u9fff\uff00-\uffef]/;
const PINYIN_VOWELS = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

function readUsedCharacters(): string[] {
  const texts = TEXT_DIRECTORIES.flatMap((directory) =>
    listFilePaths(path.join(PROJECT_ROOT, directory)).map((filePath) =>
      readFileSync(filePath, 'utf8'),
    ),
  );
  return [...new Set(texts.join(''))];
}

/** Pretendard's licence reserves its name. Both names have ten letters, so no table offset moves. */
function renameFont(font: Buffer): Buffer {
  const toUtf16 = (name: string): string => [...name].join('\0');
  const renamed = font
    .toString('latin1')
    .replaceAll('Pretendard', 'FragrantUI')
    .replaceAll(toUtf16('Pretendard'), toUtf16('FragrantUI'));
  return Buffer.from(renamed, 'latin1');
}

async function writeSubset(font: Buffer, characters: string, fileName: string): Promise<void> {
  const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), subset);
}

async function writeFonts(sourceDirectory: string): Promise<void> {
  const readFont = (fontPath: string): Buffer => readFileSync(path.join(sourceDirectory, fontPath));
  const usedCharacters = readUsedCharacters();
  const chineseCharacters = usedCharacters.filter((character) => CHINESE_CHARACTER.test(character));
  const latinCharacters = [
    ...Array.from({ length: 0x100 }, (_, codePoint) => String.fromCodePoint(codePoint)),
    ...usedCharacters.filter((character) => !CHINESE_CHARACTER.test(character)),
    PINYIN_VOWELS,
    PINYIN_VOWELS.toUpperCase(),
    SUBSCRIPT_DIGITS,
  ];
  for (const weight of ['Regular', 'SemiBold', 'Bold']) {
    const font = renameFont(readFont(`pretendard/dist/public/static/Pretendard-${weight}.otf`));
    await writeSubset(font, latinCharacters.join(''), `FragrantUI-${weight}.otf`);
  }
  await writeSubset(
    readFont('@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf'),
    '0123456789.%+- ',
    'Jua-Numerals.ttf',
  );
  await writeSubset(
    readFont('@expo-google-fonts/noto-serif-sc/500Medium/NotoSerifSC_500Medium.ttf'),
    chineseCharacters.join(''),
    'NotoSerifSC-Subset.ttf',
  );
}

void writeFonts(process.argv[2]);
