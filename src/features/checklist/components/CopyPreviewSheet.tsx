import { useMemo, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, getRowPosition, ListRow, ListSheet } from '@/components/ui';
import { GearIcon, GearWarningBadge, getGearWarning, useInventory } from '@/features/gear';
import type { Outing } from '@/features/outings';
import { formatCount } from '@/lib/text';

import { useChecklistActions } from '../ChecklistActions';
import { createEntriesFrom } from '../entries';
import type { ChecklistPlan } from '../plan';
import { useChecklists } from '../useChecklists';
import { useEntryWeightFormatter } from '../useEntryWeightFormatter';
import { groupEntriesByCategory } from '../weights';
import { formatOutingTitle, formatQuantity } from '../formatters';

interface CopyPreviewSheetProps {
  plan: ChecklistPlan;
  /** The sheet is closed while this is undefined. */
  source: Outing | undefined;
  onClose: () => void;
}

/** Shows what copying the checklist of `source` would add. */
export function CopyPreviewSheet({ plan, source, onClose }: CopyPreviewSheetProps): ReactElement {
  const formatEntryWeight = useEntryWeightFormatter();
  const actions = useChecklistActions(plan);
  const inventory = useInventory();
  const [sourcePlan] = useChecklists(useMemo(() => (source ? [source] : []), [source]));
  const newEntries = createEntriesFrom(sourcePlan?.data?.entries ?? [], inventory.data).filter(
    (entry) => !plan.listedIds.has(entry.gearItemId),
  );
  const entries = groupEntriesByCategory(newEntries).flatMap((group) => group.entries);
  return (
    <ListSheet
      isOpen={source !== undefined}
      onClose={onClose}
      title={source ? formatOutingTitle(source) : ''}
      subtitle="Gear you still own that isn’t on your list yet."
      data={entries}
      keyExtractor={(entry) => entry.gearItemId}
      renderItem={({ item: entry, index }) => {
        const warning = getGearWarning(entry.item, plan.warningDates);
        return (
          <ListRow
            title={entry.item.name}
            titleSuffix={formatQuantity(entry.quantity)}
            subtitle={warning && <GearWarningBadge warning={warning} />}
            leading={<GearIcon gearType={entry.item.gearType} category={entry.item.category} />}
            trailing={formatEntryWeight([entry])}
            position={getRowPosition(index, entries.length)}
          />
        );
      }}
      ListEmptyComponent={
        <QueryBoundary<unknown>
          isInline
          query={inventory.data && sourcePlan ? sourcePlan : inventory}
        >
          {() => (
            <EmptyState
              isInline
              icon="copy-outline"
              title="Nothing to copy"
              message="That outing has no gear that is missing here."
            />
          )}
        </QueryBoundary>
      }
      footer={
        entries.length > 0 && (
          <Button
            label={`Add ${formatCount(entries.length, 'item')} · ${formatEntryWeight(entries)}`}
            onPress={() => {
              actions.addEntries(entries);
              onClose();
            }}
          />
        )
      }
    />
  );
}
