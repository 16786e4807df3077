import type { ReactElement } from 'react';

import { useDeleteWithUndo } from '@/components/query';
import { useConfirm } from '@/components/ui';
import { useOutingsUsingItem } from '@/features/checklist';
import { getFirstDay, type Outing } from '@/features/outings';
import { useOfferExpiryReminder } from '@/features/reminders';
import { formatWeekdayDate } from '@/lib/calendarDate';

import { GearItemSheet } from '../form/GearItemSheet';
import type { GearItem, GearItemFields } from '../types';
import { deleteGearItemWrite } from '../writes';

const MAX_NAMED_OUTING_COUNT = 5;

export type ItemEditor =
  { mode: 'add'; template?: GearItemFields } | { mode: 'edit'; item: GearItem };

interface ItemEditorSheetsProps {
  editor: ItemEditor | null;
  onChange: (editor: ItemEditor | null) => void;
}

function describeAffectedOutings(outings: Outing[]): string {
  const lines = outings
    .slice(0, MAX_NAMED_OUTING_COUNT)
    .map((outing) => `${outing.summit.name}, ${formatWeekdayDate(getFirstDay(outing))}`);
  if (outings.length > lines.length) lines.push(`and ${outings.length - lines.length} more`);
  return ['It comes off your checklist for:', ...lines].join('\n');
}

/** The Gear tab's add and edit sheets, with Duplicate and Delete. */
export function ItemEditorSheets({ editor, onChange }: ItemEditorSheetsProps): ReactElement {
  const item = editor?.mode === 'edit' ? editor.item : undefined;
  const confirm = useConfirm();
  const outings = useOutingsUsingItem(item?.id);
  const deleteWithUndo = useDeleteWithUndo(deleteGearItemWrite);
  const offerExpiryReminder = useOfferExpiryReminder();

  function closeEditor(): void {
    onChange(null);
  }

  async function deleteItem({ id, name }: GearItem): Promise<void> {
    const isConfirmed =
      outings.length === 0 ||
      (await confirm({
        title: `Delete ${name}?`,
        message: describeAffectedOutings(outings),
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    closeEditor();
    await deleteWithUndo({ id, name });
  }

  return (
    <>
      <GearItemSheet
        isOpen={item !== undefined}
        item={item}
        onClose={closeEditor}
        onUpdated={offerExpiryReminder}
        onDelete={() => item && deleteItem(item)}
        onDuplicate={(fields) => {
          onChange({ mode: 'add', template: { ...fields, name: `${fields.name} (copy)` } });
        }}
      />
      <GearItemSheet
        isOpen={editor?.mode === 'add'}
        template={editor?.mode === 'add' ? editor.template : undefined}
        onClose={closeEditor}
        onCreated={offerExpiryReminder}
      />
    </>
  );
}
