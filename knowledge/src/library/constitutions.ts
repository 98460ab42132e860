import { contentLoaders } from '../../content';
import { memoize } from '../memoize';
import type {
  AssessmentItem,
  AuthoredConstitution,
  AuthoredQuestion,
  Constitution,
} from '../schemas/constitution';
import { createCollection, type Collection } from './collection';

export const BALANCED_CONSTITUTION_ID = 'pinghe';

/** In the order of GB/T 46939-2025. */
export const constitutions = createCollection<Constitution>('constitution', () =>
  (contentLoaders.constitutions() as AuthoredConstitution[]).map((constitution) => ({
    ...constitution,
    oilIds: constitution.protocol.oilIds,
  })),
);

/** One row per scale membership. A question on two scales repeats its id, so there is no lookup by id. */
export const assessmentItems: Pick<Collection<AssessmentItem>, 'getAll'> = {
  getAll: memoize(() =>
    (contentLoaders.assessmentQuestions() as AuthoredQuestion[]).flatMap(({ id, text, scales }) =>
      scales.map((scale) => ({ id, text, ...scale })),
    ),
  ),
};
