import { contentLoaders } from '../../content';
import type { Symptom, SymptomGroup } from '../schemas/symptom';
import { createCollection } from './collection';

export const symptoms = createCollection('symptom', () => contentLoaders.symptoms() as Symptom[]);

export const symptomGroups = createCollection(
  'symptom group',
  () => contentLoaders.symptomGroups() as SymptomGroup[],
);
