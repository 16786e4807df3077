import { isNotFoundError } from './errors';

/** A `catch` handler for a write that no longer matters once its target is gone. */
export function ignoreNotFound(error: unknown): undefined {
  if (!isNotFoundError(error)) throw error;
  return undefined;
}
