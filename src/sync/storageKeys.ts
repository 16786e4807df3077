import type { KeyValueStorage } from './RecordStore';

/** Changing a stored shape (query key, cached data, write payload) needs a migration from this. */
const FORMAT_VERSION = 1;

export type StorageArea = 'cache' | 'queue' | 'local';

function getUserPrefix(userId: string): string {
  return `firnline:v${String(FORMAT_VERSION)}:${userId}:`;
}

export function getAreaPrefix(userId: string, area: StorageArea): string {
  return `${getUserPrefix(userId)}${area}:`;
}

/** Removes what is stored for `userId`: one `area`, or all of them. */
export async function eraseUserStorage(
  storage: KeyValueStorage,
  userId: string,
  area?: StorageArea,
): Promise<void> {
  const prefix = area ? getAreaPrefix(userId, area) : getUserPrefix(userId);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
