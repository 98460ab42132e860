import { conditions } from '../src/library/conditions';
import { extractStatedProfile } from '../src/people/extractStatedProfile';
import { listPersonalWarnings } from '../src/people/listPersonalWarnings';
import { resolveProfile } from '../src/people/resolveProfile';

const PREGNANT = { ageYears: 31, cautions: ['pregnancy'] };
const CHILD_COUGH = conditions.getById('child-cough');
const HEADACHE = conditions.getById('headache');

test('a pediatric condition has no profile while an adult is selected', () => {
  expect(resolveProfile(PREGNANT, { condition: CHILD_COUGH })).toBeUndefined();
});

test('a toddler in a message is not taken to be the selected teenager', () => {
  const stated = extractStatedProfile('my toddler has a headache');
  expect(
    resolveProfile({ ageYears: 16, cautions: [] }, { condition: HEADACHE, stated }),
  ).toBeUndefined();
});

test('a child with a pediatric condition does not get the cautions of the selected adult', () => {
  const stated = { ageYears: 4, cautions: [] };
  expect(resolveProfile(PREGNANT, { condition: CHILD_COUGH, stated })).toEqual({
    ageYears: 4,
    cautions: [],
  });
});

test('a passing mention of a child keeps the cautions of the selected adult', () => {
  const stated = extractStatedProfile('my 8 year old wears me out');
  expect(resolveProfile(PREGNANT, { condition: HEADACHE, stated })).toEqual({
    ageYears: 8,
    cautions: ['pregnancy'],
  });
});

test('an adult age typed for a pediatric condition keeps the cautions of the selected adult', () => {
  expect(
    resolveProfile(PREGNANT, { condition: CHILD_COUGH, stated: { ageYears: 31, cautions: [] } }),
  ).toEqual(PREGNANT);
});

test('a child gets the advice of the pediatric counterpart of a condition', () => {
  expect(listPersonalWarnings(conditions.getById('cough'), { ageYears: 3, cautions: [] })).toEqual(
    CHILD_COUGH.seeDoctor,
  );
});

test('a headache in pregnancy carries a pre-eclampsia warning', () => {
  expect(listPersonalWarnings(HEADACHE, PREGNANT)).toEqual([
    expect.stringContaining('pre-eclampsia'),
  ]);
});
