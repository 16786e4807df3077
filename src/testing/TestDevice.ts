import { randomUUID } from 'node:crypto';

import { openUserStore, type QueuedWrite, type UserStore, type WriteDefinition } from '@/sync';

import { createFakeServices } from './fakeServices';
import { MemoryStorage } from './MemoryStorage';

/** A phone without a user interface: storage, connectivity, and one user's cache and queue. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly files = createFakeServices().files;
  readonly problems: string[] = [];
  isOnline = true;
  unauthorizedCount = 0;
  private openStore: UserStore | undefined;

  constructor(private readonly definitions: readonly WriteDefinition[]) {}

  get store(): UserStore {
    if (!this.openStore) throw new Error('TestDevice.start has not been called');
    return this.openStore;
  }

  get writes(): QueuedWrite[] {
    return this.store.writeQueue.state.getState().writes;
  }

  /** Starts or restarts the app for `userId`, whose token is `token-<userId>`. */
  async start(userId = 'anna'): Promise<void> {
    await this.stop();
    this.openStore = await openUserStore({
      userId,
      connection: {
        baseUrl: 'https://api.firnline.test',
        token: `token-${userId}`,
        onUnauthorized: () => {
          this.unauthorizedCount += 1;
        },
      },
      storage: this.storage,
      definitions: this.definitions,
      files: this.files,
      isOnline: () => this.isOnline,
      createId: randomUUID,
      onProblem: (message) => this.problems.push(message),
    });
  }

  async stop(): Promise<void> {
    await this.openStore?.close();
    this.openStore = undefined;
  }

  async reconnect(): Promise<void> {
    this.isOnline = true;
    await this.store.writeQueue.flush();
  }
}
