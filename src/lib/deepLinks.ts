export const DEEP_LINK_PREFIX = 'firnline://';

/** Returns the deep link of a navigation path such as `outings/123`. */
export function createDeepLink(path: string): string {
  return DEEP_LINK_PREFIX + path;
}
