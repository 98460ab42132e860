import fc from 'fast-check';
import { interpretScores } from '../src/assessment/interpretScores';
import { getAssessmentQuestions } from '../src/assessment/questions';
import { scoreAssessment } from '../src/assessment/scoreAssessment';
import { assessmentItems, constitutions } from '../src/library/constitutions';
import { PROTOCOL_RULES } from './protocolRules';

const RUN_OPTIONS = { seed: 46939, numRuns: 300 };
const THERMAL_BY_ID = { yangxu: 'cold', yinxu: 'heat', shire: 'heat' };

const buildAnswers = (defaultValue, overrides = {}) =>
  getAssessmentQuestions().map(({ id }) => ({ itemId: id, value: overrides[id] ?? defaultValue }));
const buildScores = (overrides) =>
  constitutions.getAll().map(({ id }) => ({ constitutionId: id, score: overrides[id] ?? 0 }));
const getScore = (answers, id) =>
  scoreAssessment(answers).scores.find(({ constitutionId }) => constitutionId === id)?.score;
const getScaleItems = (id) =>
  assessmentItems.getAll().filter(({ constitutionId }) => constitutionId === id);

describe('content', () => {
  test('asks 26 questions', () => {
    expect(getAssessmentQuestions()).toHaveLength(26);
  });

  test('has the scales of the standard, in its order', () => {
    const formatItem = ({ id, reverse }) => (reverse ? `-${id}` : id);
    expect(
      constitutions
        .getAll()
        .map(({ id }) => `${id}: ${getScaleItems(id).map(formatItem).join(' ')}`),
    ).toEqual([
      'pinghe: q01 -q02 -q04 -q05',
      'qixu: q02 q09 q10',
      'yangxu: q05 q16 q17',
      'yinxu: q21 q22 q25',
      'tanshi: q29 q30 q33',
      'shire: q36 q40 q41',
      'xueyu: q45 q46 q48',
      'qiyu: q04 q49 q50',
      'tebing: q55 q58 q59 q61',
    ]);
  });

  test.each(PROTOCOL_RULES)('every protocol %s', (_description, isValid) => {
    const condition = { assumedCautions: [] };
    const violations = constitutions
      .getAll()
      .filter(({ id, protocol }) => !isValid({ protocol, condition, thermal: THERMAL_BY_ID[id] }));
    expect(violations.map(({ id }) => id)).toEqual([]);
  });
});

describe('scoreAssessment', () => {
  test('answering 3 throughout scores 50 on all nine scales', () => {
    const { scores } = scoreAssessment(buildAnswers(3));
    expect(scores.map(({ score }) => score)).toEqual(Array(9).fill(50));
  });

  test('a shared question counts forwards on one scale and reversed on the balanced scale', () => {
    const answers = buildAnswers(1, { q01: 5, q02: 4 });
    expect([getScore(answers, 'qixu'), getScore(answers, 'pinghe')]).toEqual([25, 81.25]);
  });

  test.each([
    ['a present type over a higher balanced score', { q01: 5, q09: 4, q10: 3 }, 'qixu'],
    ['the balanced type when nothing reaches 40', { q09: 5 }, 'pinghe'],
    ['the earlier type in a tie', { q21: 5, q22: 5, q45: 5, q46: 5 }, 'yinxu'],
    ['the highest of two present types', { q21: 5, q22: 4, q45: 5, q46: 5 }, 'xueyu'],
  ])('chooses %s', (_description, overrides, expectedId) => {
    expect(scoreAssessment(buildAnswers(1, overrides)).primaryId).toBe(expectedId);
  });

  test('rejects incomplete answers', () => {
    expect(() => scoreAssessment(buildAnswers(3).slice(1))).toThrow(
      'Missing answer for itemId "q01"',
    );
  });

  test.each([0, 6, 2.5, NaN])('rejects the value %d', (value) => {
    expect(() => scoreAssessment(buildAnswers(3, { q09: value }))).toThrow('from 1 to 5');
  });

  test.each([
    ['q99', 'Unknown itemId'],
    ['q01', 'Conflicting answers'],
  ])('rejects an extra answer to %s', (itemId, expectedMessage) => {
    expect(() => scoreAssessment([...buildAnswers(3), { itemId, value: 1 }])).toThrow(
      expectedMessage,
    );
  });
});

describe('interpretScores', () => {
  test('the reading of a biased type agrees with its rounded score', () => {
    fc.assert(
      fc.property(fc.integer({ min: 280, max: 420 }), (tenths) => {
        const shownScore = Math.round(tenths / 10);
        const { qixu } = interpretScores(buildScores({ qixu: tenths / 10 })).readings;
        expect(qixu === 'Present').toBe(shownScore >= 40);
        expect(qixu === 'Not present').toBe(shownScore < 30);
      }),
      RUN_OPTIONS,
    );
  });

  test('rounding moves no attainable score across a threshold', () => {
    const attainableScores = constitutions.getAll().flatMap(({ id }) => {
      const stepCount = getScaleItems(id).length * 4;
      return Array.from({ length: stepCount + 1 }, (_, step) => (step / stepCount) * 100);
    });
    const crossesThreshold = (score) =>
      [30, 40, 60].some((threshold) => score < threshold && Math.round(score) >= threshold);
    expect(attainableScores.filter(crossesThreshold)).toEqual([]);
  });

  test.each([
    [{ pinghe: 60, qixu: 29 }, 'Present'],
    [{ pinghe: 75, tanshi: 32 }, 'Mostly present'],
    [{ pinghe: 75, qixu: 56 }, 'Ruled out'],
    [{ pinghe: 59 }, 'Not present'],
  ])('reads the balanced scale of %j as "%s"', (overrides, expectedReading) => {
    expect(interpretScores(buildScores(overrides)).readings.pinghe).toBe(expectedReading);
  });

  test.each([
    [{ pinghe: 80 }, 'a balanced constitution'],
    [{ pinghe: 75, tanshi: 32 }, 'a tendency towards phlegm-dampness'],
    [{ pinghe: 56 }, 'No type stood out'],
    [{ pinghe: 75, qixu: 56 }, 'The balanced type has its own rule'],
    [
      { qixu: 42, qiyu: 75 },
      'mixed type. Qi stagnation scored highest. Your answers also show qi deficiency.',
    ],
    [{ yinxu: 50, tebing: 50 }, 'Yin deficiency and inherited sensitivity are tied at 50'],
  ])('the summary of %j says "%s"', (overrides, expectedText) => {
    expect(interpretScores(buildScores(overrides)).summary).toContain(expectedText);
  });

  test('reports a tie of all nine types', () => {
    const { scores } = scoreAssessment(buildAnswers(3));
    expect(interpretScores(scores).summary).toContain('All nine types are tied at 50');
  });

  test('keeps the balanced title when no type reaches its threshold', () => {
    expect(interpretScores(buildScores({ pinghe: 50 })).title).toBe('Balanced (neutral) type');
  });
});
