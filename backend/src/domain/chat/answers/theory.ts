import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { createNameMatcher } from '@fragrant-path/knowledge/mentions/nameMatcher';
import type { Term } from '@fragrant-path/knowledge/schemas/article';
import { citeRecords } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import type { Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { joinSentences, uncapitalize } from '../wording';
import { findPassages, namesUnsuitableRecord, quotePassages } from './articles';
import { formatKeySigns } from './remedy';

const MAX_TERM_COUNT = 3;
/** These frame a question, as in "what is qi in TCM?", and are seldom its subject. */
const FRAMING_TERM_IDS = new Set(['tcm', 'essential-oil', 'pattern', 'channel']);

export function listSpecificTerms({ getTerms }: Question): Term[] {
  return getTerms().filter(({ id }) => !FRAMING_TERM_IDS.has(id));
}

function defineTerms(terms: readonly Term[]): Answer | undefined {
  const [first, ...others] = terms.slice(0, MAX_TERM_COUNT);
  return (
    first && {
      paragraphs: [first.definition, ...others.map(({ definition }) => markOptional(definition))],
      citations: citeRecords('term', [first, ...others]),
      rewordableText: first.definition,
    }
  );
}

/** Defines `terms`, with any passage that has words of the question which the definitions lack. */
function explainTerms(terms: readonly Term[], question: Question): Answer | undefined {
  if (terms.length === 0) return undefined;
  const passages = findPassages(question)
    .slice(0, 1)
    .filter(({ matchedKeywords }) => {
      const defined = listKeywords(joinSentences(...terms.map(({ definition }) => definition)));
      return matchedKeywords.some((keyword) => !defined.includes(keyword));
    });
  // "Is the Spleen an organ?" is answered by what the term means.
  return question.has('closed-question') && !question.has('cause')
    ? mergeAnswers(defineTerms(terms), quotePassages(passages))
    : mergeAnswers(quotePassages(passages), defineTerms(terms));
}

const getPatternMatcher = memoize(() =>
  createNameMatcher(
    patterns.getAll().map(({ id, name }) => ({ type: 'condition' as const, id, name })),
  ),
);

/** Explains a pattern that the conditions name and the glossary lacks. */
export function answerPatternName(question: Question): Answer | undefined {
  const { has, text, person } = question;
  if (!has('definition') || has('comparison') || has('oil-word') || has('benefit'))
    return undefined;
  const [mention] = getPatternMatcher()(text);
  if (!mention) return undefined;
  const pattern = patterns.getById(mention.id);
  const isInGlossary = question
    .getTerms()
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .some((name) => name.toLowerCase() === pattern.name.toLowerCase());
  if (isInGlossary || namesUnsuitableRecord(pattern.explanation, person)) return undefined;
  return {
    paragraphs: [
      `${pattern.name} is a TCM pattern, which this guide lists under ${uncapitalize(pattern.condition.name)}. ${pattern.explanation}`,
      `Its key signs there are: ${formatKeySigns(pattern, pattern.condition)}. A pattern is a traditional picture, not a medical diagnosis.`,
    ],
    citations: citeRecords('condition', [pattern.condition]),
  };
}

export function answerDefinition(question: Question): Answer | undefined {
  const { has } = question;
  if (has('oil-list') || has('benefit') || has('safety')) return undefined;
  const isImplied =
    has('theory') &&
    !has('oil-word') &&
    !has('food') &&
    (listSpecificTerms(question).length > 1 || !question.getComplaint());
  if (!has('definition') && !has('comparison') && !isImplied) return undefined;
  const terms = listSpecificTerms(question);
  if (terms.length > 0) return explainTerms(terms, question);
  return has('framing-definition') ? defineTerms(question.getTerms().slice(0, 1)) : undefined;
}

/** The fallback for a question that contains a glossary term. */
export function answerTerms(question: Question): Answer | undefined {
  if (question.has('acupoints') && question.has('stated-purpose')) return undefined;
  return (
    explainTerms(listSpecificTerms(question), question) ??
    explainTerms(
      question.getTerms().filter(({ id }) => id === 'channel' || id === 'pattern'),
      question,
    )
  );
}
