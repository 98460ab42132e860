import { findDuplicates, readRecords } from './contentFiles';

const symptoms = readRecords('symptoms').map(([, symptom]) => symptom);
const symptomsById = new Map(symptoms.map((symptom) => [symptom.id, symptom]));

/** Returns the transitive closure of `implies`, which contains `symptom.id` only in a cycle. */
function collectImpliedIds(symptom) {
  const impliedIds = new Set(symptom.implies);
  // Set iteration also visits the ids added during the loop.
  for (const id of impliedIds) {
    symptomsById.get(id).implies?.forEach((impliedId) => impliedIds.add(impliedId));
  }
  return [...impliedIds];
}

function findSymptomIds(predicate) {
  return symptoms.filter(predicate).map(({ id }) => id);
}

test('symptom labels are unique', () => {
  expect(findDuplicates(symptoms.map(({ label }) => label.toLowerCase()))).toEqual([]);
});

test('no phrase is listed twice, in any word order', () => {
  const sortWords = (phrase) => phrase.toLowerCase().split(' ').sort().join(' ');
  expect(findDuplicates(symptoms.flatMap(({ phrases }) => phrases.map(sortWords)))).toEqual([]);
});

test('the implies relation has no cycle', () => {
  expect(findSymptomIds((symptom) => collectImpliedIds(symptom).includes(symptom.id))).toEqual([]);
});

test('no symptom implies a contradiction', () => {
  const isContradictory = (symptom) => {
    const ids = [symptom.id, ...collectImpliedIds(symptom)];
    return ids.flatMap((id) => symptomsById.get(id).excludes).some((id) => ids.includes(id));
  };
  expect(findSymptomIds(isContradictory)).toEqual([]);
});
