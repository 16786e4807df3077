import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares JSON values by content. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return Object.is(replaceEqualDeep(first, second), first);
}
