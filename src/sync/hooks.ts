import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Revalidator } from './Revalidator';
import { useUserStore } from './UserStoreProvider';
import type { QueuedWrite, WriteDefinition } from './writeDefinition';
import type { WriteQueue } from './WriteQueue';

export function useRevalidator(): Revalidator {
  return useUserStore().revalidator;
}

export function useWriteQueue(): WriteQueue {
  return useUserStore().writeQueue;
}

/** Returns the entries that match `predicate`, in order. The array changes only when they do. */
export function useQueuedWrites(predicate?: (write: QueuedWrite) => boolean): QueuedWrite[] {
  return useStore(
    useWriteQueue().state,
    useShallow(({ writes }) => (predicate ? writes.filter(predicate) : writes)),
  );
}

/** Returns the unsent, not failed writes of `definitions`, to apply over cached server data. */
export function usePendingWrites(definitions: readonly WriteDefinition[]): QueuedWrite[] {
  return useQueuedWrites(
    (write) => !write.failure && definitions.some(({ type }) => type === write.type),
  );
}

export function useWriteCounts(): { pendingCount: number; failedCount: number } {
  return useStore(
    useWriteQueue().state,
    useShallow(({ writes }) => {
      const failedCount = writes.filter((write) => write.failure).length;
      return { pendingCount: writes.length - failedCount, failedCount };
    }),
  );
}

/**
 * Returns a per-user value that stays on the phone, and its setter, which rejects with
 * StorageError. Setting `undefined` removes it.
 */
export function useLocalValue<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { localValues } = useUserStore();
  const value = useStore(localValues.state, (values) => values[name] as Value | undefined);
  const setValue = useCallback(
    (nextValue: Value | undefined) => localValues.setValue(name, nextValue),
    [localValues, name],
  );
  return [value, setValue];
}
