import type { AiRequest, HistoryMessage } from '@fragrant-path/knowledge/api/contract';

/** Returns the earlier messages followed by the prompt. */
export function getConversation({ prompt, messages }: AiRequest): HistoryMessage[] {
  return [...messages, { role: 'user', text: prompt }];
}

export function listUserTexts(messages: readonly HistoryMessage[]): string[] {
  return messages.filter(({ role }) => role === 'user').map(({ text }) => text);
}
