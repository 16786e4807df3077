import type { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import type { ApiConnection } from '@/api/connection';
import { getErrorMessage } from '@/api/errors';

import { CachePersister } from './CachePersister';
import { LocalValues } from './LocalValues';
import { storageMigrations } from './migrations';
import { createRecordFormat } from './migrations/recordFormat';
import { createQueryClient } from './queryCache';
import { RecordStore, type KeyValueStorage } from './RecordStore';
import { Revalidator } from './Revalidator';
import { getAreaPrefix, type StorageArea } from './storageKeys';
import { WriteLog } from './WriteLog';
import { WriteQueue, type WriteQueueDependencies } from './WriteQueue';

/** Everything that the phone holds for one user. */
export interface UserStore {
  queryClient: QueryClient;
  revalidator: Revalidator;
  writeQueue: WriteQueue;
  localValues: LocalValues;
  /** Stops sending and storing, and waits for storage operations in progress. */
  close: () => Promise<void>;
}

export interface UserStoreOptions extends Pick<
  WriteQueueDependencies,
  'definitions' | 'files' | 'isOnline' | 'createId' | 'onProblem'
> {
  userId: string;
  /** Fixed for the store's lifetime, so that its writes are never sent with another user's token. */
  connection: ApiConnection;
  storage: KeyValueStorage;
}

/** Loads and migrates the cache, queue and local values of `userId`. It makes no request. */
export async function openUserStore(options: UserStoreOptions): Promise<UserStore> {
  const { userId, connection, storage, ...queueOptions } = options;
  const createRecordStore = (area: StorageArea): RecordStore =>
    new RecordStore(
      storage,
      getAreaPrefix(userId, area),
      options.createId,
      createRecordFormat(area, storageMigrations),
    );

  const client = createApiClient(() => connection);
  const queryClient = createQueryClient();
  const revalidator = new Revalidator(queryClient, client);
  revalidator.start();
  const persister = new CachePersister(queryClient, createRecordStore('cache'), (error) => {
    options.onProblem(getErrorMessage(error));
  });
  const log = new WriteLog(createRecordStore('queue'));
  const localValues = new LocalValues(createRecordStore('local'));
  await Promise.all([persister.start(), log.load(), localValues.load()]);

  const writeQueue = new WriteQueue({
    ...queueOptions,
    log,
    queryClient,
    client,
    flushCache: () => persister.flush(),
  });
  const close = async (): Promise<void> => {
    await Promise.all([writeQueue.close(), persister.close(), localValues.close()]);
    queryClient.clear();
  };
  return { queryClient, revalidator, writeQueue, localValues, close };
}
