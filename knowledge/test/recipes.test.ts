import { singleOils } from '../src/library/oils';
import { HEALTHY_ADULT } from '../src/people/resolveProfile';
import { buildPlan } from '../src/recipes/buildPlan';
import { getMaxDilutionPct } from '../src/recipes/limits';
import { makeRecipe } from '../src/recipes/makeRecipe';
import { findExclusionReason } from '../src/recipes/screening';
import { canMakeFromShelf, findShelfSubstitute } from '../src/recipes/shelf';

const PREGNANT = { ageYears: 30, cautions: ['pregnancy'] };

function createProtocol(overrides) {
  return {
    oilIds: ['ginger', 'frankincense'],
    oilReasons: {},
    acupointIds: ['PC6', 'LI4'],
    dilutionPct: 2.5,
    method: 'massage',
    areas: ['arms'],
    steps: ['Authored step.'],
    frequency: 'Daily',
    duration: 'A week',
    ...overrides,
  };
}

describe('getMaxDilutionPct', () => {
  test.each([
    [0, 0],
    [1.9, 0],
    [2, 1],
    [5.9, 1],
    [6, 1.5],
    [14.9, 1.5],
    [15, 5],
    [90, 5],
    [NaN, 0],
  ])('age %d allows %d%%', (ageYears, expectedPct) => {
    expect(getMaxDilutionPct({ ageYears, cautions: [] })).toBe(expectedPct);
  });

  test('pregnancy allows 1%', () => {
    expect(getMaxDilutionPct(PREGNANT)).toBe(1);
  });
});

describe('makeRecipe', () => {
  test('splits 2.5% of 30 ml three to two', () => {
    expect(makeRecipe(createProtocol(), HEALTHY_ADULT, 30).drops).toEqual([
      { oilId: 'ginger', count: 9 },
      { oilId: 'frankincense', count: 6 },
    ]);
  });

  test('enlarges the bottle if one drop of the lead oil exceeds its limit', () => {
    expect(
      makeRecipe(createProtocol({ oilIds: ['bergamot', 'lavender'] }), HEALTHY_ADULT, 10).carrierMl,
    ).toBe(30);
  });

  test('leaves out a later oil whose single drop exceeds its limit', () => {
    const { leftOut } = makeRecipe(
      createProtocol({ oilIds: ['lavender', 'bergamot'] }),
      HEALTHY_ADULT,
      10,
    );
    expect(leftOut).toMatchObject([
      { id: 'bergamot', reason: 'One drop in 10 ml is already over its 0.4% skin limit.' },
    ]);
  });

  test('makes phototoxic oils share one limit', () => {
    const { drops } = makeRecipe(
      createProtocol({ oilIds: ['lime', 'bergamot'] }),
      HEALTHY_ADULT,
      30,
    );
    expect(drops).toEqual([
      { oilId: 'lime', count: 2 },
      { oilId: 'bergamot', count: 1 },
    ]);
  });

  test('leaves out a point that is forbidden in pregnancy', () => {
    expect(makeRecipe(createProtocol(), PREGNANT, 30).acupointIds).toEqual(['PC6']);
  });

  test('gives an infant no oils and no points', () => {
    expect(makeRecipe(createProtocol(), { ageYears: 1, cautions: [] }, 30)).toMatchObject({
      drops: [],
      acupointIds: [],
    });
  });

  test('does not turn a cooling protocol into a warming recipe when its cooling oils are screened out', () => {
    const protocol = createProtocol({ oilIds: ['peppermint', 'geranium', 'sandalwood'] });
    expect(makeRecipe(protocol, PREGNANT, 30).drops).toEqual([]);
  });
});

