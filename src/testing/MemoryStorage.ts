import type { KeyValueStorage } from '@/sync/RecordStore';

/** AsyncStorage in memory, which outlives a simulated restart and can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Rejects a `multiSet` that includes a matching key. */
  failingKeyPattern: RegExp | undefined;

  getAllKeys: KeyValueStorage['getAllKeys'] = async () => [...this.values.keys()];

  multiGet: KeyValueStorage['multiGet'] = async (keys) =>
    keys.map((key) => [key, this.values.get(key) ?? null]);

  multiSet: KeyValueStorage['multiSet'] = async (pairs) => {
    if (pairs.some(([key]) => this.failingKeyPattern?.test(key))) throw new Error('disk is full');
    // The round trip through UTF-8 corrupts a lone surrogate, as native storage does.
    for (const [key, value] of pairs) this.values.set(key, Buffer.from(value).toString());
  };

  multiRemove: KeyValueStorage['multiRemove'] = async (keys) => {
    for (const key of keys) this.values.delete(key);
  };
}
