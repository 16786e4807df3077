import { useState, type ReactElement } from 'react';

import { SubmitErrorNotice } from '@/components/query';
import { Button, Sheet } from '@/components/ui';
import {
  BLANK_ITEM_FIELDS,
  BriefItemFields,
  NameField,
  useGearItemForm,
  type GearItemFields,
} from '@/features/gear';
import { getChangedFields, hasChanges } from '@/lib/forms';
import { useOpenCount } from '@/lib/useOpenCount';

import { toInventoryItem, toUnownedItem } from '../acquisition';
import { useChecklistActions } from '../ChecklistActions';
import { createUnownedEntry } from '../entries';
import type { ChecklistPlan } from '../plan';
import type { Acquisition, Entry } from '../types';
import { AcquisitionField } from './AcquisitionField';

interface UnownedItemSheetProps {
  plan: ChecklistPlan;
  /** The entry to edit. Without it the sheet adds one. */
  entry: Entry | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds or edits an entry that has no inventory item. */
export function UnownedItemSheet(props: UnownedItemSheetProps): ReactElement {
  return <UnownedItemSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function UnownedItemSheetContent({
  plan,
  entry,
  isOpen,
  onClose,
}: UnownedItemSheetProps): ReactElement {
  const actions = useChecklistActions(plan);
  const initialAcquisition = entry?.item.acquisition ?? 'rent';
  const [chosenAcquisition, setAcquisition] = useState<Acquisition>();
  const acquisition = chosenAcquisition ?? initialAcquisition;
  const { form, shownFields, submitForm } = useGearItemForm(
    { ...BLANK_ITEM_FIELDS, ...(entry && toInventoryItem(entry)) },
    saveFields,
  );

  function saveFields(fields: GearItemFields): Promise<void> {
    const { quantity } = fields;
    const unownedItem = toUnownedItem(fields, acquisition);
    if (entry) {
      const itemChanges = getChangedFields(
        toUnownedItem(shownFields, initialAcquisition),
        unownedItem,
      );
      const changes = {
        ...getChangedFields(shownFields, { quantity }),
        ...(hasChanges(itemChanges) && { unownedItem: itemChanges }),
      };
      if (hasChanges(changes)) actions.updateEntry(entry, changes);
    } else {
      actions.addEntries([createUnownedEntry(unownedItem, { quantity })]);
    }
    onClose();
    return Promise.resolve();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title="Rent, borrow or buy"
      subtitle="For this outing only. It stays out of your gear."
      isDirty={form.formState.isDirty || acquisition !== initialAcquisition}
      footer={
        <Button
          label={entry ? 'Save' : 'Add to my list'}
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      <SubmitErrorNotice control={form.control} />
      <NameField form={form} />
      <AcquisitionField value={acquisition} onChange={setAcquisition} />
      <BriefItemFields form={form} />
    </Sheet>
  );
}
