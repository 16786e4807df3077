import type { Schemas } from './types';

/** An error response of the Firnline server. Its `message` is written for users. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Readonly<Record<string, string>>;

  constructor(status: number, body: Schemas['ErrorBody']) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** A request that got no response from the Firnline server. It may still have been processed. */
export class NetworkError extends Error {
  readonly isTimeout: boolean;

  constructor({ isTimeout }: { isTimeout: boolean } = { isTimeout: false }) {
    super(
      isTimeout
        ? 'Firnline is taking too long to answer. Try again.'
        : 'Can’t reach Firnline. Check your connection and try again.',
    );
    this.name = 'NetworkError';
    this.isTimeout = isTimeout;
  }
}

/** A failed write to the phone's storage. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Couldn’t save on this phone. Free up some storage and try again.', { cause });
    this.name = 'StorageError';
  }
}

/** A change that the app refuses itself, because it would exceed a limit. `message` is for users. */
export class LimitError extends Error {
  override name = 'LimitError';
}

/** A request whose response was lost, so that its effect is unknown. `message` is for users. */
export class UnknownOutcomeError extends Error {
  override name = 'UnknownOutcomeError';
}

/** A file or value that the app cannot use. `message` is for users, and names it. */
export class InputError extends Error {
  override name = 'InputError';
}

/** Returns the text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const isWrittenForUsers =
    error instanceof ApiError ||
    error instanceof NetworkError ||
    error instanceof UnknownOutcomeError ||
    error instanceof StorageError ||
    error instanceof LimitError ||
    error instanceof InputError;
  return isWrittenForUsers ? error.message : 'Something went wrong. Try again.';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Returns whether the server withholds a resource from this user, which no retry changes. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Converts a non-2xx response to an error. A foreign body, as from a proxy, is a network error. */
export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  return isErrorBody(body) ? new ApiError(status, body) : new NetworkError();
}

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body &&
    typeof body.message === 'string'
  );
}
