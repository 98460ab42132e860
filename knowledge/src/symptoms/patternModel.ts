import { groupBy, sortDescending, sumBy } from '../arrays';
import { patterns } from '../library/conditions';
import { symptoms } from '../library/symptoms';
import { memoize } from '../memoize';
import type { Pattern } from '../schemas/condition';
import { getEntailedIds, getExcludedIds, getSimilarIds } from './relations';

/** The probability of each symptom, by id. */
type Rates = Map<string, number>;

export interface PatternModel {
  /** The pattern's own signs and those that they imply. */
  listedRates: Rates;
  /** Every symptom of the vocabulary, at its getSymptomIndex. */
  rates: Float32Array;
}

const COMPLAINT_RATE = 0.6;
const KEY_RATE = 0.7;
const OTHER_RATE = 0.4;
const SECONDARY_COMPLAINT_RATE = OTHER_RATE / 2;
const TONGUE_RATE = 0.55;
const BASE_RATE = 0.012;
/** The shares of a rate that pass to a pattern from related signs and related patterns. */
const SIMILAR_SYMPTOM_SHARE = 0.35;
const NARROWER_SYMPTOM_SHARE = 0.12;
const NEIGHBOUR_SHARE = 0.35;
const THERMAL_SHARE = 0.15;
const CONTRADICTION_FACTOR = 0.4;
const NEIGHBOUR_COUNT = 14;
/** Scales the weight of a neighbour with a different thermal nature. */
const OTHER_THERMAL_FACTOR = 0.4;

function raiseRate(rates: Rates, symptomId: string, rate: number): void {
  rates.set(symptomId, Math.max(rates.get(symptomId) ?? 0, rate));
}

function getListedRates({ keySymptoms, otherSymptoms }: Pattern): Rates {
  const rates: Rates = new Map();
  for (const id of [...keySymptoms, ...otherSymptoms]) {
    const otherRate = symptoms.getById(id).group.startsWith('tongue') ? TONGUE_RATE : OTHER_RATE;
    const rate = keySymptoms.includes(id) ? KEY_RATE : otherRate;
    for (const entailedId of getEntailedIds(id)) raiseRate(rates, entailedId, rate);
  }
  return rates;
}

/** Returns the weighted share of `members` that list each symptom. */
function getFrequencies(members: readonly { listedRates: Rates; weight: number }[]): Rates {
  const totalWeight = sumBy(members, ({ weight }) => weight);
  const frequencies: Rates = new Map();
  for (const { listedRates, weight } of members) {
    for (const id of listedRates.keys())
      frequencies.set(id, (frequencies.get(id) ?? 0) + weight / totalWeight);
  }
  return frequencies;
}

const getModelLoaders = memoize(() => {
  const entries = patterns
    .getAll()
    .map((pattern) => ({ pattern, listedRates: getListedRates(pattern), weight: 1 }));
  type Entry = (typeof entries)[number];
  const listingsBySymptom = groupBy(
    entries.flatMap((entry) => [...entry.listedRates.keys()].map((id) => ({ id, entry }))),
    ({ id }) => id,
  );
  const thermalFrequencies = new Map(
    [...groupBy(entries, ({ pattern }) => pattern.thermal)].map(([thermal, members]) => [
      thermal,
      getFrequencies(members),
    ]),
  );

  /** Kidney yang deficiency looks much the same under any condition, so its lists are pooled. */
  function getNeighbourFrequencies({ pattern, listedRates }: Entry): Rates {
    const overlaps = new Map<Entry, number>();
    for (const id of listedRates.keys()) {
      const listings = listingsBySymptom.get(id) ?? [];
      const rarity = Math.log(entries.length / listings.length);
      for (const { entry } of listings) overlaps.set(entry, (overlaps.get(entry) ?? 0) + rarity);
    }
    const neighbours = [...overlaps]
      .filter(([entry]) => entry.pattern.condition !== pattern.condition)
      .map(([entry, overlap]) => ({
        listedRates: entry.listedRates,
        weight:
          (overlap ** 2 / entry.listedRates.size) *
          (entry.pattern.thermal === pattern.thermal ? 1 : OTHER_THERMAL_FACTOR),
      }));
    return getFrequencies(
      sortDescending(neighbours, ({ weight }) => weight).slice(0, NEIGHBOUR_COUNT),
    );
  }

  function buildModel(entry: Entry): PatternModel {
    const { pattern, listedRates } = entry;
    const ownRates = new Map(listedRates);
    for (const [id, rate] of listedRates) {
      for (const similarId of getSimilarIds(id))
        raiseRate(ownRates, similarId, rate * SIMILAR_SYMPTOM_SHARE);
    }
    for (const [id, frequency] of getNeighbourFrequencies(entry))
      raiseRate(ownRates, id, frequency * NEIGHBOUR_SHARE);

    const rates: Rates = new Map();
    for (const { id, implies = [] } of symptoms.getAll()) {
      for (const broaderId of implies)
        raiseRate(ownRates, id, (listedRates.get(broaderId) ?? 0) * NARROWER_SYMPTOM_SHARE);
      const thermalRate = (thermalFrequencies.get(pattern.thermal)?.get(id) ?? 0) * THERMAL_SHARE;
      const isContradicted =
        !listedRates.has(id) &&
        getExcludedIds(id).some((excludedId) => listedRates.has(excludedId));
      const rate = BASE_RATE + Math.max(ownRates.get(id) ?? 0, thermalRate);
      rates.set(id, isContradicted ? rate * CONTRADICTION_FACTOR : rate);
    }
    // Every pattern of a condition has its complaint, so the complaint favours none of them.
    for (const id of getEntailedIds(pattern.condition.complaintSymptoms[0]))
      rates.set(id, COMPLAINT_RATE);
    for (const id of pattern.condition.complaintSymptoms)
      raiseRate(rates, id, SECONDARY_COMPLAINT_RATE);
    return { listedRates, rates: Float32Array.from(rates.values()) };
  }

  return new Map(entries.map((entry) => [entry.pattern.id, memoize(() => buildModel(entry))]));
});

/** Returns how likely a person with the pattern is to have each symptom. The rates are estimates. */
export function getPatternModel({ id }: Pattern): PatternModel {
  const loadModel = getModelLoaders().get(id);
  if (!loadModel) throw new Error(`Unknown pattern id "${id}"`);
  return loadModel();
}

const getSymptomIndexes = memoize(
  () => new Map(symptoms.getAll().map(({ id }, index) => [id, index])),
);

export function getSymptomIndex(symptomId: string): number {
  const index = getSymptomIndexes().get(symptomId);
  if (index === undefined) throw new Error(`Unknown symptom id "${symptomId}"`);
  return index;
}
