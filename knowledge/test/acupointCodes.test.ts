import fc from 'fast-check';
import { parseAcupointCode } from '../src/acupoints/codes';
import { findAcupointMentions } from '../src/acupoints/mentions';
import { acupoints } from '../src/library/acupoints';
import { foldCharacters } from '../src/text/foldCharacters';

const PROPERTY_OPTIONS = { seed: 36, numRuns: 300 };

const allPoints = acupoints.getAll();
const channelPoints = allPoints.filter(({ code }) => /^[A-Z]{2}\d+$/.test(code));

const findIds = (text) => findAcupointMentions(text).map(({ acupointId }) => acupointId);
const findSubstrings = (text) =>
  findAcupointMentions(text).map(({ start, end }) => text.slice(start, end));
const convertToFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

const codeSpellingArbitrary = fc
  .record({
    point: fc.constantFrom(...channelPoints),
    letterSeparator: fc.constantFrom('', '.'),
    numberSeparator: fc.constantFrom('', ' ', '-', '–', '.', '.-', '\u00a0'),
    digitCount: fc.constantFrom(1, 2),
    isLowerCase: fc.boolean(),
    isFullWidth: fc.boolean(),
  })
  .map(({ point, letterSeparator, numberSeparator, digitCount, isLowerCase, isFullWidth }) => {
    const prefix = [...point.code.slice(0, 2)].join(letterSeparator);
    const code = prefix + numberSeparator + point.code.slice(2).padStart(digitCount, '0');
    const casedCode = isLowerCase ? code.toLowerCase() : code;
    return { id: point.id, spelling: isFullWidth ? convertToFullWidth(casedCode) : casedCode };
  });

const CODE_SPELLINGS = [
  ['LI4', 'LI4'],
  ['li 4', 'LI4'],
  ['L.I.4', 'LI4'],
  ['LI04', 'LI4'],
  ['large intestine 4', 'LI4'],
  ['Ren 6', 'CV6'],
  ['DU20', 'GV20'],
  ['SJ5', 'TE5'],
  ['Triple Warmer 5', 'TE5'],
  ['UB40', 'BL40'],
  ['K3', 'KI3'],
  ['Kid 3', 'KI3'],
  ['P6', 'PC6'],
  ['SP6', 'SP6'],
  ['S.P.6', 'SP6'],
  ['HE-7', 'HT7'],
  ['liver 3', 'LR3'],
  ['gall bladder 20', 'GB20'],
  ['gallbladder 20', 'GB20'],
  ['bladder 20', 'BL20'],
  ['EX-HN3', 'EX-HN3'],
  ['ex hn 3', 'EX-HN3'],
  ['ex b1', 'EX-B1'],
  ['GV29', 'EX-HN3'],
  ['Du 29', 'EX-HN3'],
  ['GV24+', 'EX-HN3'],
  ['GV24', 'GV24'],
  ['N-HN-54', 'Anmian'],
  ['22.05', '22.05'],
  ['T22.05', '22.05'],
  ['Ｔ２２．０５', '22.05'],
  ['1010.08', '1010.08'],
];
const UNKNOWN_CODES = ['KI10', 'LI40', 'LI400', 'SP7', 'gall bladder 13', 'XX4', '22.5', '122.05'];

