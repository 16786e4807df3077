import { useRef } from 'react';

import { ApiError, UnknownOutcomeError } from '@/api/errors';
import { getIsOnline } from '@/sync';

interface RecoverableRequest<Result> {
  send: () => Promise<Result>;
  /** Resolves if an earlier `send` took effect. */
  recover: () => Promise<Result>;
  /** Shown while the outcome stays unknown. */
  unknownMessage: string;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

/**
 * Returns a function that sends a request which is never queued. Once a response was lost, each
 * failure is followed by `recover`, because a repeat of a request that took effect may be refused.
 */
export function useOutcomeRecovery(): <Result>(
  request: RecoverableRequest<Result>,
) => Promise<Result> {
  const hasLostResponse = useRef(false);

  return async ({ send, recover, unknownMessage }) => {
    const wasOnline = getIsOnline();
    try {
      return await send();
    } catch (sendError) {
      if (wasOnline && !isRefusal(sendError)) hasLostResponse.current = true;
      if (!hasLostResponse.current) throw sendError;
      return recover().catch((recoveryError: unknown) => {
        throw isRefusal(sendError) && isRefusal(recoveryError)
          ? sendError
          : new UnknownOutcomeError(unknownMessage);
      });
    }
  };
}
