import { showToast } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useWriteQueue, type WriteDefinition } from '@/sync';

import { showErrorToast } from './showErrorToast';

const TOAST_DURATION_MS = 6_000;
/** Longer than the toast, so that Undo works for as long as it shows. */
const HOLD_MS = TOAST_DURATION_MS + 1_000;

/** Returns a function that queues a held delete, and offers Undo in a toast. */
export function useDeleteWithUndo<Payload extends { name: string }>(
  definition: WriteDefinition<Payload>,
): (payload: Payload) => Promise<void> {
  const queue = useWriteQueue();

  async function undoDelete(writeId: string): Promise<void> {
    const isUndone = await queue.discard(writeId);
    if (!isUndone) showToast({ message: 'Too late to undo: it is already deleted.' });
  }

  return async (payload) => {
    try {
      const writeId = await queue.enqueue(definition, payload, { holdMs: HOLD_MS });
      playHaptic('warning');
      showToast({
        message: `Deleted ${payload.name}`,
        durationMs: TOAST_DURATION_MS,
        actionLabel: 'Undo',
        onAction: () => undoDelete(writeId).catch(showErrorToast),
      });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
