import type { Schemas } from '@/api/types';
import type { Outing } from '@/features/outings';

export type ChecklistItem = Schemas['ChecklistItem'];

/** Gear that is listed without being in the inventory. */
export type UnownedItem = Schemas['UnownedItem'];
export type Acquisition = Schemas['Acquisition'];

/** What is planned for one item. Whether it is packed is kept apart, in `packedIds`. */
export type Entry = Omit<Schemas['ChecklistEntry'], 'packed'>;

export type EntryOutcome = Schemas['EntryOutcome'];
export type OutcomeReport = Schemas['DebriefEntry'];

export type EntryChanges = Omit<Schemas['ChecklistEntryPatch'], 'packed'>;

/** A tick changes only `packedIds`, so nothing derived from `entries` is computed again. */
export interface CachedChecklist {
  entries: Entry[];
  packedIds: string[];
  dismissedEssentialIds?: string[];
}

/** The sheet that the checklist screen shows. */
export type ChecklistSheet =
  | {
      name:
        | 'menu'
        | 'sharePage'
        | 'picker'
        | 'suggestions'
        | 'warnings'
        | 'breakdown'
        | 'kit'
        | 'saveKit'
        | 'copy';
    }
  | { name: 'entry' | 'item'; gearItemId: string }
  | { name: 'unownedItem'; gearItemId?: string }
  | { name: 'copyPreview'; source: Outing };

export type OpenSheet = (sheet: ChecklistSheet) => void;
