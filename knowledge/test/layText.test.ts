import { createConceptMatcher } from '../src/text/conceptMatcher';
import { normalizeText } from '../src/text/normalizeText';
import { replaceNumberWords } from '../src/text/replaceNumberWords';
import { stemWord } from '../src/text/stemWord';
import { splitClauses, splitWords, tokenizeText } from '../src/text/tokenizeText';
import { createTypoCorrector } from '../src/text/typoCorrector';

describe('normalizeText', () => {
  test.each([
    ['Hégǔ  ＬＩ４', 'hegu li4'],
    ['can’t can´t cant can not', 'cannot cannot cannot cannot'],
    ['Im sure she doesnt', 'i am sure she does not'],
    ['my son’s cough', 'my son cough'],
    ['diarrhea color edema anemia', 'diarrhoea colour oedema anaemia'],
    ['moisturizer size seize', 'moisturiser size seize'],
    ['constructor', 'constructor'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('tokenising', () => {
  test('separates numbers from their units and keeps decimals', () => {
    expect(splitWords('3yo, 38.5°C')).toEqual(['3', 'yo', '38.5', 'c']);
  });

  test('splits clauses at punctuation and contrast words', () => {
    const clauses = splitClauses('Temp 38.5, tired but hungry. Help');
    expect(clauses.map((tokens) => tokens.map(({ word }) => word).join(' '))).toEqual([
      'temp 38.5',
      'tired',
      'hungry',
      'help',
    ]);
  });

  test('rewrites number words as digits', () => {
    expect(replaceNumberWords('six, sixteen, sixty and sixty-two')).toBe('6, 16, 60 and 62');
  });
});

describe('stemWord', () => {
  test.each([
    ['aching', 'aches'],
    ['swollen', 'swelling'],
    ['feet', 'foot'],
  ])('merges "%s" with "%s"', (left, right) => {
    expect(stemWord(left)).toBe(stemWord(right));
  });

  test.each([
    ['several', 'severe'],
    ['hardly', 'hard'],
  ])('keeps "%s" apart from "%s"', (left, right) => {
    expect(stemWord(left)).not.toBe(stemWord(right));
  });
});

describe('negation', () => {
  const isNegated = (text, word) =>
    tokenizeText(text).some((token) => token.word === word && token.negation);

  test.each([
    'no cough',
    'I don’t have a dry cough',
    'no fever, cough or rash',
    'without fever or cough',
  ])('"%s" denies the cough', (text) => {
    expect(isNegated(text, 'cough')).toBe(true);
  });

  test.each([
    'no fever but a cough',
    'no fever, bad cough',
    'no appetite and a cough',
    'never had a cough like this',
    'no relief from the cough',
    'I can’t cough',
    'No thirst; cough',
  ])('"%s" does not deny the cough', (text) => {
    expect(isNegated(text, 'cough')).toBe(false);
  });
});

describe('createTypoCorrector', () => {
  const correctWord = createTypoCorrector([
    'chest',
    'pain',
    'stroke',
    'vomit',
    'bleed',
    'eucalyptus',
  ]);

  test.each([
    ['chets', 'chest'],
    ['vommiting', 'vomit'],
    ['bleedin', 'bleeding'],
    ['strpke', 'stroke'],
    ['eucaliptis', 'eucalyptus'],
  ])('corrects "%s" to "%s"', (word, expected) => {
    expect(correctWord(word)).toBe(expected);
  });

  test.each(['paint', 'strike', 'cheat', 'blend', 'pan', 'pains', 'painted', 'chelst'])(
    'keeps "%s"',
    (word) => {
      expect(correctWord(word)).toBe(word);
    },
  );
});

describe('createConceptMatcher', () => {
  test.each([
    ['knee & ache', 'an ache in my knees', true],
    ['knee & ache', 'a stiff knee and a back ache', false],
    ['knee & ache', 'my knee does not ache', false],
    ['knee & < sore', 'knee is sore', false],
    ['lost ~ voice', 'lost most of my voice', true],
    ['lost ~ voice', 'lost it, voice too', false],
    ['not sleep', 'not sleeping', true],
    ['went stiff', 'went completely stiff', true],
    ['went stiff', 'went home stiff', false],
    ['=fit', 'fitting', false],
    ['temp of? #38-43', 'temp 38.5', true],
    ['temp of? #38-43', 'temp of 37', false],
    ['^ throw_up|vomit $', 'tired, threw up', true],
  ])('"%s" in "%s" is %s', (phrase, text, expected) => {
    expect(
      createConceptMatcher([{ id: 'sample', phrases: [phrase] }])(text).isAffirmed('sample'),
    ).toBe(expected);
  });

  test('matches a phrase whose later slot refers to a nested concept', () => {
    const matchConcepts = createConceptMatcher([
      { id: 'sore-joint', phrases: ['sore @joint'] },
      { id: 'joint', phrases: ['@knee|elbow'] },
      { id: 'knee', phrases: ['knee'] },
    ]);
    expect(matchConcepts('sore knees').isAffirmed('sore-joint')).toBe(true);
  });

  test('an exception discards only the match that it overlaps', () => {
    const matchConcepts = createConceptMatcher([
      { id: 'chest', phrases: ['chest'], except: ['chest rub'] },
    ]);
    expect(
      ['chest rub', 'chest rub on my chest'].map((text) => matchConcepts(text).isAffirmed('chest')),
    ).toEqual([false, true]);
  });
});
