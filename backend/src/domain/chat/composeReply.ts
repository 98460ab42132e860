import type { Citation } from '@fragrant-path/knowledge/api/contract';
import { MAX_ANSWER_LENGTH } from '@fragrant-path/knowledge/api/limits';
import { removeDuplicates, removeDuplicatesBy } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { findProtectedSentences } from '../model/protectedSentences';
import type { ChatDraft } from '../model/rewordDraft';

interface Paragraph {
  text: string;
  /** Optional paragraphs are dropped, last first, until the reply fits. None holds a verdict. */
  isOptional?: boolean;
  /** Cited only if the paragraph is kept. */
  citations?: Citation[];
}

/** A string is a required paragraph. Empty and falsy entries are skipped. */
export type ParagraphInput = Paragraph | string | false | undefined;

export interface Answer extends Pick<ChatDraft, 'patternId' | 'blendId' | 'rewordableText'> {
  paragraphs: ParagraphInput[];
  citations?: Citation[];
  isLiterature?: boolean;
}

const MAX_CITATION_COUNT = 6;
const OVERFLOW_NOTE =
  'There wasn’t room for the rest of your question, so please ask it on its own.';

export function markOptional(text: string | false | undefined): ParagraphInput {
  return text && { text, isOptional: true };
}

/** Joins answers in order. The first recipe card and rewordable passage are kept. */
export function mergeAnswers(...candidates: (Answer | false | undefined)[]): Answer {
  const answers = candidates.filter((answer) => !!answer);
  const recipeAnswer = answers.find(({ patternId, blendId }) => patternId ?? blendId);
  return {
    paragraphs: answers.flatMap(({ paragraphs }) => paragraphs),
    citations: answers.flatMap(({ citations = [] }) => citations),
    isLiterature: answers.some(({ isLiterature }) => isLiterature),
    patternId: recipeAnswer?.patternId,
    blendId: recipeAnswer?.blendId,
    rewordableText: answers.find(({ rewordableText }) => rewordableText)?.rewordableText,
  };
}

function listParagraphs({ paragraphs }: Answer): Paragraph[] {
  const nonEmptyParagraphs = paragraphs
    .filter((paragraph): paragraph is Paragraph | string => !!paragraph)
    .map((paragraph) => (typeof paragraph === 'string' ? { text: paragraph } : paragraph));
  const uniqueParagraphs = removeDuplicatesBy(nonEmptyParagraphs, ({ text }) => text);
  // Two parts of a question may give the same warning, once alone and once inside a verdict.
  return uniqueParagraphs.filter(
    ({ text }) =>
      !uniqueParagraphs.some((other) => other.text !== text && other.text.includes(text)),
  );
}

function joinParagraphs(paragraphs: readonly Paragraph[]): string {
  return paragraphs.map(({ text }) => text).join('\n\n');
}

function isWithinLimit(paragraphs: readonly Paragraph[]): boolean {
  return joinParagraphs(paragraphs).length < MAX_ANSWER_LENGTH;
}

export function getAnswerText(answer: Answer): string {
  return joinParagraphs(listParagraphs(answer));
}

/** Drops whole paragraphs, so that no sentence is cut: optional ones first, each kind from the end. */
function fitParagraphs(paragraphs: Paragraph[]): Paragraph[] {
  const removalStack = [
    ...paragraphs.filter(({ isOptional }) => !isOptional),
    ...paragraphs.filter(({ isOptional }) => isOptional),
  ];
  while (!isWithinLimit(removalStack)) removalStack.pop();
  return paragraphs.filter((paragraph) => removalStack.includes(paragraph));
}

/** Keeps as many leading answers as fit with all their required paragraphs. */
function mergeFittingAnswers(answers: readonly Answer[], overflowNote?: Answer): Answer {
  const mergedAnswer = mergeAnswers(...answers, overflowNote);
  const requiredParagraphs = listParagraphs(mergedAnswer).filter(({ isOptional }) => !isOptional);
  return answers.length === 1 || isWithinLimit(requiredParagraphs)
    ? mergedAnswer
    : mergeFittingAnswers(answers.slice(0, -1), { paragraphs: [OVERFLOW_NOTE] });
}

const getAcupointCodes = memoize(() => new Set(acupoints.getAll().map(({ code }) => code)));

/** Answers spell every code as the library does, so the slower findAcupointMentions is not needed. */
function listAcupointCodes(text: string): string[] {
  const candidates = text.match(/\b[A-Z\d][\w-]*(?:\.\d+)?%?/g) ?? [];
  return removeDuplicates(candidates.filter((candidate) => getAcupointCodes().has(candidate)));
}

/** Builds the reply from the answers to each part of a question. */
export function composeReply(answers: readonly Answer[]): ChatDraft {
  const answer = mergeFittingAnswers(answers);
  const { patternId, blendId, rewordableText, citations: recordCitations = [] } = answer;
  const paragraphs = fitParagraphs(listParagraphs(answer));
  const text = joinParagraphs(paragraphs);
  const isRewordable =
    rewordableText !== undefined &&
    text.includes(rewordableText) &&
    findProtectedSentences(rewordableText).length === 0;
  const paperCitations = paragraphs.flatMap(({ citations = [] }) => citations);
  // A reply has one source label, and a literature reply cites nothing but papers.
  const isLiterature =
    paperCitations.length > 0 || (answer.isLiterature && recordCitations.length === 0);
  const uniqueCitations = removeDuplicatesBy(
    isLiterature ? paperCitations : recordCitations,
    ({ ref }) => ref,
  );
  return {
    text,
    sourceType: isLiterature ? 'literature' : 'kb',
    citations: isLiterature ? uniqueCitations : uniqueCitations.slice(0, MAX_CITATION_COUNT),
    acupointCodes: listAcupointCodes(text),
    isModelWritten: false,
    ...(patternId && { patternId }),
    ...(blendId && { blendId }),
    ...(isRewordable && { rewordableText }),
  };
}
