import { contentLoaders } from '../../content';
import { formatList } from '../formatting';
import type { Credit, Editorial } from '../schemas/editorial';
import { createCollection } from './collection';

export const credits = createCollection('credit', () => contentLoaders.credits() as Credit[]);

export function getEditorial(): Editorial {
  return contentLoaders.editorial() as Editorial;
}

/** Returns the attribution paragraphs. It claims a review only if one is recorded with its reviewer. */
export function describeAttribution({ team, physician, reviews }: Editorial): string[] {
  const reviewers = [team, physician && `${physician.name}, ${physician.credentials}`].filter(
    (name) => name !== null,
  );
  if (reviewers.length === 0 || reviews.length === 0) {
    return [
      'This content was compiled with AI from the sources named below. It awaits clinical review: no doctor or TCM practitioner has checked it yet.',
    ];
  }
  return [
    `This content was compiled with AI from the sources named below, and draws on the clinical experience of ${formatList(reviewers)}.`,
    ...reviews.map(({ scope, reviewedOn }) => `Reviewed on ${reviewedOn}: ${scope}.`),
  ];
}
