import type { Schemas } from '@/api/types';

export type ChecklistItem = Schemas['ChecklistItem'];

/** What is planned for one item. Whether it is packed is kept apart, in `packedIds`. */
export type Entry = Omit<Schemas['ChecklistEntry'], 'packed'>;

export type EntryChanges = Omit<Schemas['ChecklistEntryPatch'], 'packed'>;

/** A tick changes only `packedIds`, so nothing derived from `entries` is computed again. */
export interface CachedChecklist {
  entries: Entry[];
  packedIds: string[];
}
