import { conditions, isPediatric } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import { readPerson } from '../src/domain/chat/reading/person';
import { readQuestion } from '../src/domain/chat/reading/question';
import { askChat } from './support/chat';

const REQUEST_FRAMES = [
  'which oils help with X',
  'what eases X',
  'best massage for X',
  'where do I press for X',
  'something for X',
];
const OTHER_FRAMES = [
  'my 4 year old has X',
  'I’m 60 years old with X',
  'what is good for X',
  'how many drops to relieve X',
  'what can I rub on for X',
  'a warm compress for X',
  'a cooling oil for X',
  'is there a gentle oil for X',
  'pressure points for X',
  'does massage help X',
  'what works for X',
  'what can I inhale for X',
];
/** Without more detail, these aliases mean a commoner condition than the one that lists them. */
const COMMONER_CONDITION_IDS = {
  'blocked nose': 'common-cold',
  'stuffy nose': 'common-cold',
  'nasal congestion': 'common-cold',
  'bunged up': 'constipation',
  'chronic bronchitis': 'cough',
  'sick headache': 'headache',
  nerves: 'stress',
};

const readIds = (text) =>
  readSymptoms(text)
    .filter(({ isPresent }) => isPresent)
    .map(({ symptomId }) => symptomId);
const readCondition = (text) => readQuestion(text, readPerson([text])).getComplaint()?.condition;
const complaints = conditions
  .getAll()
  .flatMap(({ id, name, aliases }) => [name, ...aliases].map((text) => ({ id, text })))
  .filter(({ text }) => /[a-z]/i.test(text));

describe('a plain request', () => {
  test.each([...REQUEST_FRAMES, ...OTHER_FRAMES])(
    '"%s" adds no symptom to any complaint',
    (frame) => {
      const additions = complaints.flatMap(({ text }) => {
        const ownIds = readIds(`I have ${text}`);
        return readIds(frame.replace('X', text))
          .filter((id) => !ownIds.includes(id))
          .map((id) => `${text}: ${id}`);
      });
      expect(additions).toEqual([]);
    },
  );

  test('a gestation reads the same as pregnancy alone', () => {
    for (const { text } of complaints)
      expect(readIds(`20 weeks pregnant with ${text}`)).toEqual(readIds(`pregnant with ${text}`));
  });

  test.each(REQUEST_FRAMES)('"%s" selects the condition that it names', (frame) => {
    const mismatches = complaints.filter(({ id, text }) => {
      const subject = isPediatric(conditions.getById(id)) ? 'My son is 4. ' : '';
      const selectedId = readCondition(subject + frame.replace('X', text)).id;
      return selectedId !== id && selectedId !== COMMONER_CONDITION_IDS[text];
    });
    expect(mismatches).toEqual([]);
  });

  test.each(['phlegm', 'period pain'])('no oil name adds a symptom to %s', (complaint) => {
    const names = oils.getAll().flatMap(({ name, aliases }) => [name, ...aliases]);
    const expected = readIds(complaint).join();
    expect(names.filter((name) => readIds(`${name} for ${complaint}`).join() !== expected)).toEqual(
      [],
    );
  });

  test.each([
    ['which oil helps a headache that is better with rest', 'better-rest'],
    ['what can I use for back pain relieved by warmth', 'better-warmth'],
    ['oils for a stomach ache that rubbing helps', 'better-pressure'],
    ['my back aches and heat helps, what do you suggest?', 'better-warmth'],
    ['my 3 year old has had a cough for months', 'lingering-cough'],
  ])('"%s" keeps the stated sign %s', (text, symptomId) => {
    expect(readIds(text)).toContain(symptomId);
  });

  test('an adult’s sweating selects no children’s condition', () => {
    expect(isPediatric(readCondition('I am always sweaty'))).toBe(false);
  });
});

describe('a lasting trait', () => {
  test.each([
    ['I always get colds', 'frequent-colds'],
    ['I have a cold and I’m always sneezing', 'common-cold'],
  ])('"%s" selects %s', (text, conditionId) => {
    expect(readCondition(text).id).toBe(conditionId);
  });

  test('always being cold and tired is yang deficiency', () => {
    expect(askChat('im always cold and tired, what would tcm say').patternId).toBe(
      'fatigue-kidney-yang',
    );
  });

  test.each([
    'I’m always cold',
    'I am always shivering',
    'I always have a runny nose',
    'I have had a runny nose for years',
    'I always have a cold',
  ])('"%s" does not select the common cold', (text) => {
    expect(readCondition(text)?.id).not.toBe('common-cold');
  });
});

describe('an oil that no source warns of', () => {
  test.each([
    'is frankincense safe with warfarin',
    'can I use lavender while breastfeeding',
    'is ginger safe with epilepsy',
    'is vetiver safe with asthma',
    'is frankincense safe around my cat',
  ])('"%s" reports the absence of a warning', (prompt) => {
    const { text } = askChat(prompt);
    expect(text).toContain('no warning on record');
    expect(text).not.toContain('can be used');
  });
});

test.each([
  ['how do I use essential oils', 'in the air, or diluted on the skin'],
  ['how often can I use oils', 'take breaks'],
  ['what oil gives energy', 'For tiredness'],
])('the beginner’s question "%s" is answered', (prompt, expected) => {
  expect(askChat(prompt).text).toContain(expected);
});
