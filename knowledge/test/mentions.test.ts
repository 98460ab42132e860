import fc from 'fast-check';
import { terms } from '../src/library/articles';
import { conditions } from '../src/library/conditions';
import { oils } from '../src/library/oils';
import { findMentions } from '../src/mentions/findMentions';
import { findTermMentions } from '../src/mentions/findTermMentions';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const findIds = (text) => findMentions(text).map(({ id }) => id);
const findTermTexts = (text) =>
  findTermMentions(text).map(({ start, end }) => text.slice(start, end));

describe('findMentions', () => {
  test('gives the type and offsets of each mention in text order', () => {
    expect(findMentions('For headaches, press LI4 with lavender.')).toEqual([
      { type: 'condition', id: 'headache', start: 4, end: 13 },
      { type: 'acupoint', id: 'LI4', start: 21, end: 24 },
      { type: 'oil', id: 'lavender', start: 30, end: 38 },
    ]);
  });

  test('finds every oil, blend and condition by its name', () => {
    const missedItems = [...oils.getAll(), ...conditions.getAll()].filter(
      ({ id, name }) => findIds(`Read about ${name} first.`)[0] !== id,
    );
    expect(missedItems.map(({ name }) => name)).toEqual([]);
  });

  test.each([
    ['Avoid clary sage.', ['clary-sage']],
    ['lemon eucalyptus', ['eucalyptus-lemon']],
    ['lemon, eucalyptus', ['lemon', 'eucalyptus-globulus']],
    ['lemon\neucalyptus', ['lemon', 'eucalyptus-globulus']],
    ['TEA-TREE or ylang ylang', ['tea-tree', 'ylang-ylang']],
    ['Chamomile (German) is cooling.', ['chamomile-german']],
    ['Salvia sclarea', ['clary-sage']],
    ['可以用薰衣草', ['lavender']],
    ['**Rose** is gentle.', ['rose']],
    ['Many people find rose oil calming.', ['rose']],
    ['Many people find rose calming.', ['rose']],
    ['Add 2 drops of orange.', ['orange-sweet']],
    ['Blend lavender and orange.', ['lavender', 'orange-sweet']],
    ['IBS and acid reflux', ['irritable-bowel', 'heartburn']],
  ])('links %j', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  test.each([
    'Her temperature rose overnight.',
    'He sat and rose slowly.',
    'Its nature is cold.',
    'Avoid sitting for long periods.',
    'Your urine may look orange.',
    'Sip ginger tea with a slice of lemon.',
    'Use a lip balm on the dry spots.',
    'Put the car away.',
    'Evening primrose and pineapple',
  ])('links nothing in %j', (text) => {
    expect(findMentions(text)).toEqual([]);
  });
});

describe('findTermMentions', () => {
  test('finds every term by its name and by each alias', () => {
    const missedNames = terms
      .getAll()
      .flatMap(({ id, name, aliases }) =>
        [name, ...aliases].filter((text) => findTermMentions(`See ${text}.`)[0]?.id !== id),
      );
    expect(missedNames).toEqual([]);
  });

  test('prefers the longest term', () => {
    expect(findTermTexts('This is Liver qi stagnation.')).toEqual(['Liver qi stagnation']);
  });

  test('matches a capitalised name only when it is capitalised', () => {
    expect(findTermTexts('Qi is not in the liver but the Spleen.')).toEqual(['Qi', 'Spleen']);
  });

  test('keeps the first occurrence of a term', () => {
    expect(findTermMentions('qi moves qi')).toEqual([{ type: 'term', id: 'qi', start: 0, end: 2 }]);
  });

  test('stops at four terms', () => {
    expect(findTermTexts('qi, qi, yin, yang, blood, phlegm')).toEqual([
      'qi',
      'yin',
      'yang',
      'blood',
    ]);
  });

  test.each(['Heart attack', 'high blood pressure', 'a damp cloth', 'coughing up blood'])(
    'skips the literal sense in %j',
    (text) => {
      expect(findTermMentions(text)).toEqual([]);
    },
  );

  test('loads only the glossary', () => {
    jest.isolateModules(() => {
      const { contentLoaders } = jest.requireActual('../content');
      const loaderNames = Object.keys(contentLoaders);
      loaderNames.forEach((name) => jest.spyOn(contentLoaders, name));
      jest.requireActual('../src/mentions/findTermMentions').findTermMentions('Liver qi');
      expect(loaderNames.filter((name) => contentLoaders[name].mock.calls.length > 0)).toEqual([
        'glossary',
      ]);
    });
  });
});

test.each([
  ['findMentions', findMentions],
  ['findTermMentions', findTermMentions],
])('%s returns ordered, disjoint spans inside any text', (_, find) => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      'clary',
      'sage',
      'lemon',
      'LI4',
      'Liver',
      'qi',
      '(German)',
      'chamomile',
      '合谷',
      'İ',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary), (fragments) => {
      const text = fragments.join(' ');
      const offsets = [0, ...find(text).flatMap(({ start, end }) => [start, end]), text.length];
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    }),
    PROPERTY_OPTIONS,
  );
});
