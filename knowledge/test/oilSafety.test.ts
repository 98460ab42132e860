import { singleOils } from '../src/library/oils';
import { CAUTIONS } from '../src/taxonomy';

const getMaxPct = (oil, moleculeIds) =>
  Math.max(
    0,
    ...oil.components
      .filter(({ moleculeId }) => moleculeIds.includes(moleculeId))
      .map(({ maxPct }) => maxPct ?? 0),
  );

const hasNoSource = (oil) => oil.safetySourceIds.length === 0;
const isRichInCineoleOrMenthol = (oil) =>
  getMaxPct(oil, ['1-8-cineole']) > 40 || getMaxPct(oil, ['menthol']) > 20;

test.each([
  ['without a safety source is limited to 1%', hasNoSource, (oil) => oil.maxDermalPct <= 1],
  ['without a safety source is not for children', hasNoSource, (oil) => oil.minAgeYears >= 15],
  [
    'without a safety source is avoided with every caution',
    hasNoSource,
    (oil) => oil.avoid.length === CAUTIONS.length,
  ],
  [
    'without a published limit is limited to 5%',
    (oil) => oil.limitBasis !== 'published',
    (oil) => oil.maxDermalPct <= 5,
  ],
  [
    'rich in cineole or menthol is not for children under 10',
    isRichInCineoleOrMenthol,
    (oil) => oil.minAgeYears >= 10,
  ],
  [
    'with over 5% camphor or thujone is avoided in epilepsy',
    (oil) => getMaxPct(oil, ['camphor', 'plus-camphor', 'alpha-thujone']) > 5,
    (oil) => oil.avoid.includes('epilepsy'),
  ],
  [
    'with over 5% eugenol or methyl salicylate is avoided on blood thinners',
    (oil) => getMaxPct(oil, ['eugenol', 'methyl-salicylate']) > 5,
    (oil) => oil.avoid.includes('anticoagulants'),
  ],
])('every oil %s', (_description, isSubject, isValid) => {
  const subjects = singleOils.getAll().filter(isSubject);
  expect(subjects).not.toEqual([]);
  expect(subjects.filter((oil) => !isValid(oil)).map(({ id }) => `oils/${id}.json`)).toEqual([]);
});
