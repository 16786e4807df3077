import { useWriteQueue } from '@/sync';

import type { GearItem, GearItemPatch } from './types';
import { updateGearItemWrite } from './writes';

/** Returns a function that queues `changes` to `item`, and rejects if they cannot be stored. */
export function useUpdateItem({
  id,
  name,
}: GearItem): (changes: GearItemPatch) => Promise<unknown> {
  const queue = useWriteQueue();
  return (changes) => queue.enqueue(updateGearItemWrite, { id, name, changes });
}
