import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { showErrorToast } from '@/components/query';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useIsOnline } from '@/sync';

import { useSessionManager, useSessionState } from '../sessionContext';

/** Replaces the app after a render error, or when the user's stored data cannot be read. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const sessionManager = useSessionManager();
  const hasSession = 'session' in useSessionState();
  const isOnline = useIsOnline();
  const offlineHint =
    hasSession && !isOnline
      ? ' If this keeps happening, connect to the internet to download your data again.'
      : '';

  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message={`Firnline couldn’t show this screen. Your gear, outings and unsent changes are safe.${offlineHint}`}
        actions={
          <>
            <Button
              label="Try again"
              onPress={() => sessionManager.retryUnreadableSession().then(resetErrorBoundary)}
            />
            {hasSession && isOnline && (
              <Button
                label="Download my data again"
                variant="secondary"
                onPress={() => sessionManager.resetCache().then(resetErrorBoundary, showErrorToast)}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
