import { groupBy, removeDuplicates, sortDescending, sumBy } from '../arrays';
import { formatOilPrecautions } from '../formatting';
import { MAX_DILUTION_PCT } from '../recipes/limits';
import type { AuthoredBlend, Blend, OilComponent, OilSafety, SingleOil } from '../schemas/oil';
import { getNearestNature, getWarmth } from './nature';

const MAX_BLEND_COMPONENTS = 6;
const MAX_BLEND_MERIDIANS = 4;
const MAX_BLEND_TASTES = 3;

interface WeightedOil {
  oil: SingleOil;
  /** Fraction of the blend, 0 to 1. */
  share: number;
}

function floorToTenth(value: number): number {
  return Math.floor(value * 10) / 10;
}

function deriveSafety(weightedOils: WeightedOil[]): OilSafety {
  const oils = weightedOils.map(({ oil }) => oil);
  const phototoxicOils = weightedOils.filter(({ oil }) => oil.phototoxic);
  // Phototoxic effects add up, so those oils share one limit. With none, this is Infinity.
  const phototoxicLimitPct =
    1 / sumBy(phototoxicOils, ({ oil, share }) => share / oil.maxDermalPct);
  const individualLimitsPct = weightedOils.map(({ oil, share }) => oil.maxDermalPct / share);
  return {
    maxDermalPct: floorToTenth(
      Math.min(MAX_DILUTION_PCT, phototoxicLimitPct, ...individualLimitsPct),
    ),
    limitBasis: 'own-precaution',
    phototoxic: phototoxicOils.length > 0,
    minAgeYears: Math.max(...oils.map((oil) => oil.minAgeYears)),
    avoid: removeDuplicates(oils.flatMap((oil) => oil.avoid)),
    hazardous: oils.some((oil) => oil.hazardous),
  };
}

function deriveComponents(weightedOils: WeightedOil[]): OilComponent[] {
  const contributions = weightedOils.flatMap(({ oil, share }) =>
    oil.components.map((component) => ({ component, share })),
  );
  const byMolecule = groupBy(contributions, ({ component }) => component.moleculeId);
  const components = [...byMolecule.values()].map((group) => ({
    ...group[0].component,
    minPct: floorToTenth(sumBy(group, ({ component, share }) => (component.minPct ?? 0) * share)),
    maxPct: floorToTenth(sumBy(group, ({ component, share }) => (component.maxPct ?? 0) * share)),
  }));
  return sortDescending(components, ({ maxPct }) => maxPct).slice(0, MAX_BLEND_COMPONENTS);
}

function rankByShare<Value>(
  weightedOils: WeightedOil[],
  getValues: (oil: SingleOil) => Value[],
): Value[] {
  const values = removeDuplicates(weightedOils.flatMap(({ oil }) => getValues(oil)));
  return sortDescending(values, (value) =>
    sumBy(weightedOils, ({ oil, share }) => (getValues(oil).includes(value) ? share : 0)),
  );
}

export function deriveBlend(blend: AuthoredBlend, getSingleOil: (id: string) => SingleOil): Blend {
  const totalParts = sumBy(blend.ingredients, ({ parts }) => parts);
  const weightedOils = blend.ingredients.map(({ oilId, parts }) => ({
    oil: getSingleOil(oilId),
    share: parts / totalParts,
  }));
  return {
    ...blend,
    ...deriveSafety(weightedOils),
    blendOf: blend.ingredients.map(({ oilId }) => oilId),
    nature: getNearestNature(
      sumBy(weightedOils, ({ oil, share }) => getWarmth(oil.nature) * share),
    ),
    tastes: rankByShare(weightedOils, (oil) => oil.tastes).slice(0, MAX_BLEND_TASTES),
    meridians: rankByShare(weightedOils, (oil) => oil.meridians).slice(0, MAX_BLEND_MERIDIANS),
    components: deriveComponents(weightedOils),
    precautions: weightedOils.map(({ oil }) => formatOilPrecautions(oil)),
    citations: [],
  };
}
