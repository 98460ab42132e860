import { ApiError } from '@fragrant-path/frontend/src/api/backend';
import { REQUEST_TIMEOUT_MS } from '@fragrant-path/frontend/src/api/httpBackend';
import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';
import {
  MIN_QUESTION_COUNT,
  NONE_CHOICE,
  UNSURE_CHOICE,
} from '@fragrant-path/knowledge/api/limits';

const BASE_REPLY: AiReply = {
  text: '',
  sourceType: 'kb',
  citations: [],
  acupointCodes: [],
  isModelWritten: false,
};

const CHAT_ANSWER: AiReply = {
  ...BASE_REPLY,
  text: 'Canned answer: for a headache, try peppermint and press LI4. ZZ99 is not a point.',
  citations: [{ title: 'Peppermint', ref: 'oil:peppermint' }],
  acupointCodes: ['LI4', 'ZZ99'],
};
const UNCITED_ANSWER: AiReply = {
  ...BASE_REPLY,
  text: 'Canned literature answer.',
  sourceType: 'literature',
};
const FOLLOW_UP_QUESTION: AiReply = {
  ...BASE_REPLY,
  text: 'Canned question: which of these apply?',
  choices: ['Chills', 'Worse in wind', NONE_CHOICE, UNSURE_CHOICE],
};
const KNOWN_CONCLUSION: AiReply = {
  ...BASE_REPLY,
  text: 'Canned conclusion.',
  patternId: 'headache-wind-cold',
  confidence: 'medium',
  systemId: 'neurological',
};
const UNKNOWN_CONCLUSION: AiReply = { ...KNOWN_CONCLUSION, patternId: 'no-such-pattern' };

/** Picks a reply by keyword: "429" and "timeout" in either tool, "literature" in chat, "unknown" in an opening. */
export async function sendCannedPrompt({ tool, prompt, messages }: AiRequest): Promise<AiReply> {
  if (prompt.includes('429')) throw new ApiError('rate-limited', 'Canned HTTP 429');
  if (/timeout/i.test(prompt)) {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    throw new ApiError('failed', `Canned timeout after ${REQUEST_TIMEOUT_MS} ms`);
  }
  if (tool === 'chat') return /literature/i.test(prompt) ? UNCITED_ANSWER : CHAT_ANSWER;
  const questionCount = messages.filter(({ role }) => role === 'assistant').length;
  if (questionCount < MIN_QUESTION_COUNT) return FOLLOW_UP_QUESTION;
  return /unknown/i.test(messages[0].text) ? UNKNOWN_CONCLUSION : KNOWN_CONCLUSION;
}
