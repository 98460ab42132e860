import { sortDescending } from '../arrays';
import type { OilComponent, SingleOil } from '../schemas/oil';
import { singleOils } from './oils';

const MAX_RICHEST_OILS = 5;

// Analyses differ in whether they name the enantiomer, so both spellings count as one molecule.
const GENERIC_MOLECULE_IDS = new Map([
  ['plus-camphor', 'camphor'],
  ['plus-limonene', 'limonene'],
]);

export interface MoleculeSource {
  oil: SingleOil;
  component: OilComponent;
}

function getGenericId(moleculeId: string): string {
  return GENERIC_MOLECULE_IDS.get(moleculeId) ?? moleculeId;
}

function getMidpointPct({ minPct = 0, maxPct = 0 }: OilComponent): number {
  return (minPct + maxPct) / 2;
}

/** Ranks single oils by the midpoint of their range. Oils with no published figure come last. */
export function findRichestOils(moleculeId: string): MoleculeSource[] {
  const genericId = getGenericId(moleculeId);
  const sources = singleOils
    .getAll()
    .flatMap((oil) =>
      oil.components
        .filter((component) => getGenericId(component.moleculeId) === genericId)
        .map((component) => ({ oil, component })),
    );
  const rankedSources = sortDescending(sources, ({ component }) => getMidpointPct(component));
  return rankedSources.slice(0, MAX_RICHEST_OILS);
}
