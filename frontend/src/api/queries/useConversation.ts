import type { AiTool } from '@fragrant-path/knowledge/api/contract';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { appendPrompt, appendReply, createSession } from '../../lib/chat/session';
import { historyStore } from '../../store/historyStore';
import { getActivePerson } from '../../store/personStore';
import type { ChatSession } from '../../types/history';
import { ApiError } from '../backend';
import { requestReply } from '../requestReply';
import { useServices } from '../services';

export interface Conversation {
  /** Saves `text` and requests its reply. Returns false, and does nothing, while a request is pending. */
  sendPrompt: (text: string) => boolean;
  retryPrompt: () => void;
  isPending: boolean;
  isRateLimited: boolean;
}

function findSession(sessionId: string): ChatSession | undefined {
  const record = historyStore.useStore.getState().records[sessionId];
  return record && 'messages' in record ? record : undefined;
}

/** A session deleted during its request must stay deleted. */
function saveIfPresent(session: ChatSession): void {
  if (historyStore.useStore.getState().ids.includes(session.id)) historyStore.saveRecord(session);
}

/** The reply is saved even if the screen has closed, and a reopened screen sees the pending request. */
export function useConversation(tool: AiTool, sessionId: string): Conversation {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ['reply', sessionId];
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (session: ChatSession) => requestReply(services, session),
    onSuccess: (reply, session) => saveIfPresent(appendReply(session, reply, getActivePerson())),
    onError: (_error, session) => saveIfPresent({ ...session, status: 'failed' }),
  });

  const submitSession = (session: ChatSession): boolean => {
    if (queryClient.isMutating({ mutationKey }) > 0) return false;
    historyStore.saveRecord(session);
    mutate(session);
    return true;
  };

  return {
    sendPrompt: (text) =>
      submitSession(
        appendPrompt(findSession(sessionId) ?? createSession(sessionId, tool, text), text),
      ),
    retryPrompt: () => {
      const session = findSession(sessionId);
      if (session) submitSession({ ...session, status: 'active' });
    },
    isPending: useIsMutating({ mutationKey }) > 0,
    isRateLimited: error instanceof ApiError && error.code === 'rate-limited',
  };
}
