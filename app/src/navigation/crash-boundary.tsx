import type { ReactNode } from 'react';

import { CrashScreen } from '../features/backup/crash-screen';
import { ErrorBoundary } from './error-boundary';

/** Shows the crash screen instead of `children` that have failed. */
export function CrashBoundary(props: { children: ReactNode; onError?: () => void }): ReactNode {
  return <ErrorBoundary {...props} renderFallback={(retryRender) => <CrashScreen onRetry={retryRender} />} />;
}
