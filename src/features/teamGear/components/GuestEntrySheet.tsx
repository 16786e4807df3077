import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { showErrorToast, SubmitErrorNotice } from '@/components/query';
import {
  Button,
  ButtonRow,
  ChipGroup,
  ListGroup,
  Sheet,
  showToast,
  SwitchRow,
} from '@/components/ui';
import {
  BLANK_ITEM_FIELDS,
  BriefItemFields,
  NameField,
  useGearItemForm,
  type GearItemFields,
} from '@/features/gear';
import { getChangedFields, hasChanges } from '@/lib/forms';
import { createId } from '@/lib/id';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';

import type { TeamEntry } from '../team';
import { putGuestEntryWrite, removeGuestEntryWrite, updateGuestEntryWrite } from '../writes';

interface GuestEntrySheetProps {
  outing: Schemas['Outing'];
  /** The entry to edit. Without it the sheet adds one. */
  entry: TeamEntry | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds or edits team gear that a guest brings. */
export function GuestEntrySheet(props: GuestEntrySheetProps): ReactElement {
  return <GuestEntrySheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function GuestEntrySheetContent({
  outing: { id: outingId, guests = [] },
  entry,
  isOpen,
  onClose,
}: GuestEntrySheetProps): ReactElement {
  const queue = useWriteQueue();
  const [newId] = useState(createId);
  const stored = { guestId: entry?.ownerId ?? guests[0]?.id ?? '', packed: entry?.packed ?? false };
  const [edits, setEdits] = useState<Partial<typeof stored>>({});
  const { guestId, packed } = { ...stored, ...edits };
  const editedFields = getChangedFields(stored, edits);
  const { form, shownFields, submitForm } = useGearItemForm(
    { ...BLANK_ITEM_FIELDS, ...(entry && { ...entry.item, quantity: entry.quantity }) },
    saveFields,
  );

  async function saveFields(fields: GearItemFields): Promise<void> {
    const { name, category, weightG, gearType, isWeightEstimated, quantity } = fields;
    const itemFields = { name, category, weightG, gearType, isWeightEstimated };
    if (entry) {
      const changes = {
        ...getChangedFields(shownFields, { ...itemFields, quantity }),
        ...editedFields,
      };
      const payload = { outingId, gearItemId: entry.gearItemId, name, changes };
      if (hasChanges(changes)) await queue.submit(updateGuestEntryWrite, payload);
    } else {
      const newEntry: TeamEntry = {
        gearItemId: newId,
        ownerId: guestId,
        carrierId: guestId,
        quantity,
        packed,
        item: { ...itemFields, isConsumable: false, condition: 'good', expiresOn: null },
      };
      await queue.submit(putGuestEntryWrite, { outingId, entry: newEntry });
    }
    onClose();
  }

  function removeEntry(removedEntry: TeamEntry): void {
    const payload = { outingId, entry: removedEntry };
    queue.enqueue(removeGuestEntryWrite, payload).catch(showErrorToast);
    showToast({
      message: `Removed ${removedEntry.item.name}`,
      actionLabel: 'Undo',
      onAction: () => queue.enqueue(putGuestEntryWrite, payload).catch(showErrorToast),
    });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title="A guest’s gear"
      subtitle="Firnline can’t check its age or condition. Ask them."
      isDirty={form.formState.isDirty || hasChanges(editedFields)}
      footer={
        <ButtonRow>
          {entry && (
            <Button label="Remove" variant="dangerSecondary" onPress={() => removeEntry(entry)} />
          )}
          <Button
            label={entry ? 'Save' : 'Add to team gear'}
            isLoading={form.formState.isSubmitting}
            onPress={() => submitForm()}
          />
        </ButtonRow>
      }
    >
      <SubmitErrorNotice control={form.control} />
      <NameField form={form} />
      <ChipGroup
        label="Brought by"
        options={guests.map((guest) => ({ value: guest.id, label: guest.name }))}
        value={guestId}
        onChange={(value) => setEdits({ ...edits, guestId: value })}
      />
      <BriefItemFields form={form} />
      <ListGroup>
        <SwitchRow
          title="They have packed it"
          value={packed}
          onChange={(value) => setEdits({ ...edits, packed: value })}
        />
      </ListGroup>
    </Sheet>
  );
}
