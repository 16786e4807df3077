import {
  applyEventEffects,
  applyItemUpdate,
  getGearWarning,
  type NewGearItem,
} from '@/features/gear';
import type { CalendarDate } from '@/lib/calendarDate';
import type { UnitSystem } from '@/lib/preferences';
import { formatCount } from '@/lib/text';

import { formatDifferences } from './changeText';
import type { ReversibleUpdate } from './reversibleUpdates';

/** Names the item and its new warning, or the changes if they show no other warning today. */
export function describeWarning(
  { item, update }: ReversibleUpdate,
  today: CalendarDate,
  unitSystem: UnitSystem,
): string {
  const label = getGearWarning(applyItemUpdate(item, update), { today })?.label;
  const isNewWarning = label !== undefined && label !== getGearWarning(item, { today })?.label;
  const details = isNewWarning
    ? [label]
    : formatDifferences({ item, fields: update.changes, events: update.events }, unitSystem);
  return [item.name, ...details].join(' · ');
}

/** `keptCount` is the number of owned items that keep a warning of the import. */
export function describeUndo(
  removedItems: readonly NewGearItem[],
  keptCount: number,
  today: CalendarDate,
): string {
  const warnedCount = removedItems.filter((item) =>
    getGearWarning(applyEventEffects(item), { today }),
  ).length;
  return [
    keptCount > 0 ? `Undone, except for ${formatCount(keptCount, 'warning')}.` : 'Undone.',
    ...(warnedCount > 0 ? [`${formatCount(warnedCount, 'removed item')} had a warning.`] : []),
  ].join(' ');
}
