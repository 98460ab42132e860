import fc from 'fast-check';
import { describeStatedProfile, extractStatedProfile } from '../src/people/extractStatedProfile';
import { CAUTIONS } from '../src/taxonomy';

describe('extractStatedProfile', () => {
  test.each([
    ['ok for my 3yo?', 3],
    ['my three-year-old has a cough', 3],
    ['18 months', 1.5],
    ['baby is 18 months', 1.5],
    ['toddler, 18 months, cough', 1.5],
    ['she’s five', 5],
    ['shes 5 and wont sleep', 5],
    ['my son (7) has eczema', 7],
    ['he is two and a half', 2.5],
    ['a 6 week old', 6 / 52],
    ['I’m in my 70s', 70],
    ['in her late sixties', 60],
    ['45F, hot flushes', 45],
    ['I’m 34 and my daughter is 4', 4],
    ['my kids are 9 and 4', 4],
    ['children aged 8, 6 and 3', 3],
    ['my 10 year old child', 10],
    ['my mum is 82', 82],
    ['my son is 25', 25],
    ['for a 4 y/o', 4],
    ['my 9mo is teething', 0.75],
    ['is it safe for a 6mo', 0.5],
    ['my daughters 6', 6],
    ['he’s nearly 2', 1],
    ['is it ok at 3 years old', 3],
    ['a child under 2', 1],
    ['my child is 8 and off school', 8],
    ['my 4 year old off school with a cold', 4],
    ['what can i give my 5 year old oil wise', 5],
    ['my 1 and 4 year olds', 1],
  ])('reads the age in "%s"', (text, ageYears) => {
    expect(extractStatedProfile(text)).toEqual({ ageYears, cautions: [] });
  });

  test.each([
    ['for my newborn', 0],
    ['baby has a cold', 0.5],
    ['safe for my toddler?', 1],
    ['my child can’t sleep', 2],
    ['I’m 40 and my kid has a cough', 2],
    ['my teenager has spots', 13],
    ['my teenage son has spots', 13],
    ['my 3 year old and the baby both have colds', 0.5],
  ])('assumes a cautious age for "%s"', (text, ageYears) => {
    expect(extractStatedProfile(text)).toEqual({ ageYears, isAgeAssumed: true, cautions: [] });
  });

  test.each([
    'back pain for 3 years',
    '20 weeks pregnant',
    'I’m 20 weeks',
    'she is 5 months pregnant',
    'my wife is 30 weeks',
    'the bottle is 2 years old',
    'my dog is 3 years old',
    'my 4 year old cat',
    'I had eczema as a child',
    'I want to sleep like a baby',
    'can I dilute in baby oil',
    'I’m 100% sure',
    'I’m 5 foot 4',
    'I’m 3 days into a cold',
    'pregnant, will it harm the baby',
    'migraines since age 12',
    'I am one of those people who never sleeps',
    'he is 38.5 this morning',
    'I am 2 tired to sleep',
    'my 2 year old lavender oil smells off',
  ])('reads no age in "%s"', (text) => {
    expect(extractStatedProfile(text).ageYears).toBeUndefined();
  });

  test.each([
    ['20 weeks pregnant', 'pregnancy'],
    ['trying to conceive', 'pregnancy'],
    ['im pregant', 'pregnancy'],
    ['not sure if I’m pregnant', 'pregnancy'],
    ['my wife is 30 weeks', 'pregnancy'],
    ['just found out I was pregnant', 'pregnancy'],
    ['which oils should not be used in pregnancy', 'pregnancy'],
    ['what not to use in pregnancy', 'pregnancy'],
    ['still nursing', 'breastfeeding'],
    ['breast-feeding', 'breastfeeding'],
    ['on warfrin', 'anticoagulants'],
    ['takes Eliquis', 'anticoagulants'],
    ['daily aspirin', 'anticoagulants'],
    ['I have hemophilia', 'anticoagulants'],
    ['I take Keppra', 'epilepsy'],
    ['epileptic, no seizures for years', 'epilepsy'],
    ['I use a blue inhaler', 'asthma'],
    ['we have two cats', 'pets'],
    ['not pregnant but asthmatic', 'asthma'],
  ])('reads the caution in "%s"', (text, caution) => {
    expect(extractStatedProfile(text).cautions).toEqual([caution]);
  });

  test.each([
    'I’m not pregnant or breastfeeding',
    'no pets',
    'I don’t have asthma',
    'not on any blood thinners',
    'she lives in a nursing home',
    'an aromatherapy inhaler',
    'dog tired',
    'I was expecting a stronger smell',
  ])('reads no caution in "%s"', (text) => {
    expect(extractStatedProfile(text).cautions).toEqual([]);
  });
});

describe('describeStatedProfile', () => {
  test('writes one sentence', () => {
    expect(describeStatedProfile({ ageYears: 1.5, cautions: ['asthma', 'pets'] })).toBe(
      'This is for someone aged 18 months who has asthma and lives with pets.',
    );
  });

  test('is read back as the same profile', () => {
    const age = fc.oneof(
      fc.constant({}),
      fc
        .tuple(fc.integer({ min: 0, max: 110 }), fc.constantFrom(1, 2, 12, 52, 365))
        .map(([count, unitsPerYear]) => ({ ageYears: count / unitsPerYear })),
      fc
        .constantFrom(0, 0.5, 1, 2, 3, 13, 75)
        .map((ageYears) => ({ ageYears, isAgeAssumed: true })),
    );
    fc.assert(
      fc.property(age, fc.subarray([...CAUTIONS]), (ageFields, cautions) => {
        const profile = { ...ageFields, cautions };
        expect(extractStatedProfile(describeStatedProfile(profile))).toEqual(profile);
      }),
      { seed: 20270108, numRuns: 500 },
    );
  });
});

describe('extractStatedProfile on shorthand', () => {
  test.each([
    '38 weeks and so done',
    'What helps backache?.\n22 wks, by the way',
    'my wife’s 37 weeks',
    'six months gone',
    'is it ok when expecting',
  ])('reads a pregnancy in %j', (text) => {
    expect(extractStatedProfile(text)).toEqual({ cautions: ['pregnancy'] });
  });

  test.each([
    '12 weeks of coughing',
    'I look six months pregnant after bread',
    'inhaling peppermint',
  ])('reads no caution in %j', (text) => {
    expect(extractStatedProfile(text).cautions).toEqual([]);
  });

  test('reads an age after a contracted "is"', () => {
    expect(extractStatedProfile('my son’s 8, can he use it')).toEqual({
      ageYears: 8,
      cautions: [],
    });
  });
});
