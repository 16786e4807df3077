import type { QueuedWrite, WriteBatch } from './writeDefinition';

const MAX_BATCH_SIZE = 1_000;

/**
 * Returns the first of `laneWrites` with those that can go in its request: the writes of its key in
 * the run of its type, up to the first one that fails `canBatch`.
 */
export function findBatchWrites(
  laneWrites: readonly QueuedWrite[],
  batch: WriteBatch<unknown>,
  canBatch: (write: QueuedWrite) => boolean,
): QueuedWrite[] {
  const [first] = laneWrites;
  if (!first) return [];
  const key = batch.getKey(first.payload);
  const writes: QueuedWrite[] = [];
  for (const write of laneWrites) {
    if (write.type !== first.type || writes.length === MAX_BATCH_SIZE) break;
    if (batch.getKey(write.payload) !== key) continue;
    if (!canBatch(write)) break;
    writes.push(write);
  }
  return writes;
}
