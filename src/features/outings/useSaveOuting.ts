import { useState } from 'react';

import { getChangedFields, hasChanges } from '@/lib/forms';
import { createId } from '@/lib/id';
import { isWriteOf, useWriteQueue, type QueuedWrite, type WriteDefinition } from '@/sync';

import type { OutingDraft } from './outingForm';
import type { Outing } from './types';
import { createOutingWrite, updateOutingWrite } from './writes';

/**
 * Returns the function that saves the editor's draft and resolves with the outing's id. It updates
 * `stored`, or else creates an outing, and takes the position of `refusedWrite` in the queue.
 */
export function useSaveOuting(
  stored: Outing | undefined,
  refusedWrite: QueuedWrite | undefined,
): (draft: OutingDraft) => Promise<string> {
  const writeQueue = useWriteQueue();
  const [newId] = useState(() =>
    refusedWrite && isWriteOf(refusedWrite, createOutingWrite)
      ? refusedWrite.payload.id
      : createId(),
  );

  async function saveWrite<Payload>(
    definition: WriteDefinition<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<void> {
    if (refusedWrite) await writeQueue.revise(refusedWrite.id, payload);
    else await writeQueue.submit(definition, payload);
  }

  return async ({ summit, fields }) => {
    if (!stored) {
      await saveWrite(createOutingWrite, { id: newId, summit, fields });
      return newId;
    }
    const changes = getChangedFields(stored, fields);
    if (hasChanges(changes)) {
      await saveWrite(updateOutingWrite, { id: stored.id, summit, changes });
    } else if (refusedWrite) {
      await writeQueue.discard(refusedWrite.id);
    }
    return stored.id;
  };
}
