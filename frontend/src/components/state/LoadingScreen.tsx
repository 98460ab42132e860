import type { ReactElement } from 'react';
import { StackScreen } from '../base/Screen';
import { Spinner } from './Spinner';

export function LoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <StackScreen title={title}>
      <Spinner label="Loading" isCentered />
    </StackScreen>
  );
}
