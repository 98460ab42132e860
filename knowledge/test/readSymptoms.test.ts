import { symptoms } from '../src/library/symptoms';
import { BACKGROUND_COMPLAINT_IDS, COMPLAINT_RULES } from '../src/symptoms/complaintRules';
import { rankConditions } from '../src/symptoms/rankConditions';
import { readSubject } from '../src/symptoms/readSubject';
import { readSymptoms } from '../src/symptoms/readSymptoms';
import { readTerms } from '../src/symptoms/terms';
import { findDuplicates, readRecords } from './contentFiles';

function readIds(text, isPresent = true) {
  return readSymptoms(text)
    .filter((finding) => finding.isPresent === isPresent)
    .map(({ symptomId }) => symptomId);
}

describe('readSymptoms', () => {
  test.each([
    ['my lower back and knees are sore and weak', ['weak-back-knees']],
    ['tongue is red with a thin yellow coating', ['red-tongue', 'thin-coating', 'yellow-coating']],
    ['my face and eyes are red', ['red-face', 'red-eyes']],
    ['mouth is dry and bitter', ['dry-mouth', 'bitter-taste']],
    ['warmth and rubbing help', ['better-warmth', 'better-pressure']],
    ['I bring up phlegm. It is yellow.', ['yellow-phlegm']],
    ['blocked nose with yellow mucus', ['yellow-nasal-discharge']],
    ['HEADAHCE and no apetite', ['headache', 'poor-appetite']],
    ['I’ve had it for six years', ['long-standing']],
    ['a period every 45 days', ['late-periods']],
    ['temperature of 103', ['high-fever']],
    ['I can’t stop coughing', ['cough']],
  ])('finds in "%s" %j', (text, expectedIds) => {
    expect(readIds(text)).toEqual(expect.arrayContaining(expectedIds));
  });

  test.each([
    ['pale red tongue', 'red-tongue'],
    ['pale face, red tongue', 'red-face'],
    ['the pain is relieved by heat', 'pain-burning'],
    ['an ache with a cold, dragging feeling', 'head-cold'],
    ['a long period of stress, and my belly hurts', 'period-pain'],
    ['my back is fine but my shoulder is sore', 'low-back-pain'],
    ['I don’t have trouble sleeping', 'insomnia'],
    ['a dry throat', 'sore-throat'],
  ])('does not read "%s" as %s', (text, symptomId) => {
    expect(readIds(text)).not.toContain(symptomId);
  });

  test('denies every item of a negated list', () => {
    expect(readIds('no fever, cough or sore throat, just a blocked nose', false)).toEqual([
      'fever',
      'cough',
      'sore-throat',
    ]);
  });
});

describe('rankConditions', () => {
  test.each([
    ['Dizziness, and a headache too', 'dizziness'],
    ['I get dizzy. My main problem is insomnia.', 'insomnia'],
    ['I’m stressed and my stomach hurts', 'stomach-pain'],
    ['One side of my head hurts', 'headache'],
    ['I get migraines', 'migraine'],
    ['My 4-year-old is coughing', 'child-cough'],
    ['I keep coughing and snapping at the kids', 'cough'],
    ['I’m 10 weeks pregnant and feel queasy', 'morning-sickness'],
    ['I’m 49 with irregular periods and hot flushes', 'menopause'],
    ['My knee hurts', 'knee-pain'],
    ['My knees and wrists hurt', 'joint-pain'],
  ])('ranks "%s" as %s', (text, conditionId) => {
    const [{ condition }] = rankConditions(readSymptoms(text), readSubject(text));
    expect(condition.id).toBe(conditionId);
  });

  test('a denied symptom is no complaint', () => {
    expect(rankConditions(readSymptoms('no headache'), { cautions: [] })).toEqual([]);
  });
});

test('no two symptoms have phrases that reduce to the same terms', () => {
  const getKey = (phrase) =>
    readTerms(phrase)
      .map(({ stem }) => stem)
      .sort()
      .join(' ');
  expect(
    findDuplicates(symptoms.getAll().flatMap(({ phrases }) => [...new Set(phrases.map(getKey))])),
  ).toEqual([]);
});

test('similarity sets and complaint rules name only known symptoms', () => {
  const symptomIds = [
    ...readRecords('similar-symptoms.json').flatMap(([, ids]) => ids),
    ...COMPLAINT_RULES.flatMap(({ complaintIds, companionIds = [] }) => [
      ...complaintIds,
      ...companionIds,
    ]),
    ...BACKGROUND_COMPLAINT_IDS,
  ];
  expect(symptomIds.filter((id) => !symptoms.findById(id))).toEqual([]);
});
