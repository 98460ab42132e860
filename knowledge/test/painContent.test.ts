import { bodyRegions } from '../src/atlas/bodyRegions';
import { isPediatric, patterns } from '../src/library/conditions';
import { painRuleGroups, warningSigns } from '../src/pain/content';
import { getWarningSigns } from '../src/pain/evaluatePain';
import { warningSignSchema } from '../src/schemas/pain';

/** The symptom ids that justify listing each pain type or trigger in a rule. */
const SUPPORTING_SYMPTOM_IDS = {
  aching: ['pain-dull', 'pain-sore', 'pain-heavy', 'pain-tight', 'pain-empty'],
  sharp: ['pain-severe', 'pain-shooting', 'pain-cramping', 'pain-stabbing'],
  burning: ['pain-burning'],
  distending: ['pain-distending', 'pain-throbbing', 'swollen-joints'],
  stabbing: ['pain-stabbing'],
  cold: ['pain-cold', 'better-warmth'],
  'cold-weather': ['worse-cold', 'after-chill', 'better-warmth'],
  'damp-weather': ['worse-damp', 'after-damp'],
  'hot-weather': ['worse-heat'],
  stress: ['worse-stress'],
  tiredness: ['worse-exertion'],
  movement: ['worse-movement', 'worse-turning-head', 'worse-stairs'],
  inactivity: ['worse-rest', 'sedentary', 'after-awkward-sleep'],
  overuse: ['after-overuse'],
  injury: ['after-injury', 'sprain'],
  night: ['worse-night'],
  'rich-food': ['worse-greasy-food', 'worse-spicy-food', 'after-overeating'],
  'cold-food': ['worse-cold-food'],
  period: ['period-pain', 'worse-before-period', 'worse-during-period', 'worse-after-period'],
};

const rules = painRuleGroups.getAll().flatMap((group) => group.rules);

function isSupported(value, { keySymptoms, otherSymptoms, condition }) {
  return [...keySymptoms, ...otherSymptoms, ...condition.complaintSymptoms].some((id) =>
    SUPPORTING_SYMPTOM_IDS[value].includes(id),
  );
}

test.each([
  [
    'lists only triggers that its pattern has',
    (rule, pattern) => rule.triggers.every((trigger) => isSupported(trigger, pattern)),
  ],
  [
    'lists only pain types that its pattern has, unless a trigger selects it',
    (rule, pattern) =>
      rule.requiredTriggers || rule.types.every((type) => isSupported(type, pattern)),
  ],
  [
    'lists its required triggers among its triggers',
    ({ requiredTriggers = [], triggers }) => requiredTriggers.every((id) => triggers.includes(id)),
  ],
  [
    'requires the period trigger for a sex-specific condition',
    (rule, { condition }) => !condition.sex || rule.requiredTriggers?.join() === 'period',
  ],
  [
    'excludes pediatric and pregnancy conditions',
    (_rule, { condition }) =>
      !isPediatric(condition) && !condition.assumedCautions.includes('pregnancy'),
  ],
])('every rule %s', (_description, isValid) => {
  const violations = rules.filter((rule) => !isValid(rule, patterns.getById(rule.patternId)));
  expect(violations.map(({ patternId }) => patternId)).toEqual([]);
});

test.each(bodyRegions.getAll())('$id has three to six warning signs', ({ id }) => {
  expect([3, 4, 5, 6]).toContain(getWarningSigns(id).length);
});

test('warning signs are ordered by urgency', () => {
  const { options } = warningSignSchema.shape.urgency;
  const ranks = warningSigns.getAll().map(({ urgency }) => options.indexOf(urgency));
  expect(ranks).toEqual([...ranks].sort());
});

test('the advice of every warning sign says how soon to act', () => {
  const expectedWords = {
    emergency: /\bnow\b/,
    'same-day': /\btoday\b/,
    'within-days': /\bdays\b/,
  };
  expect(
    warningSigns.getAll().filter(({ urgency, advice }) => !expectedWords[urgency].test(advice)),
  ).toEqual([]);
});
