import type { QueuedWrite, WriteDefinition } from './writeDefinition';

/** Returns the first of `writes` that is earlier than `write` and creates a resource that it requires. */
export function findPrerequisite(
  write: QueuedWrite,
  writes: readonly QueuedWrite[],
  getDefinition: (write: QueuedWrite) => WriteDefinition,
): QueuedWrite | undefined {
  const requiredKeys = new Set(getDefinition(write).requires?.(write.payload));
  return writes.find(
    (entry) =>
      entry.sequence < write.sequence &&
      getDefinition(entry)
        .creates?.(entry.payload)
        .some((key) => requiredKeys.has(key)),
  );
}
