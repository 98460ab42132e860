import { contentLoaders } from '../../content';
import { removeDuplicates } from '../arrays';
import { symptoms } from '../library/symptoms';
import { memoize } from '../memoize';

type Relation = (symptomId: string) => readonly string[];

function createRelation(listRelatedIds: (symptomId: string) => string[]): Relation {
  const getIndex = memoize(
    () => new Map(symptoms.getAll().map(({ id }) => [id, removeDuplicates(listRelatedIds(id))])),
  );
  return (symptomId) => getIndex().get(symptomId) ?? [];
}

function listEntailedIds(symptomId: string): string[] {
  return [symptomId, ...(symptoms.getById(symptomId).implies ?? []).flatMap(listEntailedIds)];
}

/** Returns the symptom itself, then every broader symptom that it implies. */
export const getEntailedIds = createRelation(listEntailedIds);

/** Returns the symptoms that contradict this one, on whichever side the content lists them. */
export const getExcludedIds = createRelation((symptomId) => [
  ...symptoms.getById(symptomId).excludes,
  ...symptoms
    .getAll()
    .filter(({ excludes }) => excludes.includes(symptomId))
    .map(({ id }) => id),
]);

/** Returns the symptoms that people and textbooks often report in place of this one. */
export const getSimilarIds = createRelation((symptomId) =>
  (contentLoaders.similarSymptoms() as string[][])
    .filter((ids) => ids.includes(symptomId))
    .flatMap((ids) => ids.filter((id) => id !== symptomId)),
);
