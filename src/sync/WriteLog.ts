import { z } from 'zod/v3';
import { createStore } from 'zustand';

import type { RecordStore } from './RecordStore';
import type { QueuedWrite } from './writeDefinition';

/** Omits `holdUntil`: Undo does not outlive the process. */
const storedWriteSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  type: z.string(),
  payload: z.custom<object>(),
  createdAt: z.number(),
  serverErrorCount: z.number(),
  failure: z
    .object({
      message: z.string(),
      status: z.number().optional(),
      code: z.string().optional(),
      blockedBy: z.string().optional(),
    })
    .optional(),
});

/** The queue's entries in order. A change is visible in `state` at once and stored afterwards. */
export class WriteLog {
  readonly state = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
  private readonly unstoredIds = new Set<string>();
  private readonly unattemptedIds = new Set<string>();
  private nextSequence = 0;

  constructor(private readonly store: RecordStore) {}

  get writes(): QueuedWrite[] {
    return this.state.getState().writes;
  }

  async load(): Promise<void> {
    const writes = [...(await this.store.readAll()).values()]
      .flatMap((record) => storedWriteSchema.safeParse(record).data ?? [])
      .sort(compareSequences);
    this.nextSequence = (writes.at(-1)?.sequence ?? -1) + 1;
    this.state.setState({ writes });
  }

  findWrite(id: string): QueuedWrite | undefined {
    return this.writes.find((write) => write.id === id);
  }

  isStored(id: string): boolean {
    return !this.unstoredIds.has(id);
  }

  /** Reports whether the write has had no request. That is unknown, and false, for a loaded write. */
  isUnattempted(id: string): boolean {
    return this.unattemptedIds.has(id);
  }

  markAttempted(id: string): void {
    this.unattemptedIds.delete(id);
  }

  /** Rejects with StorageError, after taking the entry back out. */
  async append(entry: Omit<QueuedWrite, 'sequence'>): Promise<void> {
    const write = { ...entry, sequence: this.nextSequence++ };
    this.unstoredIds.add(write.id);
    this.unattemptedIds.add(write.id);
    this.state.setState({ writes: [...this.writes, write] });
    try {
      await this.store.write(write.id, write);
    } catch (error) {
      this.removeFromState(new Set([write.id]));
      throw error;
    } finally {
      this.unstoredIds.delete(write.id);
    }
  }

  /** Does nothing when the entry is gone. */
  async update(id: string, changes: Partial<QueuedWrite>): Promise<void> {
    const current = this.findWrite(id);
    if (!current) return;
    const updated = { ...current, ...changes };
    this.state.setState({
      writes: this.writes.map((write) => (write === current ? updated : write)),
    });
    await this.store.write(id, updated);
  }

  /**
   * Rejects with StorageError, after putting the entries back. Otherwise the next start would
   * replay them over the later writes.
   */
  async remove(...ids: string[]): Promise<void> {
    const removedIds = new Set(ids);
    const writes = this.writes.filter((write) => removedIds.has(write.id));
    if (writes.length === 0) return;
    this.removeFromState(removedIds);
    try {
      await this.store.remove(...removedIds);
    } catch (error) {
      this.state.setState({ writes: [...this.writes, ...writes].sort(compareSequences) });
      throw error;
    }
  }

  close(): Promise<void> {
    return this.store.close();
  }

  private removeFromState(ids: ReadonlySet<string>): void {
    this.state.setState({ writes: this.writes.filter((write) => !ids.has(write.id)) });
  }
}

function compareSequences(first: QueuedWrite, second: QueuedWrite): number {
  return first.sequence - second.sequence;
}
