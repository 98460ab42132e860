import type { ReactElement } from 'react';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { BodyPicker } from '../../components/domain/BodyPicker';
import { useAppNavigation } from '../../lib/navigation';

export function BodyScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  return (
    <StackScreen title="Find on the body" background="surface">
      <ScrollBody>
        <BodyPicker onSelectRegion={(id) => openScreen('BodyRegion', { id })} />
      </ScrollBody>
    </StackScreen>
  );
}
