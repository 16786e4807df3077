import { MemoryStorage } from '@/testing/MemoryStorage';

import { eraseUserStorage } from './storageKeys';

test("erases every version of one user's keys, and no other key", async () => {
  const storage = new MemoryStorage();
  const keptKeys = ['firnline:v1:ben:queue:record:a', 'firnline:v1:preferences'];
  const erasedKeys = ['firnline:v1:anna:queue:record:a', 'firnline:v12:anna:cache:record:b'];
  for (const key of [...keptKeys, ...erasedKeys]) storage.values.set(key, '{}');

  await eraseUserStorage(storage, 'anna');

  expect([...storage.values.keys()]).toEqual(keptKeys);
});
