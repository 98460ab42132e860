import type { AiReply, AiTool } from '@fragrant-path/knowledge/api/contract';
import { MAX_QUESTION_COUNT, MIN_QUESTION_COUNT } from '@fragrant-path/knowledge/api/limits';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import type { ChatSession, Message, PatternResult } from '../../types/history';
import type { Person } from '../../types/records';
import { toPatternLink, toSavedPattern } from '../savedResults';
import { getStatedProfile } from './statedProfile';

const MAX_TITLE_LENGTH = 60;

export function createSession(id: string, tool: AiTool, firstPrompt: string): ChatSession {
  const characters = [...firstPrompt.replace(/\s+/g, ' ')];
  const title =
    characters.slice(0, MAX_TITLE_LENGTH).join('') +
    (characters.length > MAX_TITLE_LENGTH ? '…' : '');
  return { id, tool, title, createdAt: new Date().toISOString(), status: 'active', messages: [] };
}

export function appendPrompt(session: ChatSession, text: string): ChatSession {
  const message: Message = { role: 'user', text, citations: [], at: new Date().toISOString() };
  return { ...session, status: 'active', messages: [...session.messages, message] };
}

export function getLastMessage({ messages }: ChatSession): Message {
  return messages[messages.length - 1];
}

export function countQuestions({ messages }: ChatSession): number {
  return messages.filter(({ choices }) => choices?.length).length;
}

/** True if `reply` ends an interview before the minimum number of questions. */
export function isPrematureConclusion(session: ChatSession, reply: AiReply): boolean {
  const isConclusion = session.tool === 'pattern' && !reply.choices?.length && !reply.isUrgent;
  return isConclusion && countQuestions(session) < MIN_QUESTION_COUNT;
}

function getSymptomLabels(symptomIds: string[] = []): string[] {
  return symptomIds.flatMap((id) => symptoms.findById(id)?.label ?? []);
}

function buildPatternResult(
  session: ChatSession,
  reply: Partial<AiReply>,
  person: Person | undefined,
): PatternResult {
  const pattern = patterns.findById(reply.patternId ?? '');
  const runnerUp = patterns.findById(reply.runnerUpPatternId ?? '');

  return {
    createdAt: new Date().toISOString(),
    pattern: pattern ? toSavedPattern(pattern, person, getStatedProfile(session.messages)) : null,
    confidence: reply.confidence ?? 'low',
    systemId: reply.systemId,
    supportingSigns: getSymptomLabels(reply.supportingSymptomIds),
    opposingSigns: [
      ...getSymptomLabels(reply.conflictingSymptomIds),
      ...getSymptomLabels(reply.absentSymptomIds).map((label) => `Missing: ${label.toLowerCase()}`),
    ],
    runnerUp: runnerUp && toPatternLink(runnerUp),
  };
}

export function appendReply(
  session: ChatSession,
  reply: AiReply,
  person: Person | undefined,
): ChatSession {
  const { text, citations, sourceType, choices, isModelWritten, isUrgent, patternId, blendId } =
    reply;
  const message: Message = {
    role: 'assistant',
    at: new Date().toISOString(),
    text,
    citations,
    sourceType,
    choices,
    isModelWritten,
    isUrgent,
    patternId,
    blendId,
  };
  const messages = [...session.messages, message];
  if (session.tool === 'chat') return { ...session, messages, status: 'active' };
  if (isUrgent) return { ...session, messages, status: 'concluded' };
  if (!choices?.length)
    return {
      ...session,
      messages,
      status: 'concluded',
      result: buildPatternResult(session, reply, person),
    };
  if (countQuestions(session) < MAX_QUESTION_COUNT)
    return { ...session, messages, status: 'asking' };
  // A question past the maximum is dropped, and the interview ends without a match.
  return {
    ...session,
    status: 'concluded',
    result: buildPatternResult(session, { systemId: reply.systemId }, person),
  };
}