describe('parseAcupointCode', () => {
  test.each(CODE_SPELLINGS)('parses "%s" as %s', (text, expected) => {
    expect(parseAcupointCode(text)).toBe(expected);
  });

  test('ignores surrounding whitespace', () => {
    expect(parseAcupointCode('  st\t36\n')).toBe('ST36');
  });

  test.each([...UNKNOWN_CODES, '', 'LI', '4', 'LI 1 1', 'press LI4', 'constructor 1'])(
    'returns undefined for "%s"',
    (text) => {
      expect(parseAcupointCode(text)).toBeUndefined();
    },
  );

  test('parses the code of every point', () => {
    expect(allPoints.map(({ code }) => parseAcupointCode(code))).toEqual(
      allPoints.map(({ id }) => id),
    );
  });

  test('ignores case, character width, separators and zero padding', () => {
    fc.assert(
      fc.property(codeSpellingArbitrary, ({ id, spelling }) => {
        expect(parseAcupointCode(spelling)).toBe(id);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findAcupointMentions', () => {
  test.each(CODE_SPELLINGS)('finds "%s" in a sentence', (text, acupointId) => {
    expect(findAcupointMentions(`Try ${text}.`)).toEqual([
      { acupointId, start: 4, end: 4 + text.length },
    ]);
  });

  test.each(UNKNOWN_CODES)('finds no known code inside "%s"', (code) => {
    expect(findIds(`Try ${code} today`)).toEqual([]);
  });

  test.each(['code', 'name', 'pinyin', 'chineseName'])('finds every point by its %s', (field) => {
    expect(allPoints.map((point) => findIds(`Try ${point[field]} today`))).toEqual(
      allPoints.map(({ id }) => [id]),
    );
  });

  test.each([
    ['LI4/LR3', ['LI4', 'LR3']],
    ['GV24+GV20', ['GV24', 'GV20']],
    ['22.04,22.05', ['22.04', '22.05']],
    ['**PC6** (Neiguan)', ['PC6', 'PC6']],
    ['Press LI4 3 times a day', ['LI4']],
    ['Press ST 36 for 2 minutes', ['ST36']],
    ['press firmly on 22.05', ['22.05']],
    ['Rub the blend on 77.18', ['77.18']],
    ['where is my liver 3 point', ['LR3']],
    ['Ling Gu and DA-BAI', ['22.05', '22.04']],
    ['He Gu Tai Chong', ['LI4', 'LR3']],
    ['He Gu LI 4', ['LI4', 'LI4']],
    ['moving to Nei Guan can help', ['PC6']],
    ['Zu Sanli', ['ST36']],
    ['bi tong or Luozhen', ['EX-HN8', 'EX-UE8']],
    ['Shang Ying Xiang', ['EX-HN8']],
    ['tian huang fu', ['77.18']],
    ['按外劳宫和太阳穴', ['EX-UE8', 'EX-HN5']],
    ['靈骨', ['22.05']],
  ])('finds the points in "%s"', (text, expected) => {
    expect(findIds(text)).toEqual(expected);
  });

  test.each([
    'stomach 3 times a day',
    'stomach 2 times a day',
    'stomach 2-3 times a week',
    'stomach 2 or 3 nights running',
    'pain in stomach 7/10',
    'stomach 6:30 every morning',
    'stomach 2.5 hours after lunch',
    'my heart 7 days ago',
    'I press my stomach 2 more times',
    'it hurt my stomach 2 summers ago',
    'my kid 3 has a cough',
    'is he 7?',
    'see p. 6',
    'the 1st 2 were fine',
    'vitamin K2',
    'vitamins D3 and K2',
    'I take D3 + K2',
    'a K2 supplement',
    '£22.05',
    '£1,022.05',
    '22.05 ml',
    '22.05%',
    'it costs 77.18',
    'I woke at 22.05',
    '22.05.2026',
    '2026.11.06',
    'the Taiyang channel',
    'Ming Men fire',
    'with low qi men often feel tired',
    'geranium (tiān zhú kuí)',
    'cypress (sī bǎi)',
    'the formula Yang Yin Tang',
    'He. Gu',
    'he guessed',
    '今天晒太阳',
    'peaceful sleep at the spirit gate',
    'tranquillity',
  ])('finds nothing in "%s"', (text) => {
    expect(findSubstrings(text)).toEqual([]);
  });

  test('keeps offsets across emoji and decomposed tone marks', () => {
    const decomposedName = 'Zú Sān Lǐ'.normalize('NFD');
    expect(findSubstrings(`🌿 İ ${decomposedName}, then ＬＩ４`)).toEqual([
      decomposedName,
      'ＬＩ４',
    ]);
  });

  test('finds each code of a list at its own offsets', () => {
    fc.assert(
      fc.property(fc.array(codeSpellingArbitrary), (codes) => {
        const spellings = codes.map(({ spelling }) => spelling);
        expect(findSubstrings(spellings.join(', '))).toEqual(spellings);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns ordered, non-overlapping ranges within the text', () => {
    const fragmentArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(
        ...allPoints.flatMap(({ code, pinyin, chineseName }) => [code, pinyin, chineseName]),
      ),
    );
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), fc.constantFrom('', ' '), (fragments, separator) => {
        const text = fragments.join(separator);
        const ranges = findAcupointMentions(text).flatMap(({ start, end }) => [start, end]);
        const offsets = [0, ...ranges, text.length];
        expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('foldCharacters keeps the length of every UTF-16 code unit', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  expect(characters.filter((character) => foldCharacters(character).length !== 1)).toEqual([]);
});
