import fc from 'fast-check';
import { bodyRegions } from '../src/atlas/bodyRegions';
import { patterns } from '../src/library/conditions';
import { describePainSelection, getPainTitle } from '../src/pain/describeSelection';
import { evaluatePain, findUrgentAdvice, getWarningSigns } from '../src/pain/evaluatePain';
import { PAIN_DURATIONS, PAIN_TRIGGERS, PAIN_TYPES } from '../src/pain/options';
import { findDuplicates } from './contentFiles';

const RUN_OPTIONS = { seed: 20270108, numRuns: 2000 };

const getValues = (options) => options.map(({ value }) => value);
const buildSelection = (regionId, type, duration, triggers) => ({
  regionId,
  type,
  duration,
  triggers,
  warningSignIds: [],
});
const getPatternIds = (result) =>
  result.kind === 'match' ? [result.patternId, ...result.alternativePatternIds] : [];

const baseSelections = bodyRegions
  .getAll()
  .flatMap(({ id }) =>
    getValues(PAIN_TYPES).flatMap((type) =>
      getValues(PAIN_DURATIONS).map((duration) => buildSelection(id, type, duration, [])),
    ),
  );
const singleTriggerSelections = baseSelections.flatMap((selection) =>
  getValues(PAIN_TRIGGERS).map((trigger) => ({ ...selection, triggers: [trigger] })),
);
const selectionArbitrary = fc
  .tuple(fc.constantFrom(...baseSelections), fc.subarray(getValues(PAIN_TRIGGERS)))
  .map(([selection, triggers]) => ({ ...selection, triggers }));

describe.each([
  ['chest pain is urgent', ({ regionId }, { kind }) => regionId !== 'chest' || kind === 'urgent'],
  ['every pattern exists', (_selection, result) => getPatternIds(result).every(patterns.findById)],
  [
    'no pattern is listed twice',
    (_selection, result) => findDuplicates(getPatternIds(result)).length === 0,
  ],
  [
    'a sex-specific pattern needs the period trigger',
    ({ triggers }, result) =>
      triggers.includes('period') ||
      getPatternIds(result).every((id) => !patterns.getById(id).condition.sex),
  ],
  [
    'the reasons name only selected triggers',
    ({ triggers }, { reasons = [] }) =>
      PAIN_TRIGGERS.every(
        ({ value, phrase }) => triggers.includes(value) || !reasons.join().includes(phrase),
      ),
  ],
])('%s', (_description, isValid) => {
  const satisfiesProperty = (selection) => isValid(selection, evaluatePain(selection));

  test('for every region, type and duration with at most one trigger', () => {
    const selections = [...baseSelections, ...singleTriggerSelections];
    expect(selections.filter((selection) => !satisfiesProperty(selection))).toEqual([]);
  });

  test('for random trigger subsets', () => {
    fc.assert(fc.property(selectionArbitrary, satisfiesProperty), RUN_OPTIONS);
  });
});

