import { randomUUID } from 'node:crypto';

import { StorageError } from '@/api/errors';
import { MemoryStorage } from '@/testing/MemoryStorage';

import { createRecordFormat } from './migrations/recordFormat';
import { RecordStore } from './RecordStore';

let storage;
const openStore = () =>
  new RecordStore(storage, 'test:', randomUUID, createRecordFormat('local', []));

beforeEach(() => {
  storage = new MemoryStorage();
});

test('keeps every stored value under 1 MB', async () => {
  await openStore().write('inventory', '山'.repeat(2_000_000));

  const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test.each(['', 'x'])('restores emoji at a chunk boundary with prefix "%s"', async (prefix) => {
  const text = prefix + '🧗'.repeat(300_000);
  await openStore().write('notes', text);

  expect((await openStore().readAll()).get('notes') === text).toBe(true);
});

test('removes the chunks of a replaced record', async () => {
  const store = openStore();
  await store.write('inventory', 'x'.repeat(600_000));
  await store.write('inventory', 'small');

  expect(storage.values.size).toBe(1);
});

test('keeps the previous value when a write fails', async () => {
  const store = openStore();
  await store.write('inventory', 'old');
  storage.failingKeyPattern = /record:/;

  await expect(store.write('inventory', 'x'.repeat(600_000))).rejects.toThrow(StorageError);
  expect((await openStore().readAll()).get('inventory')).toBe('old');
});

test('drops a corrupt record and keeps the others', async () => {
  const store = openStore();
  await store.write('first', 1);
  await store.write('second', 2);
  storage.values.set('test:record:first', '{"val');

  expect([...(await openStore().readAll())]).toEqual([['second', 2]]);
});
