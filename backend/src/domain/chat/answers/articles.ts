import { sortDescending, sumBy } from '@fragrant-path/knowledge/arrays';
import { articles } from '@fragrant-path/knowledge/library/articles';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { stemWord } from '@fragrant-path/knowledge/text/stemWord';
import { splitWords } from '@fragrant-path/knowledge/text/tokenizeText';
import { createWordSet } from '@fragrant-path/knowledge/text/wordSet';
import { citeRecords } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { ARTICLE_CONCEPTS } from '../content';
import type { Question } from '../reading/question';

const MAX_EXCERPT_COUNT = 3;
const MIN_KEYWORD_LENGTH = 3;
const QUESTION_WORDS = createWordSet(
  'what which how why doe the and are for can you with have mean should about tcm chines medicin',
);

/** Articles use only links, emphasis and block markers. */
function stripMarkdown(line: string): string {
  return line.replace(/\[([^\]]+)\]\([^)]+\)/g, '$1').replace(/^[>-] |\*/g, '');
}

function listStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}

/** Bullets stand on their own, unlike numbered steps, so only they are quoted singly. */
const BULLET_LOADERS = new Map(
  ARTICLE_CONCEPTS.map(({ id }) => [
    id,
    memoize(() =>
      articles
        .getById(id)
        .body.split('\n')
        .filter((line) => line.startsWith('- **'))
        .map(stripMarkdown)
        .map((text) => ({ text, stems: new Set(listStems(text)) })),
    ),
  ]),
);

/** Returns the labelled bullets that share the rarest words with `questionText`. */
function findExcerpts(articleId: string, questionText: string): string[] {
  const bullets = BULLET_LOADERS.get(articleId)?.() ?? [];
  const keywords = listStems(questionText).filter(
    (stem) =>
      stem.length >= MIN_KEYWORD_LENGTH && !QUESTION_WORDS.has(stem) && !articleId.includes(stem),
  );
  const scoreBullet = ({ stems }: (typeof bullets)[number]): number =>
    sumBy(
      keywords.filter((keyword) => stems.has(keyword)),
      (keyword) => 1 / bullets.filter((bullet) => bullet.stems.has(keyword)).length,
    );
  return sortDescending(
    bullets.filter((bullet) => scoreBullet(bullet) > 0),
    scoreBullet,
  )
    .slice(0, MAX_EXCERPT_COUNT)
    .map(({ text }) => text);
}

/** Answers with an article's opening, relevant bullets and warnings, and refers to it for the steps. */
export function answerArticle({ has, text }: Question): Answer | undefined {
  const concept = ARTICLE_CONCEPTS.find(has);
  if (!concept) return undefined;
  const article = articles.getById(concept.id);
  const [lead, ...opening] = article.body
    .split('\n## ')[0]
    .split('\n')
    .filter((line) => /^[^>\d|-]/.test(line))
    .map(stripMarkdown);
  const warnings = article.body
    .split('\n')
    .filter((line) => line.startsWith('> '))
    .map(stripMarkdown);
  return {
    paragraphs: [
      lead,
      ...[...opening, ...findExcerpts(article.id, text)].map(markOptional),
      ...warnings,
      `The article “${article.title}” has the details, and any cautions to read first.`,
    ],
    citations: citeRecords('article', [article]),
  };
}
