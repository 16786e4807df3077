import type { ReactElement } from 'react';

import { playHaptic } from '@/lib/haptics';

import { Button } from './Button';
import { resolveConfirmation, useConfirmStore } from './confirm';
import { Dialog } from './Dialog';

function cancelConfirmation(): void {
  resolveConfirmation(false);
}

/** Renders the dialog that `useConfirm` requests. */
export function ConfirmHost(): ReactElement | null {
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <Dialog title={request.title} message={request.message} onClose={cancelConfirmation}>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        size="medium"
        onPress={() => {
          if (request.isDestructive) playHaptic('warning');
          resolveConfirmation(true);
        }}
      />
      <Button
        label={request.cancelLabel ?? 'Cancel'}
        variant="neutral"
        size="medium"
        onPress={cancelConfirmation}
      />
    </Dialog>
  );
}
