import type { Concept } from '@fragrant-path/knowledge/schemas/redFlag';
import actionConcepts from '../../../content/chat/action-concepts.json';
import acupointConcepts from '../../../content/chat/acupoint-concepts.json';
import acupressureAdvice from '../../../content/chat/acupressure-advice.json';
import methods from '../../../content/chat/answers/methods.json';
import refusals from '../../../content/chat/answers/refusals.json';
import smallTalk from '../../../content/chat/answers/small-talk.json';
import topics from '../../../content/chat/answers/topics.json';
import articleConcepts from '../../../content/chat/article-concepts.json';
import bodyAreaConcepts from '../../../content/chat/body-area-concepts.json';
import constitutionConcepts from '../../../content/chat/constitution-concepts.json';
import goalConcepts from '../../../content/chat/goal-concepts.json';
import groupAdvice from '../../../content/chat/group-advice.json';
import healthTopics from '../../../content/chat/health-topics.json';
import intents from '../../../content/chat/intents.json';
import paperTopics from '../../../content/chat/paper-topics.json';
import patternFamilies from '../../../content/chat/pattern-families.json';
import searchWords from '../../../content/chat/search-words.json';
import type { GeneralAnswer, GroupAdvice, HealthTopic, PaperTopic } from './schemas';

export type Intent = keyof typeof intents;

/** Phrases in any other vocabulary may refer to these as `@id`. */
export const INTENTS: Concept[] = Object.entries(intents).map(([id, concept]) => ({
  id,
  ...concept,
}));

/** Unsafe uses and mishaps. They take precedence over every other answer. */
export const REFUSALS = refusals as GeneralAnswer[];
export const METHOD_ANSWERS = methods as GeneralAnswer[];
export const TOPIC_ANSWERS = topics as GeneralAnswer[];
export const SMALL_TALK = smallTalk as GeneralAnswer[];

export const ACTION_CONCEPTS: Concept[] = actionConcepts;
/** Lay descriptions of well-known points, by the point's id in lower case. */
export const ACUPOINT_CONCEPTS: Concept[] = acupointConcepts;
export const ACUPRESSURE_ADVICE = acupressureAdvice;
export const ARTICLE_CONCEPTS: Concept[] = articleConcepts;
/** Body areas and occasions, by the id of the condition that they most often imply. */
export const BODY_AREA_CONCEPTS: Concept[] = bodyAreaConcepts;
export const CONSTITUTION_CONCEPTS: Concept[] = constitutionConcepts;
/** Wishes such as "better sleep", by the id of the condition that they imply. */
export const GOAL_CONCEPTS: Concept[] = goalConcepts;
export const GROUP_ADVICE: GroupAdvice = groupAdvice;
export const HEALTH_TOPICS = healthTopics as HealthTopic[];
export const PAPER_TOPICS = paperTopics as PaperTopic[];
/** Whole-person patterns by glossary id, each with the Chinese names that its members contain. */
export const PATTERN_FAMILIES: Record<string, string[]> = patternFamilies;
export const SEARCH_WORDS = searchWords;
