import type { ReactElement } from 'react';
import { useAppNavigation } from '../../lib/navigation';
import { Button } from '../base/Button';
import { StackScreen } from '../base/Screen';
import { StatusMessage } from './StatusMessage';

export function NotFoundScreen(): ReactElement {
  const { openTab } = useAppNavigation();
  return (
    <StackScreen title="Not found" background="surface">
      <StatusMessage
        isError
        icon="search"
        title="We can’t find that page"
        message="The link may be mistyped, or what it pointed to has been deleted."
      >
        <Button label="Go to Home" onPress={() => openTab('Home')} />
      </StatusMessage>
    </StackScreen>
  );
}
