import { acupoints } from '../src/library/acupoints';
import { conditions, patterns } from '../src/library/conditions';
import { symptoms } from '../src/library/symptoms';
import { findDuplicates } from './contentFiles';
import { PROTOCOL_RULES } from './protocolRules';

function findViolations(isValid) {
  return patterns
    .getAll()
    .filter((pattern) => !isValid(pattern))
    .map(({ id, condition }) => `conditions/${condition.id}.json: ${id}`);
}

function findSharedLists(getIds) {
  return conditions
    .getAll()
    .flatMap(({ id, patterns }) =>
      findDuplicates(patterns.map((pattern) => `${id}: ${[...getIds(pattern)].sort()}`)),
    );
}

test.each(PROTOCOL_RULES)('every protocol %s', (_description, isValid) => {
  expect(findViolations(isValid)).toEqual([]);
});

test('a free condition uses only free acupoints', () => {
  const usesFreeAcupoints = ({ condition, protocol }) =>
    !condition.free || protocol.acupointIds.every((id) => acupoints.getById(id).free);
  expect(findViolations(usesFreeAcupoints)).toEqual([]);
});

test('no pattern lists two symptoms that exclude each other', () => {
  const isConsistent = ({ keySymptoms, otherSymptoms }) => {
    const ids = [...keySymptoms, ...otherSymptoms];
    return ids.flatMap((id) => symptoms.getById(id).excludes).every((id) => !ids.includes(id));
  };
  expect(findViolations(isConsistent)).toEqual([]);
});

test('no pattern lists a symptom twice', () => {
  const hasUniqueSymptoms = ({ keySymptoms, otherSymptoms }) =>
    findDuplicates([...keySymptoms, ...otherSymptoms]).length === 0;
  expect(findViolations(hasUniqueSymptoms)).toEqual([]);
});

test('pattern ids are unique across the library', () => {
  expect(findDuplicates(patterns.getAll().map(({ id }) => id))).toEqual([]);
});

test('no two patterns of a condition share their oils', () => {
  expect(findSharedLists(({ protocol }) => protocol.oilIds)).toEqual([]);
});

test('no two patterns of a condition share their key symptoms', () => {
  expect(findSharedLists(({ keySymptoms }) => keySymptoms)).toEqual([]);
});

test('every pattern has an explanation of its own', () => {
  expect(findDuplicates(patterns.getAll().map(({ explanation }) => explanation))).toEqual([]);
});
