import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { StorageError } from '@/api/errors';
import type { Files } from '@/services';

import { findPrerequisite } from './findPrerequisite';
import { LaneRunner, type StepResult } from './LaneRunner';
import { classifyFailure, createFailure, MAX_SERVER_ERROR_COUNT } from './retryPolicy';
import { trimSupersededWrites } from './supersededWrites';
import { findBatchWrites } from './writeBatches';
import {
  isHeld,
  unknownWriteDefinition,
  WRITE_LANES,
  type QueuedWrite,
  type WriteDefinition,
  type WriteLane,
} from './writeDefinition';
import type { WriteLog } from './WriteLog';

/** How long `submit` keeps a user waiting for the server before it leaves the write queued. */
export const SUBMIT_TIMEOUT_MS = 5_000;

export interface WriteQueueDependencies {
  log: WriteLog;
  definitions: readonly WriteDefinition[];
  /** Bound to the token of the queue's owner. */
  client: ApiClient;
  queryClient: QueryClient;
  files: Files;
  flushCache: () => Promise<void>;
  isOnline: () => boolean;
  createId: () => string;
  /** Reports a write that moved to "Not saved", or a storage failure, in words for users. */
  onProblem: (message: string) => void;
}

export type SubmitOutcome = 'saved' | 'queued';

type WriteGroup = readonly [QueuedWrite, ...QueuedWrite[]];

interface Attempt {
  controller: AbortController;
  result: Promise<StepResult>;
}

interface Submission {
  resolve: (outcome: SubmitOutcome) => void;
  reject: (error: unknown) => void;
}

