import fc from 'fast-check';
import { sumBy } from '../src/arrays';
import { deriveBlend } from '../src/library/deriveBlend';
import { getWarmth } from '../src/library/nature';
import { blends, oils, singleOils } from '../src/library/oils';
import { findDuplicates } from './contentFiles';

const PROPERTY_OPTIONS = { seed: 20, numRuns: 500 };
const FLOAT_TOLERANCE = 1e-9;
const COVERED_AREAS = ['chest', 'abdomen', 'upper-back', 'lower-back'];

const getOils = (blend) => blend.blendOf.map(singleOils.getById);

describe('blend content', () => {
  test.each([
    ['uses no hazardous oil', (blend) => !blend.hazardous],
    ['lists each oil once', (blend) => findDuplicates(blend.blendOf).length === 0],
    ['stays within its dermal limit', (blend) => blend.usage.dilutionPct <= blend.maxDermalPct],
    [
      'has one chief, listed first',
      ({ ingredients }) =>
        ingredients.every(({ role }, index) => (role === 'chief') === (index === 0)),
    ],
    [
      'gives no oil more parts than its chief',
      ({ ingredients }) => ingredients.every(({ parts }) => parts <= ingredients[0].parts),
    ],
    [
      'has a nature that does not oppose its chief',
      (blend) => getWarmth(blend.nature) * getWarmth(getOils(blend)[0].nature) >= 0,
    ],
    [
      'claims only actions that its oils have',
      (blend) => {
        const actionIds = getOils(blend).flatMap((oil) =>
          oil.effects.map(({ actionId }) => actionId),
        );
        return blend.effects.every(({ actionId }) => actionIds.includes(actionId));
      },
    ],
    [
      'is free only if its oils are',
      (blend) => !blend.free || getOils(blend).every((oil) => oil.free),
    ],
    [
      'stays on covered skin if phototoxic',
      ({ phototoxic, usage }) =>
        !phototoxic || usage.areas.every((area) => COVERED_AREAS.includes(area)),
    ],
    [
      'names no amount of oil in its steps',
      ({ usage }) => !/\b(drops?|ml|teaspoons?)\b|%/.test(usage.steps.join(' ')),
    ],
  ])('every blend %s', (_, isValid) => {
    const invalidBlends = blends.getAll().filter((blend) => !isValid(blend));
    expect(invalidBlends.map(({ id }) => id)).toEqual([]);
  });

  test('no blend has the id of a single oil', () => {
    expect(findDuplicates(oils.getAll().map(({ id }) => id))).toEqual([]);
  });

  test.each([
    [20, 'exist', () => true],
    [2, 'are free', ({ free }) => free],
    [
      3,
      'suit pregnancy as written',
      ({ avoid, usage }) =>
        !avoid.includes('pregnancy') &&
        usage.dilutionPct <= 1 &&
        !usage.areas.some((area) => ['abdomen', 'lower-back'].includes(area)),
    ],
    [
      3,
      'suit a two-year-old as written',
      ({ minAgeYears, usage }) =>
        minAgeYears <= 2 &&
        usage.dilutionPct <= 1 &&
        usage.method !== 'inhalation' &&
        !usage.areas.includes('face'),
    ],
  ])('at least %d blends %s', (minCount, _, predicate) => {
    expect(blends.getAll().filter(predicate).length).toBeGreaterThanOrEqual(minCount);
  });
});

describe('deriveBlend', () => {
  /** Each ingredient is a set of single oil fields plus its `parts`. */
  function deriveTestBlend(ingredients) {
    const authoredBlend = {
      ingredients: ingredients.map(({ parts }, index) => ({ oilId: String(index), parts })),
    };
    return deriveBlend(authoredBlend, (oilId) => ({
      ...singleOils.getById('lavender'),
      ...ingredients[Number(oilId)],
    }));
  }

  const ingredientArbitrary = fc.record({
    parts: fc.integer({ min: 1, max: 10 }),
    maxDermalPct: fc.constantFrom(0.07, 0.4, 0.7, 1, 1.25, 2, 5, 20),
    phototoxic: fc.boolean(),
    minAgeYears: fc.constantFrom(2, 10, 15, 18),
    avoid: fc.subarray(['pregnancy', 'epilepsy', 'asthma', 'pets']),
    hazardous: fc.boolean(),
  });

  /** Calls `assertion` with random blends, and each ingredient's `skinPct` at the blend's limit. */
  function assertForRandomBlends(assertion) {
    const property = fc.property(
      fc.array(ingredientArbitrary, { minLength: 3, maxLength: 5 }),
      (ingredients) => {
        const blend = deriveTestBlend(ingredients);
        const pctPerPart = blend.maxDermalPct / sumBy(ingredients, ({ parts }) => parts);
        assertion(
          blend,
          ingredients.map((oil) => ({ ...oil, skinPct: oil.parts * pctPerPart })),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('divides the strictest limit by that oil’s share', () => {
    const blend = deriveTestBlend([
      { parts: 3, maxDermalPct: 5 },
      { parts: 1, maxDermalPct: 0.5 },
    ]);
    expect(blend.maxDermalPct).toBe(2);
  });

  test('gives two phototoxic oils one shared limit', () => {
    const phototoxicOil = { parts: 1, maxDermalPct: 2, phototoxic: true };
    expect(deriveTestBlend([phototoxicOil, phototoxicOil]).maxDermalPct).toBe(2);
  });

  test('keeps every oil within its own limit', () => {
    assertForRandomBlends((_, ingredients) => {
      for (const { skinPct, maxDermalPct } of ingredients) {
        expect(skinPct).toBeLessThanOrEqual(maxDermalPct + FLOAT_TOLERANCE);
      }
    });
  });

  test('keeps the summed phototoxic exposure within one limit', () => {
    assertForRandomBlends((_, ingredients) => {
      const exposure = sumBy(ingredients, (oil) =>
        oil.phototoxic ? oil.skinPct / oil.maxDermalPct : 0,
      );
      expect(exposure).toBeLessThanOrEqual(1 + FLOAT_TOLERANCE);
    });
  });

  test('takes the highest minimum age', () => {
    assertForRandomBlends((blend, ingredients) => {
      expect(blend.minAgeYears).toBe(Math.max(...ingredients.map((oil) => oil.minAgeYears)));
    });
  });

  test('inherits every caution', () => {
    assertForRandomBlends((blend, ingredients) => {
      expect(new Set(blend.avoid)).toEqual(new Set(ingredients.flatMap((oil) => oil.avoid)));
    });
  });

  test.each(['phototoxic', 'hazardous'])('is %s if any oil is', (flag) => {
    assertForRandomBlends((blend, ingredients) => {
      expect(blend[flag]).toBe(ingredients.some((oil) => oil[flag]));
    });
  });
});
