import type { AiRequest, HistoryMessage } from '@fragrant-path/knowledge/api/contract';
import { describeStatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { ChatSession, Message } from '../../types/history';
import { getStatedProfile } from './statedProfile';

const RECENT_MESSAGE_COUNT = 6;

function toHistoryMessage({ role, text, choices }: Message): HistoryMessage {
  return { role, text, choices };
}

/** Restates an age or caution that the user typed in a message too old to be sent. */
function selectChatHistory(messages: Message[]): HistoryMessage[] {
  const recentMessages = messages.slice(-RECENT_MESSAGE_COUNT).map(toHistoryMessage);
  const stated = getStatedProfile(messages.slice(0, -RECENT_MESSAGE_COUNT));
  if (stated.ageYears === undefined && stated.cautions.length === 0) return recentMessages;
  return [{ role: 'user', text: describeStatedProfile(stated) }, ...recentMessages];
}

/** Builds the request for a session whose last message is the unanswered prompt. It holds only typed text. */
export function buildRequest({ tool, messages }: ChatSession): AiRequest {
  const earlierMessages = messages.slice(0, -1);
  return {
    tool,
    prompt: messages[messages.length - 1].text,
    messages:
      tool === 'pattern'
        ? earlierMessages.map(toHistoryMessage)
        : selectChatHistory(earlierMessages),
  };
}
