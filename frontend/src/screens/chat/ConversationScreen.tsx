import { useState, type ReactElement } from 'react';
import { LoadingScreen } from '../../components/state/LoadingScreen';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { createId } from '../../lib/ids';
import { TOOLS } from '../../lib/tools';
import { useHistoryRecord } from '../../store/historyStore';
import type { ScreenProps } from '../../types/routes';
import { ConversationView } from './ConversationView';

/** Open Chat and Find My Pattern. The route gains the session's id with the first message. */
export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Chat' | 'PatternFinder'>): ReactElement {
  const tool = route.name === 'Chat' ? 'chat' : 'pattern';
  const [newSessionId] = useState(() => createId(tool));
  const sessionId = route.params?.id ?? newSessionId;
  const { record, isLoading } = useHistoryRecord(sessionId);
  const session = record?.tool === tool ? record : undefined;
  if (isLoading) return <LoadingScreen title={TOOLS[tool].name} />;
  if (!session && route.params?.id !== undefined) return <NotFoundScreen />;
  return (
    <ConversationView
      tool={tool}
      sessionId={sessionId}
      session={session}
      onSent={() => navigation.setParams({ id: sessionId })}
      onRestart={() => navigation.replace(route.name)}
    />
  );
}
