import { memoize } from '@fragrant-path/knowledge/memoize';
import type { Concept } from '@fragrant-path/knowledge/schemas/redFlag';
import { createConceptMatcher } from '@fragrant-path/knowledge/text/conceptMatcher';
import {
  ACTION_CONCEPTS,
  ACUPOINT_CONCEPTS,
  ARTICLE_CONCEPTS,
  BODY_AREA_CONCEPTS,
  CONSTITUTION_CONCEPTS,
  GOAL_CONCEPTS,
  INTENTS,
  METHOD_ANSWERS,
  PAPER_TOPICS,
  REFUSALS,
  SMALL_TALK,
  TOPIC_ANSWERS,
  type Intent,
} from '../content';

export type HasConcept = (concept: Intent | Concept) => boolean;

/** Ids are unique only within one vocabulary, so the shared matcher numbers the concepts. */
const MATCHER_IDS = new Map(
  [
    REFUSALS,
    METHOD_ANSWERS,
    TOPIC_ANSWERS,
    SMALL_TALK,
    PAPER_TOPICS,
    ACTION_CONCEPTS,
    ARTICLE_CONCEPTS,
    CONSTITUTION_CONCEPTS,
    GOAL_CONCEPTS,
    BODY_AREA_CONCEPTS,
    ACUPOINT_CONCEPTS,
  ]
    .flat()
    .map((concept: Concept, index) => [concept, String(index)]),
);

const getMatcher = memoize(() =>
  createConceptMatcher([
    ...INTENTS,
    ...[...MATCHER_IDS].map(([concept, id]) => ({ ...concept, id })),
  ]),
);

/** Negation is ignored, because "isn't it safe?" asks the same as "is it safe?". */
export function matchVocabulary(text: string): HasConcept {
  const { isMentioned } = getMatcher()(text);
  return (concept) => {
    if (typeof concept === 'string') return isMentioned(concept);
    const { id, overriddenBy } = concept;
    return (
      isMentioned(MATCHER_IDS.get(concept) ?? id) && !(overriddenBy && isMentioned(overriddenBy))
    );
  };
}
