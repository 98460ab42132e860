import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';
import {
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
  NONE_CHOICE,
  UNSURE_CHOICE,
} from '@fragrant-path/knowledge/api/limits';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import type { Finding } from '@fragrant-path/knowledge/symptoms/findings';
import { askForComplaint } from './askForComplaint';
import type { Question } from './chips';
import { chooseQuestion } from './chooseQuestion';
import { drawConclusion, type Conclusion } from './drawConclusion';
import { rankHypotheses, type Hypothesis } from './hypotheses';
import { readTranscript, type Transcript } from './readTranscript';

/** Keeps to MIN_QUESTION_COUNT when the description left no chip to offer. */
const OPEN_QUESTION: Question = { text: 'Have you noticed anything else?', symptomIds: [] };

function findNextQuestion(
  hypotheses: readonly Hypothesis[],
  transcript: Transcript,
  { confidence }: Conclusion,
): Question | undefined {
  const askedCount = transcript.questionTexts.length;
  const isQuestionRequired = askedCount < MIN_QUESTION_COUNT;
  if (askedCount >= MAX_QUESTION_COUNT || (confidence === 'high' && !isQuestionRequired))
    return undefined;
  const question =
    hypotheses.length > 0 ? chooseQuestion(hypotheses, transcript) : askForComplaint(transcript);
  return question ?? (isQuestionRequired ? OPEN_QUESTION : undefined);
}

/** Returns the next question of a Find My Pattern interview, or its result. Keeps no state. */
export function advanceInterview(
  request: AiRequest,
  modelFindings: readonly Finding[] = [],
): AiReply {
  const transcript = readTranscript(request, modelFindings);
  const hypotheses = rankHypotheses(transcript);
  const conclusion = drawConclusion(hypotheses, transcript);
  const question = findNextQuestion(hypotheses, transcript, conclusion);
  const content = question
    ? {
        text: question.text,
        choices: [
          ...question.symptomIds.map((id) => symptoms.getById(id).label),
          NONE_CHOICE,
          UNSURE_CHOICE,
        ],
      }
    : conclusion;
  return { ...content, sourceType: 'kb', citations: [], acupointCodes: [], isModelWritten: false };
}
