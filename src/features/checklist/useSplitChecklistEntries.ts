import { useQueryClient } from '@tanstack/react-query';

import type { ItemSplit } from '@/features/gear';
import { useWriteQueue } from '@/sync';

import { ChecklistActions } from './ChecklistActions';
import type { ChecklistPlan } from './plan';

/** Returns a function that makes each of `plans` follow the split of an item. */
export function useSplitChecklistEntries(plans: ChecklistPlan[]): (split: ItemSplit) => void {
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  return (split) => {
    for (const plan of plans) new ChecklistActions(plan, queue, queryClient).splitEntry(split);
  };
}
