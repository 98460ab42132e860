import fc from 'fast-check';
import { Converter } from 'opencc-js';
import { groupBy } from '../src/arrays';
import { conditions } from '../src/library/conditions';
import { listSearchRecords } from '../src/search/records';
import { MAX_QUERY_LENGTH, search } from '../src/search/search';
import { CONTENT_TYPES } from '../src/taxonomy';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

const records = listSearchRecords();
const createKey = (reference) => `${reference?.type}:${reference?.id}`;
const searchIds = (text, type) => search(text, type).map(({ id }) => id);
const ownNames = records.flatMap((record) =>
  [record.name, ...record.formalNames.concat(record.pinyin ?? [])].map((name) => ({
    name,
    key: createKey(record),
  })),
);
const ownersByName = groupBy(ownNames, ({ name }) => name.toLowerCase().replace(/[ -]/g, ''));

function findMissedNames(toQuery) {
  return [...ownersByName.values()]
    .filter((owners) => {
      const query = toQuery(owners[0].name);
      return query && !owners.map(({ key }) => key).includes(createKey(search(query)[0]));
    })
    .map(([{ name }]) => name);
}

describe('own names', () => {
  test('every name, Chinese name, pinyin and code finds a record that owns it first', () => {
    expect(findMissedNames((name) => name)).toEqual([]);
  });

  test.each(['t', 'tw', 'hk'])(
    'every Chinese name in "%s" characters finds its record first',
    (locale) => {
      const convert = Converter({ from: 'cn', to: locale });
      expect(findMissedNames((name) => convert(name) !== name && convert(name))).toEqual([]);
    },
  );
});

describe.each([
  ['prefixes', { lav: 'lavender', 'german cham': 'chamomile-german', zusa: 'ST36' }],
  [
    'typos',
    {
      lavendar: 'lavender',
      eucaliptus: 'eucalyptus-globulus',
      'tee tree': 'tea-tree',
      gigner: 'ginger',
    },
  ],
  ['phonetic spellings', { hemroids: 'haemorrhoids', franken: 'frankincense' }],
  ['joined and split words', { teatree: 'tea-tree', 'head ache': 'headache', 'he gu': 'LI4' }],
  [
    'filler words',
    {
      'rose essential oil': 'rose',
      'oil for headache': 'headache',
      玫瑰精油: 'rose',
      'pressure points for headache': 'headache',
    },
  ],
  [
    'Latin names',
    {
      'Mentha × piperita L.': 'peppermint',
      'Citrus limon (L.) Burm. f.': 'lemon',
      'Boswellia serrata': 'frankincense',
    },
  ],
  ['pinyin', { xunyicao: 'lavender', 'he2 gu3': 'LI4', 'sī bǎi': 'cypress', 'sì bái': 'ST2' }],
  [
    'variant characters',
    {
      白朮: 'atractylodes-macrocephala',
      太谿: 'KI3',
      太衝: 'LR3',
      太沖: 'LR3',
      痺證: 'joint-pain',
      抑鬱: 'low-mood',
    },
  ],
  ['parts of Chinese names', { 三里: 'ST36', 迷迭: 'rosemary' }],
  [
    'codes',
    {
      'l.i. 4': 'LI4',
      sj5: 'TE5',
      'spleen six': 'SP6',
      'Hegu (LI4)': 'LI4',
      'stomach meridian 36': 'ST36',
    },
  ],
  ['lay phrases', { 'can’t sleep': 'insomnia', 'my knees ache': 'knee-pain' }],
  ['abbreviations', { ibs: 'irritable-bowel', 'P.M.S.': 'premenstrual-syndrome' }],
  ['American spellings', { diarrhea: 'diarrhoea', edema: 'swollen-ankles' }],
  [
    'ambiguous names',
    {
      camomile: 'chamomile-roman',
      orange: 'orange-sweet',
      'tummy ache': 'abdominal-pain',
      'coughing at night': 'cough',
      'my son has a cough': 'child-cough',
    },
  ],
])('%s', (_, expectedIds) => {
  test.each(Object.entries(expectedIds))('"%s" finds %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});

describe('related items', () => {
  test.each([
    ['yin deficiency', 'condition', 'menopause'],
    ['linalool', 'oil', 'lavender'],
    ['nausea', 'oil', 'ginger'],
    ['nausea', 'acupoint', 'PC6'],
  ])('"%s" lists the %s %s', (query, type, expectedId) => {
    expect(searchIds(query, type)).toContain(expectedId);
  });

  test('a lay phrase lists every oil of its condition', () => {
    const oilIds = conditions
      .getById('insomnia')
      .patterns.flatMap(({ protocol }) => protocol.oilIds);
    expect(searchIds('can’t sleep', 'oil')).toEqual(expect.arrayContaining(oilIds));
  });
});

describe('empty results', () => {
  test.each(['', '  ', '?!', 'qwrtpsd', 'zzzz xxxx', '98765', 'LI99'])(
    '"%s" finds nothing',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  test('one shared word does not turn a serious illness into an everyday condition', () => {
    expect(search('breast cancer', 'condition')).toEqual([]);
  });

  test('a query is refused only past MAX_QUERY_LENGTH', () => {
    expect(searchIds('ginger'.padEnd(MAX_QUERY_LENGTH))[0]).toBe('ginger');
    expect(search('ginger'.padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });
});

describe('properties', () => {
  const nameArbitrary = fc.constantFrom(
    ...records.flatMap(({ name, formalNames, aliases }) => [name, ...formalNames, ...aliases]),
  );

  test.each([
    ['case', (name) => name.toUpperCase()],
    ['spacing', (name) => ` ${name.replace(/ /g, '\u00a0 ')}\n`],
    ['quoting', (name) => `“${name.replace(/’/g, "'")}”`],
  ])('%s does not change the results', (_, rewrite) => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(search(rewrite(name))).toEqual(search(name));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a type filter keeps only that type, in the same order', () => {
    fc.assert(
      fc.property(nameArbitrary, fc.constantFrom(...CONTENT_TYPES), (name, type) => {
        const expected = search(name).filter((result) => result.type === type);
        const results = search(name, type);
        expect(results.slice(0, expected.length)).toEqual(expected);
        expect(results.filter((result) => result.type !== type)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any string gives at most 50 distinct library items', () => {
    const recordKeys = new Set(records.map(createKey));
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('constructor', '__proto__', '%E4', '\ud800', 's'),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const keys = search(text).map(createKey);
        expect(keys.length).toBeLessThanOrEqual(50);
        expect([...new Set(keys)].filter((key) => recordKeys.has(key))).toEqual(keys);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
