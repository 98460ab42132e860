import type { ReactElement } from 'react';
import { useAppNavigation } from '../../lib/navigation';
import { Button } from '../base/Button';
import { StatusMessage } from './StatusMessage';

export function EmptyHistory(): ReactElement {
  const { openScreen } = useAppNavigation();
  return (
    <StatusMessage
      icon="clock"
      title="No saved results yet"
      message="Your chats and results will be kept here, on this device."
    >
      <Button label="Describe how you feel" onPress={() => openScreen('PatternFinder')} />
    </StatusMessage>
  );
}
