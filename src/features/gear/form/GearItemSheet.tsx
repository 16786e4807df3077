import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitError } from '@/api/errors';
import { Button, Notice, Sheet } from '@/components/ui';
import { getChangedFields, hasChanges } from '@/lib/forms';
import { createId } from '@/lib/id';
import { useUnitSystem } from '@/lib/preferences';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { hasFailedInspection } from '../incidents';
import { getItemFields } from '../itemFields';
import { GEAR_LIMITS, INVENTORY_FULL_MESSAGE } from '../limits';
import type { GearItem, GearItemFields, NewGearItem } from '../types';
import { useInventory } from '../useInventory';
import { createGearItemWrite, updateGearItemWrite } from '../writes';
import { GearItemFormFields } from './GearItemFormFields';
import { BLANK_ITEM_FIELDS, createFormValues } from './gearItemSchema';
import { useGearItemForm } from './useGearItemForm';

interface GearItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The item to edit. Without it the sheet adds one. */
  item?: GearItem;
  /** The starting values of an added item. */
  template?: GearItemFields;
  /** Called for each added item. */
  onCreated?: (item: NewGearItem) => void;
  /** Called with the saved fields, unless the sheet stays open for another item. */
  onSaved?: (fields: GearItemFields) => void;
}

/** Adds or edits an item, and queues the write. */
export function GearItemSheet(props: GearItemSheetProps): ReactElement {
  return <GearItemSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function GearItemSheetContent({
  item,
  template = BLANK_ITEM_FIELDS,
  onCreated,
  onSaved,
  ...sheetProps
}: GearItemSheetProps): ReactElement {
  const queue = useWriteQueue();
  const unitSystem = useUnitSystem();
  const itemCount = useInventory().data?.items.length ?? 0;
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const initialFields = item ? getItemFields(item) : template;
  const { form, shownFields, submitForm } = useGearItemForm(initialFields, saveFields);
  const { isDirty, isSubmitting } = form.formState;

  async function saveFields(fields: GearItemFields): Promise<void> {
    if (item) {
      const changes = getChangedFields(shownFields, fields);
      if (!hasChanges(changes)) return;
      await queue.enqueue(updateGearItemWrite, { id: item.id, name: fields.name, changes });
    } else {
      if (itemCount >= GEAR_LIMITS.itemCount) throw new LimitError(INVENTORY_FULL_MESSAGE);
      const newItem = { id: createId(), ...fields };
      await queue.enqueue(createGearItemWrite, newItem);
      onCreated?.(newItem);
    }
  }

  function closeAfterSave(fields: GearItemFields): void {
    sheetProps.onClose();
    onSaved?.(fields);
  }

  function startNextItem({ name }: GearItemFields): void {
    form.reset(createFormValues(BLANK_ITEM_FIELDS, unitSystem));
    setAddedNames([...addedNames, name]);
  }

  return (
    <Sheet
      {...sheetProps}
      size="large"
      title={item ? 'Edit gear' : 'Add gear'}
      isDirty={isDirty}
      footer={
        <View style={styles.footer}>
          {!item && (
            <Button
              label="Save and add another"
              compactLabel="Add another"
              variant="secondary"
              disabled={isSubmitting}
              onPress={() => submitForm(startNextItem)}
              style={styles.addAnother}
            />
          )}
          {addedNames.length > 0 && !isDirty ? (
            <Button label="Done" onPress={sheetProps.onClose} style={styles.save} />
          ) : (
            <Button
              label="Save"
              onPress={() => submitForm(closeAfterSave)}
              isLoading={isSubmitting}
              style={styles.save}
            />
          )}
        </View>
      }
    >
      {addedNames.length > 0 && <Notice tone="success" title={`Added ${addedNames.at(-1)}`} />}
      <GearItemFormFields
        key={addedNames.length}
        form={form}
        hasFailedInspection={hasFailedInspection(item?.events)}
        isNameFocused={addedNames.length > 0}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  addAnother: { flex: 2 },
  save: { flex: 1 },
});
