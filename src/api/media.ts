import { useMemo } from 'react';

import { getAuthorizationHeaders, useApiConnection } from './connection';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/**
 * Returns the expo-image source for `url`. A server-relative URL gets the API address and the
 * session token; any other URL, such as a local file, is used as is and never sees the token.
 */
export function useMediaSource(url: string | null | undefined): MediaSource | null {
  const { baseUrl, token } = useApiConnection();
  return useMemo(() => {
    if (!url) return null;
    if (!url.startsWith('/')) return { uri: url };
    return { uri: baseUrl + url, headers: getAuthorizationHeaders(token) };
  }, [url, baseUrl, token]);
}
