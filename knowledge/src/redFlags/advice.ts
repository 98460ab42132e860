import { contentLoaders } from '../../content';
import { createCollection } from '../library/collection';
import type { RedFlagAdviceRecord } from '../schemas/redFlag';
import type { RedFlagKind } from './kinds';

export type RedFlagAdvice = Omit<RedFlagAdviceRecord, 'id'>;

const adviceRecords = createCollection(
  'red flag',
  () => contentLoaders.redFlagAdvice() as RedFlagAdviceRecord[],
);

export function getRedFlagAdvice(kind: RedFlagKind): RedFlagAdvice {
  const { title, advice } = adviceRecords.getById(kind);
  return { title, advice };
}

export function formatRedFlagAdvice(kind: RedFlagKind): string {
  const { title, advice } = getRedFlagAdvice(kind);
  return `${title}\n${advice}`;
}
