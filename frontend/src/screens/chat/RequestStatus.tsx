import type { ReactElement } from 'react';
import type { Conversation } from '../../api/queries/useConversation';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Spinner } from '../../components/state/Spinner';

const FAILURE = {
  title: 'No answer came back',
  message: 'Your message is saved. Check your connection and retry.',
};
const RATE_LIMIT = {
  title: 'Try again later',
  message: 'The hourly limit on questions has been reached. Your message is saved.',
};

interface RequestStatusProps extends Pick<Conversation, 'isPending' | 'isRateLimited'> {
  retryLabel: string;
  canRetry: boolean;
  onRetry: () => void;
}

/** Shown below a prompt that has no reply yet. */
export function RequestStatus({
  isPending,
  isRateLimited,
  retryLabel,
  canRetry,
  onRetry,
}: RequestStatusProps): ReactElement {
  if (isPending) return <Spinner label="Waiting for the answer" />;
  return (
    <Banner isAlert {...(isRateLimited ? RATE_LIMIT : FAILURE)}>
      <Button kind="secondary" label={retryLabel} isDisabled={!canRetry} onPress={onRetry} />
    </Banner>
  );
}
