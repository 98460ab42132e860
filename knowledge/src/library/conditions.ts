import { contentLoaders } from '../../content';
import type { BodySystem, Condition, Pattern } from '../schemas/condition';
import { createCollection, sortByName } from './collection';

export type ConditionPattern = Pattern & { condition: Condition };

export const bodySystems = createCollection(
  'body system',
  () => contentLoaders.bodySystems() as BodySystem[],
);

export const conditions = createCollection('condition', () =>
  sortByName(contentLoaders.conditions() as Condition[]),
);

export const patterns = createCollection<ConditionPattern>('pattern', () =>
  conditions
    .getAll()
    .flatMap((condition) => condition.patterns.map((pattern) => ({ ...pattern, condition }))),
);

export function isPediatric(condition: Condition): boolean {
  return condition.systemId === 'pediatric';
}
