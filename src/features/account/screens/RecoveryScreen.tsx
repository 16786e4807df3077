import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { showErrorToast } from '@/components/query';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useIsOnline } from '@/sync';

import { useSessionManager, useSessionState } from '../sessionContext';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  const isOnline = useIsOnline();

  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message="Firnline couldn’t show this screen. Your gear, outings and unsent changes are safe."
        actions={
          <>
            <Button label="Try again" onPress={resetErrorBoundary} />
            {status === 'signedIn' && isOnline && (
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
