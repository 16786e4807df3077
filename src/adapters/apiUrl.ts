/** Returns the production API's base URL without a trailing slash. Throws unless it is https. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim() ?? '';
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL at build time, but is "${url}"`);
  }
  return url.replace(/\/+$/, '');
}
