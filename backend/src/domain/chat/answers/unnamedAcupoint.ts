import { formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { mergeAnswers, type Answer } from '../composeReply';
import type { Question } from '../reading/question';
import { findDescribedAcupoint } from '../retrieval/search';
import { answerNamedAcupoints } from './acupoints';

/** Answers "which point is in the dip behind the inner ankle?" from the points' locations. */
export function answerAcupointByLocation(question: Question): Answer | undefined {
  const acupoint = question.has('acupoints') && findDescribedAcupoint(question.text);
  if (!acupoint) return undefined;
  return mergeAnswers(
    { paragraphs: [`The closest match in this guide is ${formatAcupointName(acupoint)}.`] },
    answerNamedAcupoints({ ...question, acupoints: [acupoint] }),
  );
}
