import type { Query } from '@tanstack/react-query';
import { z } from 'zod/v3';

export const syncStateSchema = z.object({
  /** The ETags of the responses that the data was made from. A local update removes them. */
  etags: z.record(z.string()).optional(),
  /** The version of a list that `pullList` loads. A local update keeps it. */
  listVersion: z.string().optional(),
});

/** Says which server data a query holds. It is stored in the query's record. */
export type SyncState = z.infer<typeof syncStateSchema>;

export const syncStates = new WeakMap<Query, SyncState>();
