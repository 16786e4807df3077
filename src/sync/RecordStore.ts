import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { StorageError } from '@/api/errors';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** At most 750 kB of UTF-8. Android cannot read back a value above about 2 MB. */
const CHUNK_LENGTH = 250_000;
const RECORD_SEGMENT = 'record:';
const CHUNK_SEGMENT = 'chunk:';

/** A stored record: its JSON inline, or the keys of the chunks that hold it. */
type Envelope = ({ value: unknown } | { chunkKeys: string[] }) & { version?: number };

interface DecodedRecord {
  value: unknown;
  version: number;
  chunkKeys: string[];
}

export interface RecordFormat {
  /** Stored with each record. A record without one is in format 1. */
  version: number;
  /** Returns `record` in format `version`, or `undefined` to remove it. */
  migrateRecord: (name: string, record: unknown, storedVersion: number) => unknown;
}

/**
 * Named JSON records under one key prefix. Operations run in call order, and a record is replaced
 * atomically: new chunks are written first, and the envelope that names them last.
 */
export class RecordStore {
  private readonly chunkKeysByName = new Map<string, string[]>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly createId: () => string,
    private readonly format: RecordFormat,
  ) {}

  /**
   * Returns every readable record in the current format, and removes unreadable records and
   * unreferenced chunks.
   */
  async readAll(): Promise<Map<string, unknown>> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const textByKey = new Map(await this.storage.multiGet(keys));
    const unusedKeys = new Set(keys);
    const records = new Map<string, unknown>();
    const recordPrefix = this.prefix + RECORD_SEGMENT;
    for (const key of keys.filter((candidate) => candidate.startsWith(recordPrefix))) {
      const record = decodeRecord(key, textByKey);
      if (!record) continue;
      const name = key.slice(recordPrefix.length);
      this.chunkKeysByName.set(name, record.chunkKeys);
      const value = this.migrateRecord(name, record);
      if (value !== undefined) records.set(name, value);
      for (const usedKey of [key, ...record.chunkKeys]) unusedKeys.delete(usedKey);
    }
    await this.removeUnusedKeys([...unusedKeys]);
    return records;
  }

  /** Rejects with StorageError, in which case the previous value is intact. */
  write(name: string, value: unknown): Promise<void> {
    return this.runInOrder(async () => {
      const json = JSON.stringify(value);
      const chunks = json.length > CHUNK_LENGTH ? splitText(json) : [];
      const pairs = chunks.map((chunk): [string, string] => [
        this.prefix + CHUNK_SEGMENT + this.createId(),
        chunk,
      ]);
      const chunkKeys = pairs.map(([key]) => key);
      const content =
        chunks.length > 0 ? `"chunkKeys":${JSON.stringify(chunkKeys)}` : `"value":${json}`;
      const envelope = `{${content},"version":${String(this.format.version)}}`;
      try {
        if (pairs.length > 0) await this.storage.multiSet(pairs);
        await this.storage.multiSet([[this.prefix + RECORD_SEGMENT + name, envelope]]);
      } catch (error) {
        await this.removeUnusedKeys(chunkKeys);
        throw error;
      }
      const replacedKeys = this.chunkKeysByName.get(name) ?? [];
      this.chunkKeysByName.set(name, chunkKeys);
      await this.removeUnusedKeys(replacedKeys);
    });
  }

  remove(...names: string[]): Promise<void> {
    return this.runInOrder(async () => {
      await this.storage.multiRemove(
        names.flatMap((name) => [
          this.prefix + RECORD_SEGMENT + name,
          ...(this.chunkKeysByName.get(name) ?? []),
        ]),
      );
      for (const name of names) this.chunkKeysByName.delete(name);
    });
  }

  /** Waits for the operations already requested. Later ones reject with StorageError. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastOperation;
  }

  /** Ignores a failure to store the result, because the next `readAll` migrates the record again. */
  private migrateRecord(name: string, record: DecodedRecord): unknown {
    if (record.version >= this.format.version) return record.value;
    const value = this.format.migrateRecord(name, record.value, record.version);
    (value === undefined ? this.remove(name) : this.write(name, value)).catch(() => undefined);
    return value;
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(new StorageError(new Error(`store ${this.prefix} is closed`)));
    }
    const result = this.lastOperation.then(operation).catch((error: unknown) => {
      throw new StorageError(error);
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Ignores a failure, because the next `readAll` finds the same keys unused. */
  private async removeUnusedKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys).catch(() => undefined);
  }
}

function decodeRecord(key: string, textByKey: Map<string, string | null>): DecodedRecord | null {
  try {
    const envelope = JSON.parse(textByKey.get(key) ?? '') as Envelope;
    const version = envelope.version ?? 1;
    if ('value' in envelope) return { value: envelope.value, version, chunkKeys: [] };
    const chunks = envelope.chunkKeys.map((chunkKey) => textByKey.get(chunkKey));
    if (chunks.some((chunk) => typeof chunk !== 'string')) return null;
    return { value: JSON.parse(chunks.join('')), version, chunkKeys: envelope.chunkKeys };
  } catch {
    return null;
  }
}

/** Splits between code points, because half of a surrogate pair does not survive UTF-8 storage. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
