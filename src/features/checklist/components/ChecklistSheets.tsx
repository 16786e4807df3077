import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { GearItemSheet, GearPickerSheet, useInventory } from '@/features/gear';
import { KitPickerSheet, SaveKitSheet } from '@/features/kits';

import { useChecklistActions } from '../ChecklistActions';
import { createEntriesFrom, createEntry } from '../entries';
import type { ChecklistPlan } from '../plan';
import type { SharedListKind } from '../sharedList';
import type { ChecklistSheet, OpenSheet } from '../types';
import { BreakdownSheet } from './BreakdownSheet';
import { ChecklistMenu } from './ChecklistMenu';
import { CopyPreviewSheet } from './CopyPreviewSheet';
import { CopySourceSheet } from './CopySourceSheet';
import { EntrySheet } from './EntrySheet';
import { SharePageSheet } from './SharePageSheet';
import { SuggestionsSheet } from './SuggestionsSheet';
import { UnownedItemSheet } from './UnownedItemSheet';
import { WarningsSheet } from './WarningsSheet';

interface ChecklistSheetsProps {
  plan: ChecklistPlan;
  listKind: SharedListKind;
  sheet: ChecklistSheet | null;
  openSheet: OpenSheet;
  onClose: () => void;
}

/** Every sheet of the checklist screen. At most one, `sheet`, is open. */
export function ChecklistSheets({
  plan,
  listKind,
  sheet,
  openSheet,
  onClose,
}: ChecklistSheetsProps): ReactElement {
  const actions = useChecklistActions(plan);
  const inventory = useInventory().data;
  const getSheetProps = (
    name: ChecklistSheet['name'],
  ): { isOpen: boolean; onClose: () => void } => ({
    isOpen: sheet?.name === name,
    onClose,
  });
  const editedEntry =
    sheet && 'gearItemId' in sheet
      ? plan.entries.find((entry) => entry.gearItemId === sheet.gearItemId)
      : undefined;
  const editedItem =
    sheet?.name === 'item' ? inventory?.itemsById.get(sheet.gearItemId) : undefined;
  const kitEntries = createEntriesFrom(plan.entries, inventory).map(
    ({ gearItemId, quantity, wornQuantity }) => ({ gearItemId, quantity, wornQuantity }),
  );
  return (
    <>
      <ChecklistMenu
        {...getSheetProps('menu')}
        plan={plan}
        listKind={listKind}
        openSheet={openSheet}
      />
      <SharePageSheet {...getSheetProps('sharePage')} plan={plan} kind={listKind} />
      <SuggestionsSheet {...getSheetProps('suggestions')} plan={plan} />
      <WarningsSheet {...getSheetProps('warnings')} plan={plan} />
      <BreakdownSheet {...getSheetProps('breakdown')} plan={plan} />
      <EntrySheet
        plan={plan}
        entry={sheet?.name === 'entry' ? editedEntry : undefined}
        openSheet={openSheet}
        onClose={onClose}
      />
      <UnownedItemSheet {...getSheetProps('unownedItem')} plan={plan} entry={editedEntry} />
      <GearItemSheet isOpen={editedItem !== undefined} item={editedItem} onClose={onClose} />
      <GearPickerSheet
        {...getSheetProps('picker')}
        excludedIds={plan.listedIds}
        warningDates={plan.warningDates}
        listHeader={
          <ListGroup>
            <ListRow
              title="Something to rent, borrow or buy"
              leading={<IconTile icon="cart-outline" />}
              hasChevron
              onPress={() => openSheet({ name: 'unownedItem' })}
            />
          </ListGroup>
        }
        onPick={(items) => actions.addEntries(items.map((item) => createEntry(item)))}
      />
      <KitPickerSheet
        {...getSheetProps('kit')}
        warningDates={plan.warningDates}
        onPick={(kit) => actions.addEntries(createEntriesFrom(kit.entries, inventory))}
      />
      <SaveKitSheet
        {...getSheetProps('saveKit')}
        defaultName={plan.outing.summit.name}
        entries={kitEntries}
      />
      <CopySourceSheet
        {...getSheetProps('copy')}
        outingId={plan.outing.id}
        onPick={(source) => openSheet({ name: 'copyPreview', source })}
      />
      <CopyPreviewSheet
        plan={plan}
        source={sheet?.name === 'copyPreview' ? sheet.source : undefined}
        onClose={onClose}
      />
    </>
  );
}
