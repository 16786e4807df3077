import type { KeyValueStorage } from '@/sync/RecordStore';

/** AsyncStorage in memory, which outlives a simulated restart and can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Rejects a `multiSet` or `multiRemove` that includes a matching key. */
  failingKeyPattern: RegExp | undefined;

  getAllKeys: KeyValueStorage['getAllKeys'] = async () => [...this.values.keys()];

  multiGet: KeyValueStorage['multiGet'] = async (keys) =>
    keys.map((key) => [key, this.values.get(key) ?? null]);

  multiSet: KeyValueStorage['multiSet'] = async (pairs) => {
    this.checkWritable(pairs.map(([key]) => key));
    // The round trip through UTF-8 corrupts a lone surrogate, as native storage does.
    for (const [key, value] of pairs) this.values.set(key, Buffer.from(value).toString());
  };

  multiRemove: KeyValueStorage['multiRemove'] = async (keys) => {
    this.checkWritable(keys);
    for (const key of keys) this.values.delete(key);
  };

  private checkWritable(keys: readonly string[]): void {
    if (keys.some((key) => this.failingKeyPattern?.test(key))) throw new Error('disk is full');
  }
}