describe('matching', () => {
  test.each([
    ['lower-back', 'aching', '>1mo', ['cold-weather'], 'low-back-pain-kidney-yang'],
    ['lower-back', 'aching', '>1mo', ['cold-weather', 'damp-weather'], 'low-back-pain-cold-damp'],
    ['lower-back', 'aching', '<1wk', ['injury'], 'low-back-pain-blood-stasis'],
    ['head', 'distending', '>1mo', ['stress'], 'headache-liver-yang'],
    ['neck', 'sharp', '<1wk', [], 'stiff-neck-qi-blood-stasis'],
    ['neck', 'sharp', '>1mo', [], 'neck-pain-qi-blood-stasis'],
    ['upper-abdomen', 'distending', '<1wk', ['rich-food'], 'stomach-pain-food-stagnation'],
    ['lower-abdomen', 'cold', '<1wk', [], 'abdominal-pain-cold'],
    ['lower-abdomen', 'sharp', '<1wk', ['period', 'cold-weather'], 'period-pain-cold-stasis'],
    ['elbow', 'aching', '>1mo', ['overuse'], 'elbow-pain-qi-blood-stasis'],
    ['foot', 'aching', '>1mo', ['injury'], 'sprain-undernourished-sinews'],
  ])('%s, %s, %s, %j gives %s', (regionId, type, duration, triggers, patternId) => {
    expect(evaluatePain(buildSelection(regionId, type, duration, triggers))).toMatchObject({
      patternId,
    });
  });

  test.each(['shoulder', 'elbow', 'hand', 'hip', 'thigh', 'knee', 'lower-leg', 'foot'])(
    'a newly injured %s is offered no massage or heat',
    (regionId) => {
      const patternIds = getValues(PAIN_TYPES).flatMap((type) =>
        getPatternIds(
          evaluatePain(buildSelection(regionId, type, '<1wk', getValues(PAIN_TRIGGERS))),
        ),
      );
      expect(new Set(patternIds)).toEqual(new Set(['sprain-fresh-injury']));
    },
  );

  test('burning feet match no pattern', () => {
    expect(evaluatePain(buildSelection('foot', 'burning', '>1mo', []))).toEqual({ kind: 'none' });
  });

  test('the reasons omit a selected trigger that the pattern lacks', () => {
    const selection = buildSelection('lower-back', 'stabbing', '>1mo', ['night', 'stress']);
    expect(evaluatePain(selection)).toMatchObject({
      reasons: [
        'Stabbing pain in the lower back fits this pattern.',
        'Like yours, it tends to be felt at night.',
        'It is seen in pain that has lasted more than a month.',
      ],
    });
  });

  test.each([
    ['an atypical duration', 'burning', 'The timing fits less well'],
    ['a tie', 'aching', 'just as well'],
  ])('the reasons disclose %s', (_description, type, expectedText) => {
    expect(evaluatePain(buildSelection('lower-back', type, '>1mo', []))).toMatchObject({
      reasons: expect.arrayContaining([expect.stringContaining(expectedText)]),
    });
  });
});

describe('urgent care', () => {
  test('every ticked sign is urgent', () => {
    const selections = baseSelections.flatMap((selection) =>
      getWarningSigns(selection.regionId).map(({ id }) => ({ ...selection, warningSignIds: [id] })),
    );
    expect(selections.filter((selection) => evaluatePain(selection).kind !== 'urgent')).toEqual([]);
  });

  test('the most urgent ticked sign gives the advice', () => {
    expect(findUrgentAdvice('lower-back', ['cancer-symptoms', 'saddle-numbness'])).toContain(
      'emergency department now',
    );
  });

  test('the chest is the only region that is urgent with no sign ticked', () => {
    const urgentRegions = bodyRegions.getAll().filter(({ id }) => findUrgentAdvice(id, []));
    expect(urgentRegions.map(({ id }) => id)).toEqual(['chest']);
  });

  test.each([
    ['head', 'aching', '1–4wk', ['injury']],
    ['neck', 'sharp', '<1wk', ['injury']],
    ['ribs', 'stabbing', '<1wk', ['injury']],
    ['upper-abdomen', 'sharp', '<1wk', []],
    ['lower-abdomen', 'stabbing', '<1wk', []],
  ])('%s, %s, %s, %j is urgent with no sign ticked', (regionId, type, duration, triggers) => {
    expect(evaluatePain(buildSelection(regionId, type, duration, triggers)).kind).toBe('urgent');
  });

  test('a less urgent ticked sign does not delay care for an urgent selection', () => {
    const selection = buildSelection('lower-abdomen', 'stabbing', '<1wk', []);
    expect(evaluatePain({ ...selection, warningSignIds: ['bowel-change'] })).toEqual(
      evaluatePain(selection),
    );
  });
});

describe('descriptions', () => {
  test.each([
    [
      buildSelection('lower-back', 'aching', '>1mo', ['night', 'cold-weather']),
      'I’ve had an aching pain in my lower back for more than a month, and it gets worse in cold weather and at night.',
    ],
    [
      buildSelection('foot', 'burning', '<1wk', ['injury']),
      'I’ve had a burning pain in my ankle or foot for less than a week, following an injury.',
    ],
  ])('describes %j in the first person', (selection, expectedText) => {
    expect(describePainSelection(selection)).toBe(expectedText);
  });

  test('the title names the region and the type', () => {
    expect(getPainTitle({ regionId: 'lower-back', type: 'aching' })).toBe('Lower back, aching');
  });
});
