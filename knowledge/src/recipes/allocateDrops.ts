import { sortDescending, sumBy } from '../arrays';
import { getWarmth } from '../library/nature';
import type { Ingredient } from './ingredients';
import { countDrops, EPSILON, getDilutionPct } from './limits';

export type Allocation = Ingredient & { dropCount: number };

interface AllocationLimits {
  dilutionPct: number;
  carrierMl: number;
  thermalDirection: number;
}

/** Phototoxic effects add up: the sum of each oil's fraction of its own limit must not exceed 1. */
function getPhototoxicLoad({ oil }: Ingredient, dropCount: number, carrierMl: number): number {
  return oil.phototoxic ? getDilutionPct(dropCount, carrierMl) / oil.maxDermalPct : 0;
}

function canAddDrop(
  target: Allocation,
  allocations: Allocation[],
  { carrierMl, thermalDirection }: AllocationLimits,
): boolean {
  const phototoxicLoad =
    getPhototoxicLoad(target, 1, carrierMl) +
    sumBy(allocations, (allocation) =>
      getPhototoxicLoad(allocation, allocation.dropCount, carrierMl),
    );
  const warmth =
    getWarmth(target.oil.nature) +
    sumBy(allocations, ({ oil, dropCount }) => getWarmth(oil.nature) * dropCount);
  return (
    target.dropCount < countDrops(target.oil.maxDermalPct, carrierMl) &&
    phototoxicLoad <= 1 + EPSILON &&
    warmth * thermalDirection >= 0
  );
}

/** Every oil gets one drop first. After that, drops follow the weights (Sainte-Laguë method). */
function selectNextRecipient(candidates: Allocation[]): Allocation | undefined {
  return (
    candidates.find(({ dropCount }) => dropCount === 0) ??
    sortDescending(candidates, ({ weight, dropCount }) => weight / (2 * dropCount + 1))[0]
  );
}

/** Adds whole drops one at a time, so that every limit is checked on the rounded amounts. */
export function allocateDrops(ingredients: Ingredient[], limits: AllocationLimits): Allocation[] {
  const allocations = ingredients.map((ingredient) => ({ ...ingredient, dropCount: 0 }));
  const maxDropCount = countDrops(limits.dilutionPct, limits.carrierMl);
  for (let totalDropCount = 0; totalDropCount < maxDropCount; totalDropCount++) {
    const recipient = selectNextRecipient(
      allocations.filter((allocation) => canAddDrop(allocation, allocations, limits)),
    );
    if (!recipient) break;
    recipient.dropCount++;
  }
  return allocations;
}
