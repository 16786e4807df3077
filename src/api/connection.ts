import { create } from 'zustand';

import { createId } from '@/lib/id';

import type { ApiError } from './errors';

/** How long a request may go without progress. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** Marks the writes of this process, so that it can ignore the events that they cause. */
export const CLIENT_ID = createId().slice(0, 8);

/** Where requests go and on whose behalf. */
export interface ApiConnection {
  baseUrl: string;
  token: string | null;
  /** Called when the server rejects `token` with a 401. */
  onUnauthorized: (error: ApiError) => void;
}

/** The current connection. The session store sets it at start, sign-in and sign-out. */
export const useApiConnection = create<ApiConnection>(() => ({
  baseUrl: '',
  token: null,
  onUnauthorized: () => undefined,
}));

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
