import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles } from '@fragrant-path/knowledge/library/articles';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { ARTICLE_CONCEPTS } from '../content';
import { canSuggestOil, type Person } from '../reading/person';
import type { Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import type { PassageMatch } from '../retrieval/passageIndex';
import { stripMarkdown, type Passage } from '../retrieval/passages';
import { rankTexts, searchPassages } from '../retrieval/search';
import { joinSentences } from '../wording';

const MAX_EXCERPT_COUNT = 2;
const MIN_COVERAGE = 0.65;
/** A question with no word of this guide's subject may share words with a passage by chance. */
const MIN_OFF_TOPIC_COVERAGE = 0.9;
const DIET_ARTICLE_REF = /^article:(eating|foods)-/;

export function namesUnsuitableRecord(text: string, person: Person): boolean {
  return findMentions(text).some(
    ({ type, id }) =>
      (type === 'oil' && !canSuggestOil(oils.getById(id), person)) ||
      (type === 'acupoint' && !isSuitable(acupoints.getById(id), person.profile)),
  );
}

/** Returns the passages that best cover the question's words and are suitable for its person. */
export function findPassages({ text, has, person }: Question): PassageMatch[] {
  // A passage that shares a question's words is no verdict, and could read as permission.
  if (has('safety') || has('permission') || person.ageGroup === 'infant') return [];
  const isOnTopic = has('theory') || has('oil-word') || has('acupoints') || has('pressing');
  // Advice to eat ginger must not answer a question about ginger oil.
  const isMisleading = ({ refs }: Passage): boolean =>
    has('oil-word') && refs.some((ref) => DIET_ARTICLE_REF.test(ref));
  return searchPassages(text, isOnTopic ? MIN_COVERAGE : MIN_OFF_TOPIC_COVERAGE)
    .filter((match) => !isMisleading(match))
    .slice(0, MAX_EXCERPT_COUNT)
    .filter((match) => !namesUnsuitableRecord(match.text, person));
}

export function quotePassages([best, ...others]: readonly Passage[]): Answer | undefined {
  return (
    best && {
      paragraphs: [best.text, ...others.map(({ text }) => markOptional(text))],
      citations: citeRefs(...[best, ...others].flatMap(({ refs }) => refs)),
    }
  );
}

/** Answers a question of no recognised kind from the glossary, articles and general answers. */
export function answerFromPassages(question: Question): Answer | undefined {
  return quotePassages(findPassages(question));
}

/** Answers with an article's relevant bullets, opening and warnings, and refers to it for the steps. */
export function answerArticle(question: Question): Answer | undefined {
  const concept = ARTICLE_CONCEPTS.find(question.has);
  if (!concept) return undefined;
  const article = articles.getById(concept.id);
  const listLines = (text: string, pattern: RegExp): string[] =>
    text
      .split('\n')
      .filter((line) => pattern.test(line))
      .map(stripMarkdown);
  const [lead, ...opening] = listLines(article.body.split('\n## ')[0], /^[^>\d|-]/);
  const titleKeywords = listKeywords(article.title);
  const keywords = listKeywords(question.text).filter((word) => !titleKeywords.includes(word));
  const bullets = rankTexts(listLines(article.body, /^- \*\*/), keywords);
  const passage = findPassages(question).find(({ refs }) => refs[0] === `article:${article.id}`);
  return {
    paragraphs: [
      passage && !bullets.includes(passage.text)
        ? passage.text
        : joinSentences(...bullets.slice(0, MAX_EXCERPT_COUNT)),
      lead,
      ...opening.map(markOptional),
      ...listLines(article.body, /^> /),
      `The article “${article.title}” has the details, and any cautions to read first.`,
    ],
    citations: citeRecords('article', [article]),
  };
}
