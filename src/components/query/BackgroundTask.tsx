import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { subscribeToResume } from '@/sync';

interface BackgroundTaskProps {
  /** A hook that stays the same while the component is mounted. */
  useTask: () => void;
}

/** Runs `useTask` without rendering. If it throws, it alone stops, until the app next resumes. */
export function BackgroundTask({ useTask }: BackgroundTaskProps): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={StoppedTask}>
      <RunningTask useTask={useTask} />
    </ErrorBoundary>
  );
}

function RunningTask({ useTask }: BackgroundTaskProps): null {
  useTask();
  return null;
}

function StoppedTask({ resetErrorBoundary }: FallbackProps): null {
  useEffect(() => subscribeToResume(resetErrorBoundary), [resetErrorBoundary]);
  return null;
}
