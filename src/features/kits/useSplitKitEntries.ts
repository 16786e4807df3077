import { showErrorToast } from '@/components/query';
import { splitEntryQuantities, type ItemSplit } from '@/features/gear';
import { useWriteQueue } from '@/sync';

import { useKits } from './useKits';
import { updateKitWrite } from './writes';

/** Returns a function that makes every kit follow the split of an item. */
export function useSplitKitEntries(): (split: ItemSplit) => void {
  const queue = useWriteQueue();
  const kits = useKits().data ?? [];
  return (split) => {
    for (const { id, name, entries } of kits) {
      const entry = entries.find(({ gearItemId }) => gearItemId === split.sourceId);
      const quantities = entry && splitEntryQuantities(entry, split);
      if (!quantities) continue;
      const changedEntries = [
        { gearItemId: split.sourceId, ...quantities.kept },
        { gearItemId: split.newItem.id, ...quantities.moved },
      ];
      queue
        .enqueue(updateKitWrite, { id, name, changes: { changedEntries } })
        .catch(showErrorToast);
    }
  };
}
