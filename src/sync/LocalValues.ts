import { createStore } from 'zustand';

import type { RecordStore } from './RecordStore';

/** One user's values that never leave the phone, such as drafts. */
export class LocalValues {
  readonly state = createStore<Record<string, unknown>>(() => ({}));

  constructor(private readonly store: RecordStore) {}

  async load(): Promise<void> {
    this.state.setState(Object.fromEntries(await this.store.readAll()));
  }

  /** `undefined` removes the value. Rejects with StorageError. */
  setValue(name: string, value: unknown): Promise<void> {
    this.state.setState({ [name]: value });
    return value === undefined ? this.store.remove(name) : this.store.write(name, value);
  }

  close(): Promise<void> {
    return this.store.close();
  }
}