/** One user's unsent writes. docs/offline.md states the rules. */
export class WriteQueue {
  readonly state: WriteLog['state'];
  private readonly log: WriteLog;
  private readonly runners: LaneRunner[];
  private readonly submissions = new Map<string, Submission>();
  /** The requests in flight, by write id. */
  private readonly attempts = new Map<string, Attempt>();
  /** Writes that a batch left unsaved. Each goes singly, to receive its own refusal. */
  private readonly unbatchedWrites = new WeakSet<QueuedWrite>();
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly dependencies: WriteQueueDependencies) {
    this.log = dependencies.log;
    this.state = this.log.state;
    this.runners = WRITE_LANES.map((lane) => new LaneRunner(() => this.sendNextWrite(lane)));
  }

  /**
   * Shows the write at once and resolves with its id when it is stored. Rejects with StorageError.
   * A write with `holdMs` can be discarded until then, and later writes pass it.
   */
  async enqueue<Payload>(
    definition: WriteDefinition<Payload>,
    payload: NoInfer<Payload>,
    { holdMs }: { holdMs?: number } = {},
  ): Promise<string> {
    const id = await this.appendWrite(definition, payload, holdMs);
    void this.runLanes();
    return id;
  }

  /**
   * Queues the write and, when online, waits for the server. A refusal rejects with ApiError and
   * leaves nothing queued, so that the caller can show it where the user acted.
   */
  async submit<Payload>(
    definition: WriteDefinition<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<SubmitOutcome> {
    const id = await this.appendWrite(definition, payload);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<SubmitOutcome>((resolve, reject) => {
        const leaveQueued = (): void => {
          resolve('queued');
        };
        this.submissions.set(id, { resolve, reject });
        timer = setTimeout(leaveQueued, SUBMIT_TIMEOUT_MS);
        void this.flush().then(leaveQueued);
      });
    } finally {
      clearTimeout(timer);
      this.submissions.delete(id);
    }
  }

  /** Sends now, cutting any backoff short. Resolves when every lane is idle or backing off. */
  flush(): Promise<void> {
    for (const runner of this.runners) runner.cancelBackoff();
    return this.runLanes();
  }

  /** Puts failed writes and their dependents back in their original positions. */
  async retry(...ids: string[]): Promise<void> {
    await Promise.all(
      [...this.addDependentIds(ids)].map((writeId) =>
        this.log.update(writeId, { failure: undefined, serverErrorCount: 0 }),
      ),
    );
    void this.flush();
  }

  /** Replaces the payload of a failed write and retries it. */
  async revise(id: string, payload: unknown): Promise<void> {
    await this.log.update(id, { payload });
    await this.retry(id);
  }

  /** Drops writes and their failed dependents. Resolves false when one is in flight or already sent. */
  async discard(...ids: string[]): Promise<boolean> {
    if (ids.some((id) => !this.log.findWrite(id) || this.attempts.has(id))) return false;
    const removedIds = this.addDependentIds(ids);
    const writes = this.log.writes.filter((write) => removedIds.has(write.id));
    const reversals = writes.flatMap(
      (write) => this.getDefinition(write).getReversal?.(write.payload) ?? [],
    );
    await this.removeWrites(writes);
    for (const { definition, payload } of reversals) await this.appendWrite(definition, payload);
    void this.runLanes();
    return true;
  }

  /** Is `discard` for writes that cannot have reached the server. Resolves false if one of `ids` may have. */
  async discardUnattempted(...ids: string[]): Promise<boolean> {
    return ids.every((id) => this.log.isUnattempted(id)) && this.discard(...ids);
  }

  /** Interrupts the write's upload, then discards it. Resolves false when it was saved first. */
  async cancel(id: string): Promise<boolean> {
    const attempt = this.attempts.get(id);
    attempt?.controller.abort();
    await attempt?.result.catch(() => undefined);
    const isDiscarded = await this.discard(id);
    void this.flush();
    return isDiscarded;
  }

  /** Returns the ids of the writes that failed, directly or not, because write `id` did. */
  getDependentIds(id: string): string[] {
    return this.log.writes
      .filter((write) => write.failure?.blockedBy === id)
      .flatMap((write) => [write.id, ...this.getDependentIds(write.id)]);
  }

  getDefinition(write: QueuedWrite): WriteDefinition {
    const definition = this.dependencies.definitions.find(({ type }) => type === write.type);
    return definition ?? unknownWriteDefinition;
  }

  /** Stops sending. Stored entries stay for the next start. */
  async close(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.holdTimer);
    for (const runner of this.runners) runner.cancelBackoff();
    await this.log.close();
  }

  private addDependentIds(ids: string[]): Set<string> {
    return new Set([...ids, ...ids.flatMap((id) => this.getDependentIds(id))]);
  }

  private async appendWrite(
    { type }: WriteDefinition,
    payload: unknown,
    holdMs?: number,
  ): Promise<string> {
    if (!this.dependencies.definitions.some((definition) => definition.type === type)) {
      throw new Error(`write type "${type}" is not listed in writeDefinitions`);
    }
    const id = this.dependencies.createId();
    const createdAt = Date.now();
    const holdUntil = holdMs === undefined ? undefined : createdAt + holdMs;
    await this.log.append({ id, type, payload, createdAt, holdUntil, serverErrorCount: 0 });
    return id;
  }

  private async runLanes(): Promise<void> {
    this.scheduleHoldExpiry();
    await Promise.all(this.runners.map((runner) => runner.run()));
  }

  private scheduleHoldExpiry(): void {
    clearTimeout(this.holdTimer);
    const expiryTimes = this.log.writes.filter(isHeld).map((write) => write.holdUntil ?? 0);
    if (expiryTimes.length === 0 || this.isStopped) return;
    this.holdTimer = setTimeout(() => void this.runLanes(), Math.min(...expiryTimes) - Date.now());
  }

  private async sendNextWrite(lane: WriteLane): Promise<StepResult> {
    const laneWrites = this.log.writes.filter(
      (entry) =>
        !entry.failure && !isHeld(entry) && (this.getDefinition(entry).lane ?? 'data') === lane,
    );
    const [write] = laneWrites;
    if (!write || this.isStopped || !this.log.isStored(write.id)) return 'idle';
    try {
      const prerequisite = findPrerequisite(write, this.log.writes, (entry) =>
        this.getDefinition(entry),
      );
      if (prerequisite?.failure) return await this.blockWrite(write, prerequisite);
      if (prerequisite || !this.dependencies.isOnline()) return 'idle';
      return await this.startAttempt([write, ...this.findBatchFollowers(write, laneWrites)]);
    } catch (error) {
      return this.handleStorageError(error);
    }
  }

  private findBatchFollowers(first: QueuedWrite, laneWrites: QueuedWrite[]): QueuedWrite[] {
    const definition = this.getDefinition(first);
    if (!definition.batch) return [];
    const uncreatedKeys = new Set(
      this.log.writes.flatMap((write) => this.getDefinition(write).creates?.(write.payload) ?? []),
    );
    const canBatch = (write: QueuedWrite): boolean =>
      this.log.isStored(write.id) &&
      !this.unbatchedWrites.has(write) &&
      !definition.requires?.(write.payload).some((key) => uncreatedKeys.has(key));
    return findBatchWrites(laneWrites, definition.batch, canBatch).slice(1);
  }

  private async blockWrite(write: QueuedWrite, prerequisite: QueuedWrite): Promise<StepResult> {
    const description = this.getDefinition(prerequisite).describe(prerequisite.payload);
    const message = `Depends on “${description}”, which was not saved.`;
    await this.log.update(write.id, { failure: { message, blockedBy: prerequisite.id } });
    return 'continue';
  }

  private startAttempt(writes: WriteGroup): Promise<StepResult> {
    for (const { id } of writes) this.log.markAttempted(id);
    const controller = new AbortController();
    const result = this.sendWrites(writes, controller.signal).finally(() => {
      for (const { id } of writes) this.attempts.delete(id);
    });
    for (const { id } of writes) this.attempts.set(id, { controller, result });
    return result;
  }

  private async sendWrites(writes: WriteGroup, signal: AbortSignal): Promise<StepResult> {
    let savedWrites: QueuedWrite[];
    try {
      savedWrites = await this.requestAndAcknowledge(writes, signal);
    } catch (error) {
      return this.handleSendError(writes, error);
    }
    if (this.isStopped) return 'idle';
    await this.dependencies.flushCache();
    const supersededWrites = await trimSupersededWrites(this.log, savedWrites, (write) =>
      this.getDefinition(write),
    );
    await this.removeWrites([...supersededWrites, ...savedWrites]);
    for (const { id } of savedWrites) this.submissions.get(id)?.resolve('saved');
    void this.runLanes();
    return 'continue';
  }

  /** Resolves with the writes that the server stored. */
  private async requestAndAcknowledge(
    writes: WriteGroup,
    signal: AbortSignal,
  ): Promise<QueuedWrite[]> {
    const { client, queryClient, files } = this.dependencies;
    const [first] = writes;
    const definition = this.getDefinition(first);
    if (writes.length === 1 || !definition.batch) {
      const result = await definition.send(client, first.payload, {
        files,
        signal,
        queuedAt: first.createdAt,
        saveProgress: (payload) => this.log.update(first.id, { payload }),
      });
      if (!this.isStopped) definition.acknowledge(queryClient, first.payload, result);
      return [first];
    }
    const key = definition.batch.getKey(first.payload);
    const payloads = writes.map((write) => write.payload);
    const savedPayloads = await definition.batch.send(client, key, payloads);
    if (!this.isStopped) definition.batch.acknowledge(queryClient, key, savedPayloads);
    for (const write of writes) this.unbatchedWrites.add(write);
    return writes.filter((write) => savedPayloads.includes(write.payload));
  }

  private async handleSendError(writes: WriteGroup, error: unknown): Promise<StepResult> {
    const kind = classifyFailure(error);
    if (kind === 'unauthorized') this.isStopped = true;
    if (this.isStopped) return 'idle';
    if (kind === 'transient') return 'retry';

    const [first] = writes;
    const serverErrorCount = first.serverErrorCount + 1;
    if (kind === 'serverError' && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await this.log.update(first.id, { serverErrorCount });
      return 'retry';
    }
    // A refusal usually means that the cached data is out of date.
    void this.dependencies.queryClient.invalidateQueries();
    const submission = this.submissions.get(first.id);
    if (submission) {
      submission.reject(error);
      await this.log.remove(first.id);
    } else {
      const failure = createFailure(error);
      await Promise.all(writes.map(({ id }) => this.log.update(id, { failure })));
      this.dependencies.onProblem(`Not saved: ${failure.message}`);
    }
    void this.runLanes();
    return 'continue';
  }

  private handleStorageError(error: unknown): StepResult {
    if (this.isStopped) return 'idle';
    if (error instanceof StorageError) this.dependencies.onProblem(error.message);
    return 'retry';
  }

  private async removeWrites(writes: readonly QueuedWrite[]): Promise<void> {
    await this.log.remove(...writes.map((write) => write.id));
    for (const write of writes) {
      // A file left behind is harmless, and goes at sign-out.
      await this.getDefinition(write)
        .dispose?.(write.payload, this.dependencies.files)
        ?.catch(() => undefined);
    }
  }
}
