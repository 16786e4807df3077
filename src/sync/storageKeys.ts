import type { KeyValueStorage } from './RecordStore';

/** The version of the key layout. A record carries the version of its own format. */
const KEY_PREFIX = 'firnline:v1:';
const ANY_KEY_PREFIX_PATTERN = /^firnline:v\d+:/;

export type StorageArea = 'cache' | 'queue' | 'local';

export function getAreaPrefix(userId: string, area: StorageArea): string {
  return `${KEY_PREFIX}${userId}:${area}:`;
}

/** Removes what any release stored for `userId`: one `area`, or all of them. */
export async function eraseUserStorage(
  storage: KeyValueStorage,
  userId: string,
  area?: StorageArea,
): Promise<void> {
  const prefix = area ? `${userId}:${area}:` : `${userId}:`;
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.replace(ANY_KEY_PREFIX_PATTERN, '').startsWith(prefix)),
  );
}
