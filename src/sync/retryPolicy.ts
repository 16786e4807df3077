import { ApiError, NetworkError, StorageError } from '@/api/errors';

export const MAX_SERVER_ERROR_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * - `transient`: retried without limit.
 * - `serverError`: a 500 or a fault in the app, retried until MAX_SERVER_ERROR_COUNT.
 * - `unauthorized`: the queue waits for the next sign-in.
 * - `refused`: final.
 */
export type FailureKind = 'transient' | 'serverError' | 'unauthorized' | 'refused';

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof NetworkError || error instanceof StorageError) return 'transient';
  if (!(error instanceof ApiError) || error.status === 500) return 'serverError';
  if (error.status === 401) return 'unauthorized';
  if (error.status === 408 || error.status === 429 || error.status > 500) return 'transient';
  return 'refused';
}

export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}
