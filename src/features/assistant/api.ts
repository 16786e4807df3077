import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';

import { apiClient } from '@/api/client';
import { getAuthorizationHeaders, REQUEST_TIMEOUT_MS, useApiConnection } from '@/api/connection';
import { ApiError, createResponseError, NetworkError } from '@/api/errors';
import { cursorPaging } from '@/api/pagination';
import { keepOffline } from '@/sync';

import { createEventParser, type AnswerEvent } from './eventStream';
import type { Question } from './types';

export const turnsQuery = infiniteQueryOptions({
  queryKey: ['assistant', 'turns'],
  queryFn: ({ pageParam, signal }) =>
    apiClient.get('/assistant/turns', { query: { cursor: pageParam }, signal }),
  ...cursorPaging,
  ...keepOffline('recent'),
});

export const quotaQuery = queryOptions({
  queryKey: ['assistant', 'quota'],
  queryFn: () => apiClient.get('/assistant/quota'),
});

export async function deleteTurns(): Promise<void> {
  await apiClient.delete('/assistant/turns');
}

export function isLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 429;
}

/**
 * Passes each event of the answer to `onEvent`, and resolves after the `end` event. Rejects with
 * ApiError, or with NetworkError if the stream breaks, is aborted through `controller`, or is
 * silent for REQUEST_TIMEOUT_MS.
 */
export async function streamAnswer(
  question: Question,
  controller: AbortController,
  onEvent: (event: AnswerEvent) => void,
): Promise<void> {
  let isTimeout = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      isTimeout = true;
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  }

  try {
    restartTimer();
    const reader = await openStream(question, controller.signal);
    const parseEvents = createEventParser();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || controller.signal.aborted) throw new Error('stream closed before the end event');
      restartTimer();
      for (const event of parseEvents(value)) {
        onEvent(event);
        if (event.name === 'end') return;
      }
    }
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError({ isTimeout });
  } finally {
    clearTimeout(timer);
  }
}

async function openStream(
  question: Question,
  signal: AbortSignal,
): Promise<ReadableStreamDefaultReader<Uint8Array>> {
  const { baseUrl, token, onUnauthorized } = useApiConnection.getState();
  const response = await fetch(`${baseUrl}/assistant`, {
    method: 'POST',
    headers: { ...getAuthorizationHeaders(token), 'Content-Type': 'application/json' },
    body: JSON.stringify(question),
    signal,
  });
  if (response.ok && response.body) return response.body.getReader();

  const error = createResponseError(response.status, await response.json());
  if (error instanceof ApiError && error.status === 401) onUnauthorized(error);
  throw error;
}
