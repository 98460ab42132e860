// Fits knowledge/content/red-flag-weights.json. Run it after changing the red-flag concepts or the
// labelled messages: npm run content:red-flags

import { writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { conditions, patterns } from '../knowledge/src/library/conditions';
import { symptoms } from '../knowledge/src/library/symptoms';
import { readMessage } from '../knowledge/src/redFlags/readMessage';
import { BIAS_FEATURE, computeRiskScore, listFeatures } from '../knowledge/src/redFlags/riskScore';
import { findMatchingKinds } from '../knowledge/src/redFlags/ruleIndex';
import messages from '../knowledge/test/fixtures/redFlagMessages.json';

interface Example {
  features: string[];
  isUrgent: boolean;
  sampleWeight: number;
}

const OUTPUT_PATH = path.join(__dirname, '../knowledge/content/red-flag-weights.json');
const SEED = 1;
const EPOCH_COUNT = 40;
const LEARNING_RATE = 0.1;
const WEIGHT_DECAY = 0.004;
/** Hiding features at random imitates wording that the vocabularies lack. */
const DROPOUT_RATES = { concept: 0.4, word: 0.15 };
/** The generated complaints far outnumber the labelled messages. */
const COMPLAINT_SAMPLE_WEIGHT = 0.3;
const MIN_STORED_WEIGHT = 0.1;

/** People add these to urgent and routine messages alike. */
const REMARKS = [
  'which oil is best for this?',
  'would lavender help',
  'what point should i press',
  'is there a blend for it',
  'can i use peppermint?',
  'is lavender safe',
  'i usually use tea tree',
];

const OPENINGS = ['I have', 'I get', '', 'ive got', 'I have', 'my partner has', 'help with'];

const randomValues = fc.sample(fc.noBias(fc.nat(999)), { seed: SEED, numRuns: 100_003 });
let drawCount = 0;

function getRandomFraction(): number {
  return (randomValues[drawCount++ % randomValues.length] ?? 0) / 1000;
}

function shuffleItems<Item>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, rank: getRandomFraction() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

function createLabelledExamples(texts: readonly string[], isUrgent: boolean): Example[] {
  return texts
    .flatMap((text, index) => [text, `${text}. ${REMARKS[index % REMARKS.length]}`])
    .map((text) => ({ features: listFeatures(readMessage(text)), isUrgent, sampleWeight: 0.5 }));
}

/** The guide's own symptoms, conditions and patterns are routine unless a rule flags them. */
function createComplaintExamples(): Example[] {
  const patternTexts = patterns.getAll().map(({ keySymptoms, otherSymptoms }, index) =>
    shuffleItems([...keySymptoms, ...otherSymptoms])
      .slice(0, 3 + (index % 6))
      .map((id) => shuffleItems(symptoms.getById(id).phrases)[0])
      .join(', '),
  );
  return [
    ...symptoms.getAll().flatMap(({ label, phrases }) => [label, ...phrases]),
    ...conditions.getAll().flatMap(({ name, aliases }) => [name, ...aliases]),
    ...patternTexts,
  ]
    .map((text, index) => readMessage(`${OPENINGS[index % OPENINGS.length]} ${text}`))
    .filter((reading) => findMatchingKinds(reading.conceptIds).size === 0)
    .map((reading) => ({
      features: listFeatures(reading),
      isUrgent: false,
      sampleWeight: COMPLAINT_SAMPLE_WEIGHT,
    }));
}

/** Stochastic gradient descent on the logistic loss, with a linearly decreasing learning rate. */
function fitWeights(examples: readonly Example[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, isUrgent, sampleWeight } of shuffleItems(examples)) {
      const visibleFeatures = features.filter(
        (feature) => getRandomFraction() >= DROPOUT_RATES[feature[0] === '@' ? 'concept' : 'word'],
      );
      const probability = 1 / (1 + Math.exp(-computeRiskScore(visibleFeatures, weights)));
      const error = Number(isUrgent) - probability;
      const stepSize = LEARNING_RATE * sampleWeight * (1 - epoch / EPOCH_COUNT);
      for (const feature of [...visibleFeatures, BIAS_FEATURE]) {
        const weight = weights.get(feature) ?? 0;
        weights.set(feature, weight + stepSize * (error - WEIGHT_DECAY * weight));
      }
    }
  }
  return weights;
}

const weights = fitWeights([
  ...createLabelledExamples(Object.values(messages.urgent).flat(), true),
  ...createLabelledExamples(messages.routine, false),
  ...createComplaintExamples(),
]);
const entries = [...weights]
  .filter(([, weight]) => Math.abs(weight) >= MIN_STORED_WEIGHT)
  .sort(([left], [right]) => (left < right ? -1 : 1))
  .map(([feature, weight]) => [feature, Number(weight.toFixed(2))]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
