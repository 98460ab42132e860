import { aiReplySchema } from '@fragrant-path/knowledge/api/contract';
import { CHOICE_SEPARATOR, NONE_CHOICE, UNSURE_CHOICE } from '@fragrant-path/knowledge/api/limits';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { symptomGroups, symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { findRedFlags } from '@fragrant-path/knowledge/redFlags/findRedFlags';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import fc from 'fast-check';
import { advanceInterview } from '../src/domain/pattern/advanceInterview';
import { UNOFFERED_IDS } from '../src/domain/pattern/chips';
import { TOPICS } from '../src/domain/pattern/topics';
import { playInterview } from './support/playInterview';

const LIVER_FIRE_INSOMNIA =
  'I can’t sleep. I’m irritable, with red eyes, dark urine, constipation and a red tongue.';

const answerUnsure = () => UNSURE_CHOICE;
const answerFirstQuestion = (answer) => (_, index) => (index === 0 ? answer : UNSURE_CHOICE);
const getLabel = (symptomId) => symptoms.getById(symptomId).label;

describe('the result', () => {
  test('names the pattern, its system and the signs for it', () => {
    expect(playInterview(LIVER_FIRE_INSOMNIA, answerUnsure).result).toMatchObject({
      patternId: 'insomnia-liver-fire',
      confidence: 'high',
      systemId: 'sleep-mood',
      supportingSymptomIds: ['irritable', 'red-eyes', 'dark-urine', 'constipation', 'red-tongue'],
      runnerUpPatternId: expect.any(String),
      sourceType: 'kb',
    });
  });

  test('lists a denied key symptom as absent', () => {
    const { result } = playInterview(`${LIVER_FIRE_INSOMNIA} No bitter taste.`, answerUnsure);
    expect(result.absentSymptomIds).toEqual(['bitter-taste']);
  });

  test('lists a contradicting symptom as conflicting', () => {
    const { result } = playInterview(`${LIVER_FIRE_INSOMNIA} I’m never thirsty.`, answerUnsure);
    expect(result.conflictingSymptomIds).toEqual(['no-thirst']);
  });

  test('has only the body system when the complaint is all that is known', () => {
    const { result } = playInterview('I have a headache', answerUnsure);
    expect([result.patternId, result.systemId]).toEqual([undefined, 'neurological']);
  });

  test('has neither pattern nor system when no complaint is given', () => {
    const { result } = playInterview('hello', () => NONE_CHOICE);
    expect([result.patternId, result.systemId]).toEqual([undefined, undefined]);
  });
});

describe('an answer', () => {
  test.each(['Headache', 'my head hurts'])('"%s" supplies a missing complaint', (answer) => {
    expect(playInterview('hello', answerFirstQuestion(answer)).result.systemId).toBe(
      'neurological',
    );
  });

  test('can mix a chip with typed text', () => {
    const { result } = playInterview(
      'hello',
      answerFirstQuestion('Headache; it is stabbing, always in the same spot'),
    );
    expect(result.patternId).toBe('headache-blood-stasis');
  });

  test('corrects an earlier statement', () => {
    const { result } = playInterview(
      LIVER_FIRE_INSOMNIA,
      answerFirstQuestion('Actually my eyes aren’t red'),
    );
    expect(result.absentSymptomIds).toEqual(['red-eyes']);
  });

  test('of "no" equals the None chip', () => {
    expect(playInterview(LIVER_FIRE_INSOMNIA, () => 'No.')).toEqual(
      playInterview(LIVER_FIRE_INSOMNIA, () => NONE_CHOICE),
    );
  });
});

test('a parent is asked about the child', () => {
  const [question] = playInterview('My 5-year-old has a cough', answerUnsure).questions;
  expect(question.text).toContain('your child');
});

test('a model’s finding supplies a complaint that the reader missed', () => {
  const startInterview = (prompt, findings = []) =>
    advanceInterview({ tool: 'pattern', prompt, messages: [] }, findings);
  const findings = ['headache', 'unknown-id'].map((symptomId) => ({ symptomId, isPresent: true }));
  expect(startInterview('mal de tête', findings)).toEqual(startInterview('headache'));
});

test('no chip raises a red flag by itself', () => {
  const offered = symptoms.getAll().filter(({ id }) => !UNOFFERED_IDS.has(id));
  expect(offered.filter(({ label }) => findRedFlags(label).length > 0).map(({ id }) => id)).toEqual(
    [],
  );
});

test('topics name only known symptom groups', () => {
  expect(
    TOPICS.flatMap(({ groupIds }) => groupIds).filter((id) => !symptomGroups.findById(id)),
  ).toEqual([]);
});

describe('any interview', () => {
  const phraseArbitrary = fc.constantFrom(...symptoms.getAll().map(({ phrases }) => phrases[0]));
  const textArbitrary = fc
    .array(
      fc.oneof(
        { arbitrary: phraseArbitrary, weight: 5 },
        phraseArbitrary.map((phrase) => `no ${phrase}`),
        fc.string(),
      ),
      { minLength: 1 },
    )
    .map((parts) => parts.join(', '));
  const answerArbitrary = fc.oneof(
    fc.constantFrom(NONE_CHOICE, UNSURE_CHOICE),
    textArbitrary,
    fc.array(fc.nat(9)),
  );

  function checkInterviews(checkInterview) {
    const property = fc.property(
      textArbitrary,
      fc.array(answerArbitrary, { minLength: 7, maxLength: 7 }),
      (opening, answers) => {
        const getAnswer = (chips, index) => {
          const answer = answers[index];
          return typeof answer === 'string'
            ? answer
            : chips.filter((_, chipIndex) => answer.includes(chipIndex)).join(CHOICE_SEPARATOR);
        };
        checkInterview({ opening, ...playInterview(opening, getAnswer) });
      },
    );
    fc.assert(property, { seed: 8, numRuns: 30 });
  }

  test('has two to six questions', () => {
    checkInterviews(({ questions }) => expect([2, 3, 4, 5, 6]).toContain(questions.length));
  });

  test('ends each question with the None and Not sure chips', () => {
    checkInterviews(({ questions }) =>
      questions.forEach(({ choices }) =>
        expect(choices.slice(-2)).toEqual([NONE_CHOICE, UNSURE_CHOICE]),
      ),
    );
  });

  test('never repeats a chip', () => {
    checkInterviews(({ chips }) => expect(new Set(chips).size).toBe(chips.length));
  });

  test('never offers what the opening stated or denied', () => {
    checkInterviews(({ opening, chips }) =>
      expect(
        readSymptoms(opening).filter(({ symptomId }) => chips.includes(getLabel(symptomId))),
      ).toEqual([]),
    );
  });

  test('gives replies that match the contract', () => {
    checkInterviews(({ questions, result }) =>
      [...questions, result].forEach((reply) => expect(aiReplySchema.parse(reply)).toEqual(reply)),
    );
  });

  test('concludes with known ids only', () => {
    checkInterviews(({ result }) => {
      const patternIds = [result.patternId, result.runnerUpPatternId];
      const symptomIds = [
        result.supportingSymptomIds,
        result.conflictingSymptomIds,
        result.absentSymptomIds,
      ].flat();
      expect(patternIds.filter((id) => id && !patterns.findById(id))).toEqual([]);
      expect(symptomIds.filter((id) => id && !symptoms.findById(id))).toEqual([]);
    });
  });
});
