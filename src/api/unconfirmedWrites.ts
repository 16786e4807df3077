import { UnknownOutcomeError } from './errors';

const listeners = new Set<() => void>();

/** Calls `listener` when a write that is never queued gets no response. */
export function subscribeToUnconfirmedWrites(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Notifies the listeners, and returns the error to show for the write. */
export function reportUnconfirmedWrite(): UnknownOutcomeError {
  for (const listener of listeners) listener();
  return new UnknownOutcomeError(
    'Firnline didn’t answer, so this may have gone through. Check before you try again.',
  );
}
