import { ApiError, getErrorMessage, NetworkError, StorageError } from '@/api/errors';

import type { WriteFailure } from './writeDefinition';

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

export function createFailure(error: unknown): WriteFailure {
  const message = getErrorMessage(error);
  return error instanceof ApiError
    ? { message, status: error.status, code: error.code }
    : { message };
}

/** Refusals for a limit that can be freed, or for a time that has not come yet. */
const TEMPORARY_CODE_PATTERN = /_full$|^too_many_|_not_started$/;

/** Returns whether the same request can succeed later. A blocked write waits for its prerequisite. */
export function canRetry({ status, code = '', blockedBy }: WriteFailure): boolean {
  if (blockedBy !== undefined) return false;
  return status === undefined || status >= 500 || TEMPORARY_CODE_PATTERN.test(code);
}

export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}
