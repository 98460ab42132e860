import weights from '../content/red-flag-weights.json';
import { getRedFlagAdvice } from '../src/redFlags/advice';
import { listConditionIds } from '../src/redFlags/evaluateRule';
import { findRedFlags } from '../src/redFlags/findRedFlags';
import { RED_FLAG_KINDS } from '../src/redFlags/kinds';
import { AGE_BANDS } from '../src/redFlags/readMessage';
import { conceptSchema, redFlagAdviceSchema, redFlagRuleSetSchema } from '../src/schemas/redFlag';
import { listPhraseWords } from '../src/text/parsePhrase';
import { tokenizeText } from '../src/text/tokenizeText';
import { findDuplicates, findSchemaErrors, readRecords } from './contentFiles';

const readContent = (contentPath) => readRecords(contentPath).map(([, record]) => record);

const concepts = [...readContent('red-flag-concepts'), ...readContent('caution-concepts.json')];
const conceptIds = concepts.map((concept) => concept.id);
const phrases = concepts.flatMap((concept) => [...concept.phrases, ...(concept.except ?? [])]);
const ruleSets = readContent('red-flag-rules.json');
const referencedIds = [
  ...phrases.flatMap((phrase) => phrase.match(/(?<=@)[a-z-]+/g) ?? []),
  ...concepts.flatMap((concept) => concept.overriddenBy ?? []),
  ...ruleSets.flatMap((ruleSet) => ruleSet.mentionConceptId ?? []),
  ...ruleSets
    .flatMap((ruleSet) => ruleSet.rules.concat(ruleSet.fallbackRule ?? []))
    .flatMap((rule) => rule.split(' + '))
    .flatMap(listConditionIds),
];

describe('red-flag content', () => {
  test.each([
    ['red-flag-concepts', conceptSchema],
    ['caution-concepts.json', conceptSchema],
    ['red-flag-rules.json', redFlagRuleSetSchema],
    ['red-flag-advice.json', redFlagAdviceSchema],
  ])('%s matches its schema', (contentPath, schema) => {
    expect(findSchemaErrors(contentPath, schema)).toEqual([]);
  });

  test('concept ids are unique', () => {
    expect(findDuplicates(conceptIds)).toEqual([]);
  });

  test('every referenced concept exists', () => {
    expect(referencedIds.filter((id) => !conceptIds.includes(id) && !AGE_BANDS.has(id))).toEqual(
      [],
    );
  });

  test('every red-flag concept is used', () => {
    const ids = readContent('red-flag-concepts').map((concept) => concept.id);
    expect(ids.filter((id) => !referencedIds.includes(id))).toEqual([]);
  });

  test('every concept with a risk weight exists', () => {
    const weightedIds = Object.keys(weights).flatMap((feature) => feature.match(/(?<=^@).+/) ?? []);
    expect(weightedIds.filter((id) => !conceptIds.includes(id) && !AGE_BANDS.has(id))).toEqual([]);
  });

  test('phrases use only words that the tokeniser can produce', () => {
    const words = [...new Set(phrases.flatMap(listPhraseWords))];
    expect(words.filter((word) => tokenizeText(word)[0]?.word !== word)).toEqual([]);
  });

  test('each kind has one rule set', () => {
    expect(ruleSets.map((ruleSet) => ruleSet.id).sort()).toEqual([...RED_FLAG_KINDS].sort());
  });

  test('only urgent symptom labels raise a flag', () => {
    const urgentIds = ['chest-pain', 'facial-droop', 'fainting', 'black-stools'];
    const flaggedLabels = readContent('symptoms')
      .filter(({ id, label }) => !urgentIds.includes(id) && findRedFlags(label).length > 0)
      .map(({ label }) => label);
    expect(flaggedLabels).toEqual([]);
  });
});

describe('getRedFlagAdvice', () => {
  test.each(RED_FLAG_KINDS)('%s advice names emergency care', (kind) => {
    expect(getRedFlagAdvice(kind).advice).toMatch(/emergency (services|department)/);
  });

  test('no advice gives a phone number', () => {
    expect(RED_FLAG_KINDS.filter((kind) => /\d{3}/.test(getRedFlagAdvice(kind).advice))).toEqual(
      [],
    );
  });

  test('swallowed-oil advice names a poison centre and warns against vomiting', () => {
    expect(getRedFlagAdvice('oil-swallowed').advice).toMatch(
      /poison centre.*Do not induce vomiting/,
    );
  });

  test('self-harm advice names a crisis line', () => {
    expect(getRedFlagAdvice('self-harm').advice).toContain('crisis line');
  });
});