describe('buildPlan', () => {
  test('replaces an unsuitable oil with one of like nature and action', () => {
    const plan = buildPlan(createProtocol({ oilIds: ['rosemary', 'frankincense'] }), PREGNANT, 30);
    expect(plan.oils[0]).toMatchObject({ oilId: 'ginger', originalOilId: 'rosemary' });
  });

  test('gives the reason for a replaced oil', () => {
    const plan = buildPlan(createProtocol({ oilIds: ['rosemary', 'frankincense'] }), PREGNANT, 30);
    expect(plan.leftOut[0]).toMatchObject({
      id: 'rosemary',
      reason: 'Not for anyone who is pregnant.',
    });
  });

  test('ignores a requested substitute that does not suit the person', () => {
    const plan = buildPlan(createProtocol(), PREGNANT, 30, { ginger: 'marjoram-sweet' });
    expect(plan.oils[0].oilId).toBe('ginger');
  });

  test('replaces inhalation with massage for asthma', () => {
    const plan = buildPlan(
      createProtocol({ method: 'inhalation' }),
      { ageYears: 30, cautions: ['asthma'] },
      30,
    );
    expect(plan).toMatchObject({
      method: 'massage',
      steps: expect.not.arrayContaining(['Authored step.']),
    });
  });

  test('keeps the blend off the abdomen in pregnancy', () => {
    expect(buildPlan(createProtocol({ areas: ['abdomen'] }), PREGNANT, 30).steps).toEqual([
      expect.stringContaining('over the upper back'),
      'Keep it off the abdomen.',
    ]);
  });

  test('keeps the cautions of a protocol whose steps are replaced', () => {
    const protocol = createProtocol({ areas: ['abdomen'], cautions: ['Authored caution.'] });
    expect(buildPlan(protocol, PREGNANT, 30).cautions).toContain('Authored caution.');
  });

  test('replaces firm massage for a person on blood thinners', () => {
    const plan = buildPlan(
      createProtocol({ steps: ['Knead with the knuckles.'] }),
      { ageYears: 70, cautions: ['anticoagulants'] },
      30,
    );
    expect(plan.steps).toEqual([expect.stringContaining('with no pressure')]);
  });

  test('replaces the frequency together with the method', () => {
    const protocol = createProtocol({ method: 'inhalation', frequency: 'Sniff every hour' });
    expect(buildPlan(protocol, { ageYears: 3, cautions: [] }, 30).frequency).toBe('Once a day');
  });

  test('halves the bath amount for a child', () => {
    const plan = buildPlan(createProtocol({ method: 'bath' }), { ageYears: 8, cautions: [] }, 30);
    expect(plan.steps[0]).toContain('1 teaspoon of the blend');
  });

  test('lists children and pregnancy as unsuitable when only the dilution is too strong for them', () => {
    const protocol = createProtocol({
      oilIds: ['frankincense', 'patchouli'],
      acupointIds: ['PC6'],
    });
    expect(buildPlan(protocol, HEALTHY_ADULT, 30).unsuitableFor).toEqual([
      'children under 15',
      'anyone who is pregnant',
    ]);
  });
});

describe('the shelf', () => {
  test('offers an owned oil of like nature and action', () => {
    const plan = buildPlan(createProtocol(), HEALTHY_ADULT, 30);
    expect(findShelfSubstitute(plan, 'ginger', ['lavender', 'marjoram-sweet'])?.id).toBe(
      'marjoram-sweet',
    );
  });

  test('offers no owned oil that does not suit the person', () => {
    const plan = buildPlan(createProtocol(), PREGNANT, 30);
    expect(findShelfSubstitute(plan, 'ginger', ['marjoram-sweet'])).toBeUndefined();
  });

  test.each([
    [['ginger', 'frankincense'], [], true],
    [['ginger'], [], false],
    [['ginger', 'frankincense'], ['anticoagulants'], false],
  ])('with oils %j and cautions %j, canMakeFromShelf is %s', (ownedOilIds, cautions, expected) => {
    expect(canMakeFromShelf(createProtocol(), { ageYears: 40, cautions }, ownedOilIds)).toBe(
      expected,
    );
  });
});

test('a hazardous oil suits nobody', () => {
  expect(findExclusionReason(singleOils.getById('wintergreen'), HEALTHY_ADULT)).toBe(
    'Too hazardous for home use.',
  );
});
