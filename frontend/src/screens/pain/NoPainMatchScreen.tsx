import { describePainSelection } from '@fragrant-path/knowledge/pain/describeSelection';
import type { PainSelection } from '@fragrant-path/knowledge/pain/evaluatePain';
import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { StatusMessage } from '../../components/state/StatusMessage';
import { useAppNavigation } from '../../lib/navigation';
import { TOOLS } from '../../lib/tools';
import { setTextDraft, useTextDraft } from '../../store/draftStore';

export function NoPainMatchScreen({
  selection,
  onEdit,
}: {
  selection: PainSelection;
  onEdit: () => void;
}): ReactElement {
  const { openScreen } = useAppNavigation();
  const unsentText = useTextDraft('chat');
  const openPrefilledChat = (): void => {
    const description = describePainSelection(selection);
    if (!unsentText.includes(description))
      setTextDraft('chat', `${unsentText}\n${description}`.trim());
    openScreen('Chat');
  };
  return (
    <StackScreen
      title={TOOLS.pain.name}
      background="surface"
      footer={<Button label="Ask in Open Chat" onPress={openPrefilledChat} />}
    >
      <ScrollBody>
        <StatusMessage
          icon="compass"
          title="No pattern matches"
          message="None of our patterns fits this kind of pain in this place. Open Chat can take it from here, with your answers filled in."
        >
          <Button kind="secondary" label="Change my answers" onPress={onEdit} />
        </StatusMessage>
      </ScrollBody>
    </StackScreen>
  );
}
