import { contentLoaders } from '../../content';
import type { Molecule } from '../schemas/molecule';
import type { Action, AuthoredBlend, Blend, Oil, SingleOil } from '../schemas/oil';
import { createCollection, sortByName } from './collection';
import { deriveBlend } from './deriveBlend';

export const singleOils = createCollection(
  'single oil',
  () => contentLoaders.oils() as SingleOil[],
);

export const blends = createCollection<Blend>('blend', () =>
  (contentLoaders.blends() as AuthoredBlend[]).map((blend) =>
    deriveBlend(blend, singleOils.getById),
  ),
);

export const oils = createCollection<Oil>('oil', () => [
  ...sortByName(singleOils.getAll()),
  ...sortByName(blends.getAll()),
]);

export const actions = createCollection('action', () => contentLoaders.actions() as Action[]);

export const molecules = createCollection(
  'molecule',
  () => contentLoaders.molecules() as Molecule[],
);
