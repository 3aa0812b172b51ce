import { Component, type ReactNode } from 'react';

import { useLocale } from '../state/settings/locale';
import { FailureView } from './failure-view';

interface ErrorBoundaryProps {
  /** `hasRecovered` is true after a retry, when the screen that failed must not open again. */
  children: (hasRecovered: boolean) => ReactNode;
  onError: () => void;
}

interface ErrorBoundaryState {
  status: 'running' | 'failed' | 'recovered';
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <FailureView
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      retryLabel={t('common.retry')}
      onRetry={onRetry}
    />
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { status: 'running' };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: 'failed' };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (this.state.status === 'failed')
      return <CrashScreen onRetry={() => this.setState({ status: 'recovered' })} />;
    return this.props.children(this.state.status === 'recovered');
  }
}
