import { Children, Component, type ReactNode } from 'react';

import { useServices } from '../state/core/services';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** `retryRender` renders `children` again. The default fallback is empty. */
  renderFallback?: (retryRender: () => void) => ReactNode;
  onError?: (error: unknown) => void;
}

class RenderErrorCatcher extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasFailed ? renderFallback?.(() => this.setState({ hasFailed: false })) : children;
  }
}

/** Logs an error that `children` throw while they render, and shows a fallback instead of them. */
export function ErrorBoundary({ onError, ...props }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();
  const handleError = (error: unknown): void => {
    logger.logError('A component failed to render', error);
    onError?.(error);
  };
  return <RenderErrorCatcher {...props} onError={handleError} />;
}

/** For the sections of several features on one screen: a child that throws is left out, and the others stay. */
export function IsolatedSections({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (child) => <ErrorBoundary>{child}</ErrorBoundary>);
}
