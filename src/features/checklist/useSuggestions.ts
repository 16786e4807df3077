import { useMemo } from 'react';

import { showErrorToast } from '@/components/query';
import { useInventory } from '@/features/gear';
import { useWriteQueue } from '@/sync';

import { getEssentialId } from './essentials';
import type { ChecklistPlan } from './plan';
import { buildSuggestionReport, type Suggestion, type SuggestionReport } from './suggestions';
import { useDismissedIds } from './useDismissals';
import { setDismissedWrite } from './writes';

export interface Suggestions extends SuggestionReport {
  dismissedSuggestions: Suggestion[];
  setDismissed: (suggestion: Suggestion, isDismissed: boolean) => void;
}

/** Returns undefined until the inventory has loaded. */
export function useSuggestions(plan: ChecklistPlan): Suggestions | undefined {
  const inventory = useInventory().data;
  const queue = useWriteQueue();
  const dismissedIds = useDismissedIds(plan.outing.id);
  const report = useMemo(
    () => inventory && buildSuggestionReport(plan, inventory.items),
    [plan, inventory],
  );
  if (!report) return undefined;

  const checkDismissed = ({ essential }: Suggestion): boolean =>
    !essential.isRequired && dismissedIds.includes(getEssentialId(essential));
  return {
    ...report,
    suggestions: report.suggestions.filter((suggestion) => !checkDismissed(suggestion)),
    dismissedSuggestions: report.suggestions.filter(checkDismissed),
    setDismissed: ({ essential }, isDismissed): void => {
      const payload = {
        outingId: plan.outing.id,
        essentialIds: [getEssentialId(essential)],
        isDismissed,
      };
      queue.enqueue(setDismissedWrite, payload).catch(showErrorToast);
    },
  };
}
