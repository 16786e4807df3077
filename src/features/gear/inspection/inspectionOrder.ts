import { findLastInspectionDate } from '../incidents';
import { sortByName } from '../inventoryList';
import { isLoadBearing } from '../typeQuestion';
import type { GearItem } from '../types';

/** Returns the load-bearing items that are not retired. */
export function selectInspectedItems(items: readonly GearItem[]): GearItem[] {
  return items.filter((item) => item.condition !== 'retire' && isLoadBearing(item));
}

/**
 * Returns the items of a full inspection: those with an open incident, then the longest
 * uninspected. An interrupted inspection therefore continues where it stopped.
 */
export function listItemsToInspect(items: readonly GearItem[]): GearItem[] {
  const getSortKey = (item: GearItem): string =>
    item.needsInspection ? '0' : `1${findLastInspectionDate(item.events) ?? ''}`;
  return sortByName(selectInspectedItems(items))
    .map((item, nameIndex) => ({ item, nameIndex, sortKey: getSortKey(item) }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) return first.nameIndex - second.nameIndex;
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ item }) => item);
}
