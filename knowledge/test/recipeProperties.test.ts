import fc from 'fast-check';
import { sumBy } from '../src/arrays';
import { acupoints } from '../src/library/acupoints';
import { patterns } from '../src/library/conditions';
import { getWarmth } from '../src/library/nature';
import { oils, singleOils } from '../src/library/oils';
import { buildPlan } from '../src/recipes/buildPlan';
import { getIngredients } from '../src/recipes/ingredients';
import { findSubstitutes } from '../src/recipes/substitutes';
import { CAUTIONS } from '../src/taxonomy';
import { findDuplicates } from './contentFiles';

const RUN_OPTIONS = { seed: 20270108, numRuns: 600 };
const TOLERANCE = 1e-9;
const ADULT = { ageYears: 30, cautions: [] };

const profileArbitrary = fc.record({
  ageYears: fc.oneof(fc.double({ min: 0, max: 16, noNaN: true }), fc.integer({ min: 0, max: 100 })),
  cautions: fc.subarray([...CAUTIONS], { maxLength: 3 }),
});
const bottleArbitrary = fc.constantFrom(10, 30, 100);
const authoredProtocolArbitrary = fc.constantFrom(
  ...patterns.getAll().map(({ protocol }) => protocol),
);

// Any oils at any strength, hazardous oils and overlapping blends included.
const randomProtocolArbitrary = fc
  .tuple(
    authoredProtocolArbitrary,
    fc.shuffledSubarray(
      oils.getAll().map(({ id }) => id),
      { minLength: 1, maxLength: 4 },
    ),
    fc.integer({ min: 1, max: 12 }),
  )
  .map(([protocol, oilIds, dilutionPct]) => ({ ...protocol, oilIds, dilutionPct }));

// Substitutes are chosen for an adult, as when a user swaps an oil and then selects a child.
function selectSubstitutions(protocol, seed) {
  return Object.fromEntries(
    getIngredients(protocol).map(({ oil }) => {
      const options = [oil, ...findSubstitutes(oil, ADULT)];
      return [oil.id, options[seed % options.length].id];
    }),
  );
}

const planArbitrary = fc
  .tuple(
    fc.oneof(authoredProtocolArbitrary, randomProtocolArbitrary),
    profileArbitrary,
    bottleArbitrary,
    fc.nat(30),
  )
  .map(([protocol, profile, bottleMl, seed]) =>
    buildPlan(protocol, profile, bottleMl, selectSubstitutions(protocol, seed)),
  );

const assertForAllPlans = (assertion) =>
  fc.assert(fc.property(planArbitrary, assertion), RUN_OPTIONS);

function getAmounts(plan) {
  return plan.oils.map(({ oilId, dropCount }) => ({
    oil: singleOils.getById(oilId),
    pct: (100 * dropCount) / 20 / plan.carrierMl,
  }));
}

function getExpectedLimitPct({ ageYears, cautions }) {
  if (ageYears < 2) return 0;
  if (ageYears < 6 || cautions.includes('pregnancy')) return 1;
  return ageYears < 15 ? 1.5 : 5;
}

test('the total never exceeds the limit for the person', () => {
  assertForAllPlans((plan) => {
    expect(sumBy(getAmounts(plan), ({ pct }) => pct)).toBeLessThanOrEqual(
      getExpectedLimitPct(plan.profile) + TOLERANCE,
    );
  });
});

test('no oil exceeds its own limit', () => {
  assertForAllPlans((plan) => {
    expect(getAmounts(plan).filter(({ oil, pct }) => pct > oil.maxDermalPct + TOLERANCE)).toEqual(
      [],
    );
  });
});

test('no oil is listed twice', () => {
  assertForAllPlans((plan) => {
    expect(findDuplicates(plan.oils.map(({ oilId }) => oilId))).toEqual([]);
  });
});

test('phototoxic oils together stay within one limit', () => {
  assertForAllPlans((plan) => {
    const load = sumBy(getAmounts(plan), ({ oil, pct }) =>
      oil.phototoxic ? pct / oil.maxDermalPct : 0,
    );
    expect(load).toBeLessThanOrEqual(1 + TOLERANCE);
  });
});

test('no oil is hazardous or above the age of the person', () => {
  assertForAllPlans((plan) => {
    expect(
      getAmounts(plan).filter(
        ({ oil }) => oil.hazardous || oil.minAgeYears > plan.profile.ageYears,
      ),
    ).toEqual([]);
  });
});

test('no oil or point conflicts with a caution of the person', () => {
  assertForAllPlans((plan) => {
    const avoidedCautions = [
      ...getAmounts(plan).flatMap(({ oil }) => oil.avoid),
      ...plan.acupoints.flatMap(({ acupointId }) => acupoints.getById(acupointId).avoid),
    ];
    expect(plan.profile.cautions.filter((caution) => avoidedCautions.includes(caution))).toEqual(
      [],
    );
  });
});

test('drop counts are positive integers', () => {
  assertForAllPlans((plan) => {
    expect(
      plan.oils.filter(({ dropCount }) => !Number.isInteger(dropCount) || dropCount < 1),
    ).toEqual([]);
  });
});

test('no person gets a warming recipe for a heat pattern', () => {
  const heatPatternArbitrary = fc.constantFrom(
    ...patterns.getAll().filter(({ thermal }) => thermal === 'heat'),
  );
  const property = fc.property(
    heatPatternArbitrary,
    profileArbitrary,
    bottleArbitrary,
    ({ protocol }, profile, bottleMl) => {
      const amounts = getAmounts(buildPlan(protocol, profile, bottleMl));
      expect(sumBy(amounts, ({ oil, pct }) => getWarmth(oil.nature) * pct)).toBeLessThanOrEqual(
        TOLERANCE,
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
