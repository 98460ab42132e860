import { Component, type ReactElement, type ReactNode } from 'react';
import { Button } from '../base/Button';
import { StatusMessage } from './StatusMessage';

export function FailureMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <StatusMessage
      isError
      icon="warning"
      title="Something went wrong"
      message="Your saved results and notes have not been changed."
    >
      <Button label="Retry" onPress={onRetry} />
    </StatusMessage>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Wraps the failure message, for example in a screen with a back button. */
  renderFrame?: (message: ReactElement) => ReactElement;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    const message = <FailureMessage onRetry={() => this.setState({ hasError: false })} />;
    return this.props.renderFrame?.(message) ?? message;
  }
}
