import type { AiTool } from '@fragrant-path/knowledge/api/contract';
import { CHOICE_SEPARATOR, MAX_PROMPT_LENGTH } from '@fragrant-path/knowledge/api/limits';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useConversation } from '../../api/queries/useConversation';
import { Button, IconButton } from '../../components/base/Button';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { useScrollToSection } from '../../components/base/useScrollToSection';
import { getLastMessage } from '../../lib/chat/session';
import { useAppNavigation } from '../../lib/navigation';
import { TOOLS } from '../../lib/tools';
import { useIsOffline } from '../../lib/useIsOffline';
import { setTextDraft, useTextDraft } from '../../store/draftStore';
import { useIsEntitled } from '../../store/entitlementStore';
import { recordAiConsent, useSettingsStore } from '../../store/settingsStore';
import type { ChatSession } from '../../types/history';
import { Composer } from './Composer';
import { ConsentNotice, ConversationIntro } from './ConversationIntro';
import { OfflineNotice } from './OfflineNotice';
import { QuickAnswers } from './QuickAnswers';
import { RequestStatus } from './RequestStatus';
import { Transcript } from './Transcript';

interface ConversationViewProps {
  tool: AiTool;
  sessionId: string;
  /** Undefined until the first message is sent. */
  session: ChatSession | undefined;
  onSent: () => void;
  onRestart: () => void;
}

const PLACEHOLDERS: Record<AiTool, string> = {
  chat: 'Ask a question',
  pattern: 'In your own words',
};

function joinAnswers(answers: string[]): string {
  return answers.filter(Boolean).join(CHOICE_SEPARATOR);
}

export function ConversationView({
  tool,
  sessionId,
  session,
  onSent,
  onRestart,
}: ConversationViewProps): ReactElement {
  const { openScreen } = useAppNavigation();
  const conversation = useConversation(tool, sessionId);
  const isOffline = useIsOffline();
  const isEntitled = useIsEntitled();
  const hasConsent = useSettingsStore((settings) => settings.aiConsentAt !== null);
  const draftKey = session?.id ?? tool;
  const draft = useTextDraft(draftKey);
  const [selectedChoices, setSelectedChoices] = useState<string[]>([]);
  const { scrollRef, onSectionLayout } = useScrollToSection(String(session?.messages.length));

  const lastMessage = session && getLastMessage(session);
  const isUnanswered = lastMessage?.role === 'user';
  const canRequest = isEntitled && !isOffline;
  // An interview alternates strictly, so an unanswered message must be retried first.
  const isBlocked = !canRequest || conversation.isPending || (tool === 'pattern' && isUnanswered);
  const prompt = joinAnswers([...selectedChoices, draft.trim()]);
  useAnnouncement(isUnanswered ? undefined : lastMessage?.text);

  const sendText = (text: string): void => {
    recordAiConsent();
    if (!conversation.sendPrompt(text)) return;
    setSelectedChoices([]);
    setTextDraft(draftKey, '');
    Keyboard.dismiss();
    onSent();
  };
  // A one-tap answer takes any typed text with it. If it cannot be sent yet, it joins the draft.
  const sendShortcut = (text: string): void => {
    const fullPrompt = joinAnswers([prompt, text]);
    if (hasConsent && fullPrompt.length <= MAX_PROMPT_LENGTH) sendText(fullPrompt);
    else setTextDraft(draftKey, joinAnswers([draft.trim(), text]));
  };
  const retryPrompt = (): void => {
    recordAiConsent();
    conversation.retryPrompt();
  };

  const renderFooter = (): ReactElement => {
    if (session?.status === 'concluded')
      return <Button kind="secondary" label="Start again" onPress={onRestart} />;
    if (!isEntitled)
      return <Button label="Subscribe to continue" onPress={() => openScreen('Paywall')} />;
    return (
      <Composer
        placeholder={PLACEHOLDERS[tool]}
        text={draft}
        onChangeText={(text) => setTextDraft(draftKey, text)}
        promptLength={prompt.length}
        hasConsent={hasConsent}
        isBlocked={isBlocked}
        onSend={() => sendText(prompt)}
      />
    );
  };
  const headerAction = session && (
    <IconButton icon="plus" label="New conversation" onPress={onRestart} />
  );

  return (
    <StackScreen title={TOOLS[tool].name} headerAction={headerAction} footer={renderFooter()}>
      {isOffline && session?.status !== 'concluded' && <OfflineNotice draft={draft} />}
      <ScrollBody ref={scrollRef}>
        {session && <Transcript session={session} onLatestExchangeLayout={onSectionLayout} />}
        {!hasConsent && session?.status !== 'concluded' && <ConsentNotice />}
        {!session && !isOffline && <ConversationIntro tool={tool} onSelectStarter={sendShortcut} />}
        {isUnanswered && (
          <RequestStatus
            {...conversation}
            retryLabel={hasConsent ? 'Retry' : 'Agree and retry'}
            canRetry={canRequest}
            onRetry={retryPrompt}
          />
        )}
        {session?.status === 'asking' && (
          <QuickAnswers
            choices={lastMessage?.choices ?? []}
            selectedChoices={selectedChoices}
            onChangeSelection={setSelectedChoices}
            isBlocked={isBlocked}
            onSendAnswer={sendShortcut}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
