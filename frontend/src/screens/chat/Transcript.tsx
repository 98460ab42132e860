import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { RedFlagBanner, UrgentBanner } from '../../components/domain/UrgentBanner';
import { getStatedProfile } from '../../lib/chat/statedProfile';
import { colors, radii, spacing } from '../../theme/tokens';
import type { ChatSession, Message } from '../../types/history';
import { AnswerCard } from './AnswerCard';
import { AnswerRecipe } from './AnswerRecipe';
import { PatternResultView } from './PatternResultView';

interface TranscriptProps {
  session: ChatSession;
  onLatestExchangeLayout: (event: LayoutChangeEvent) => void;
}

function pairMessages(messages: Message[]): { prompt: Message; reply: Message | undefined }[] {
  return messages.flatMap((prompt, index) => {
    const nextMessage: Message | undefined = messages[index + 1];
    const reply = nextMessage?.role === 'assistant' ? nextMessage : undefined;
    return prompt.role === 'user' ? [{ prompt, reply }] : [];
  });
}

export const Transcript = memo(function Transcript({
  session,
  onLatestExchangeLayout,
}: TranscriptProps): ReactElement[] {
  const statedProfile = useMemo(() => getStatedProfile(session.messages), [session.messages]);
  const exchanges = pairMessages(session.messages);
  return exchanges.map(({ prompt, reply }, index) => {
    const isLatest = index === exchanges.length - 1;
    return (
      <Column key={index} gap="md" onLayout={isLatest ? onLatestExchangeLayout : undefined}>
        <View style={styles.promptBubble}>
          <AppText selectable>{prompt.text}</AppText>
        </View>
        {reply?.isUrgent ? (
          <UrgentBanner advice={reply.text} />
        ) : (
          <RedFlagBanner text={prompt.text} />
        )}
        {reply && !reply.isUrgent && session.tool === 'chat' && (
          <>
            <AnswerCard message={reply} />
            <AnswerRecipe message={reply} statedProfile={statedProfile} isLatest={isLatest} />
          </>
        )}
        {reply && !reply.isUrgent && session.tool === 'pattern' && (
          <Card>
            <AppText>{reply.text}</AppText>
          </Card>
        )}
        {isLatest && session.result && (
          <PatternResultView
            result={session.result}
            statedProfile={statedProfile}
            session={session}
          />
        )}
      </Column>
    );
  });
});

const styles = StyleSheet.create({
  promptBubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.cardOutline,
  },
});
