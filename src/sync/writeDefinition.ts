import type { NavigationProp } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { UnitSystem } from '@/lib/preferences';
import type { Files } from '@/services';

/** Each lane is its own first-in, first-out queue, so that an upload never delays a tick. */
export const WRITE_LANES = ['data', 'media', 'chat', 'chatMedia', 'alarm'] as const;
export type WriteLane = (typeof WRITE_LANES)[number];

export interface WriteFailure {
  /** The reason, written for users. */
  message: string;
  /** The status and code of the server's answer, if there was one. */
  status?: number;
  code?: string;
  /** The id of the failed write that this one depends on, if that is the cause. */
  blockedBy?: string;
}

/** One queue entry, as stored on the phone. */
export interface QueuedWrite<Payload = unknown> {
  id: string;
  sequence: number;
  type: string;
  payload: Payload;
  createdAt: number;
  serverErrorCount: number;
  /** Epoch milliseconds before which the write is not sent, so that it can be undone. */
  holdUntil?: number;
  failure?: WriteFailure;
}

export type RootNavigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

export interface SendContext<Payload> {
  files: Files;
  /** When the write was queued, in epoch milliseconds. */
  queuedAt: number;
  /** Aborted by `WriteQueue.cancel`. Pass it only to requests without a visible effect, such as uploads. */
  signal: AbortSignal;
  /** Stores partial progress, such as an uploaded photo's id, so that a retry resumes from it. */
  saveProgress: (payload: Payload) => Promise<void>;
}

/** Sends consecutive writes of one type in one request. Writes with different keys must commute. */
export interface WriteBatch<Payload> {
  getKey(payload: Payload): string;
  /** Resolves with those of `payloads` that the server stored. The others are then sent singly. */
  send(client: ApiClient, key: string, payloads: Payload[]): Promise<Payload[]>;
  acknowledge(queryClient: QueryClient, key: string, payloads: Payload[]): void;
}

/** One kind of queued write. `type` and `Payload` are part of the stored format. */
export interface WriteDefinition<Payload = unknown, Result = unknown> {
  type: string;
  /** Defaults to `data`. */
  lane?: WriteLane;
  /** Names the change for users, for example "Add Harness". */
  describe(payload: Payload): string;
  /** Lists for users the values that `describe` leaves out, for example "Weight: 700 g". */
  listDetails?(payload: Payload, unitSystem: UnitSystem): string[];
  /** Must be idempotent: it runs again when a response is lost. */
  send(client: ApiClient, payload: Payload, context: SendContext<Payload>): Promise<Result>;
  /** Puts the server's `result` in the cache, with `updateCachedData`. Must be idempotent. */
  acknowledge(queryClient: QueryClient, payload: Payload, result: Result): void;
  batch?: WriteBatch<Payload>;
  /** Keys of the resources that exist only after this write, for example `gear:<id>`. */
  creates?(payload: Payload): string[];
  /** Keys of the resources that this write refers to. It fails with the write that creates one. */
  requires?(payload: Payload): string[];
  /**
   * Paths of the values that this write sets, for example `gear/<id>/weightG`. Once saved, it
   * supersedes the same paths, and those below them, in earlier writes that are still queued.
   */
  sets?(payload: Payload): string[];
  /** Returns the payload without some of its paths. Without it, a write is superseded whole or not at all. */
  omitPaths?(payload: Payload, isOmitted: (path: string) => boolean): Payload;
  /** Opens the form of a refused write, which saves through `WriteQueue.revise`. */
  openEditor?(navigation: RootNavigation, write: QueuedWrite<Payload>): void;
  /** Returns the write that reverses a discarded one, if a lost response may hide that it was saved. */
  getReversal?(payload: Payload): { definition: WriteDefinition; payload: unknown } | undefined;
  /** Releases what the payload owns, such as files, once the write is acknowledged or discarded. */
  dispose?(payload: Payload, files: Files): Promise<unknown> | undefined;
}

/** Infers `Result` from `send`. Annotate the payload parameter of `describe`. */
export function defineWrite<Payload, Result>(
  definition: WriteDefinition<Payload, Result>,
): WriteDefinition<Payload, Result> {
  return definition;
}

export function isWriteOf<Payload>(
  write: QueuedWrite,
  definition: WriteDefinition<Payload>,
): write is QueuedWrite<Payload> {
  return write.type === definition.type;
}

export function isHeld(write: QueuedWrite): boolean {
  return write.holdUntil !== undefined && write.holdUntil > Date.now();
}

/** Stands for an entry stored by a newer release, so that it is listed as not saved, not dropped. */
export const unknownWriteDefinition: WriteDefinition = {
  type: 'unknown',
  describe: () => 'A change from another version of Firnline',
  send: () => Promise.reject(new Error('write type is not listed in writeDefinitions')),
  acknowledge: () => undefined,
};
