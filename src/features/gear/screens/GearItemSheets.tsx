import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeleteWithUndo } from '@/components/query';
import { MenuSheet, showToast, useConfirm } from '@/components/ui';
import { useChecklistsWithItem, useSplitChecklistEntries } from '@/features/checklist';
import { useSplitKitEntries } from '@/features/kits';
import { getFirstDay, type Outing } from '@/features/outings';
import { useConfirmItemSave } from '@/features/reminders';
import { formatWeekdayDate } from '@/lib/calendarDate';

import { GearItemSheet } from '../form/GearItemSheet';
import { LoanSheet } from '../form/LoanSheet';
import { SplitSheet } from '../form/SplitSheet';
import { EventSheet } from '../history/EventSheet';
import { getItemFields } from '../itemFields';
import type { ItemSplit } from '../split';
import type { GearItem } from '../types';
import { deleteGearItemWrite } from '../writes';

const MAX_NAMED_OUTING_COUNT = 5;

export type ItemSheetName = 'menu' | 'edit' | 'duplicate' | 'event' | 'loan' | 'split';

interface GearItemSheetsProps {
  item: GearItem;
  sheetName: ItemSheetName | null;
  onChange: (sheetName: ItemSheetName | null) => void;
}

function describeAffectedOutings(outings: Outing[]): string {
  const lines = outings
    .slice(0, MAX_NAMED_OUTING_COUNT)
    .map((outing) => `${outing.summit.name}, ${formatWeekdayDate(getFirstDay(outing))}`);
  if (outings.length > lines.length) lines.push(`and ${outings.length - lines.length} more`);
  return ['It comes off your checklist for:', ...lines].join('\n');
}

/** Every sheet of an item's screen. At most one, `sheetName`, is open. */
export function GearItemSheets({ item, sheetName, onChange }: GearItemSheetsProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const plans = useChecklistsWithItem(item.id);
  const deleteWithUndo = useDeleteWithUndo(deleteGearItemWrite);
  const confirmItemSave = useConfirmItemSave();
  const splitChecklistEntries = useSplitChecklistEntries(plans);
  const splitKitEntries = useSplitKitEntries();
  const getSheetProps = (name: ItemSheetName): { isOpen: boolean; onClose: () => void } => ({
    isOpen: sheetName === name,
    onClose: () => onChange(null),
  });

  async function deleteItem(): Promise<void> {
    const isConfirmed =
      plans.length === 0 ||
      (await confirm({
        title: `Delete ${item.name}?`,
        message: describeAffectedOutings(plans.map(({ outing }) => outing)),
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteWithUndo({ id: item.id, name: item.name });
  }

  function updateListsAfterSplit(split: ItemSplit): void {
    splitChecklistEntries(split);
    splitKitEntries(split);
    showToast({
      message: `Split off ${split.newItem.quantity} as a separate item`,
      actionLabel: 'View',
      onAction: () => navigation.navigate('GearItem', { itemId: split.newItem.id }),
    });
  }

  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={item.name}
        actions={[
          {
            label: item.lentUntil ? 'Change the loan' : 'Lend it out',
            icon: 'people-outline',
            onPress: (): void => onChange('loan'),
          },
          item.quantity > 1 && {
            label: 'Split',
            description: 'For pieces of another age or history',
            icon: 'git-branch-outline',
            onPress: (): void => onChange('split'),
          },
          { label: 'Duplicate', icon: 'copy-outline', onPress: (): void => onChange('duplicate') },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteItem },
        ]}
      />
      <GearItemSheet {...getSheetProps('edit')} item={item} onSaved={confirmItemSave} />
      <GearItemSheet
        {...getSheetProps('duplicate')}
        template={{ ...getItemFields(item), name: `${item.name} (copy)`, serialNumber: null }}
        onSaved={confirmItemSave}
      />
      <EventSheet {...getSheetProps('event')} item={item} />
      <LoanSheet {...getSheetProps('loan')} item={item} />
      <SplitSheet {...getSheetProps('split')} item={item} onSplit={updateListsAfterSplit} />
    </>
  );
}
