import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet } from '@/components/ui';
import { getChangedFields } from '@/lib/forms';
import { createId } from '@/lib/id';
import { formatCount } from '@/lib/text';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { getItemFields } from '../itemFields';
import { GEAR_LIMITS, INVENTORY_FULL_MESSAGE } from '../limits';
import type { GearItem, GearItemFields, NewGearItem } from '../types';
import { useInventory } from '../useInventory';
import { createGearItemWrite, updateGearItemWrite } from '../writes';
import { GearItemFormFields } from './GearItemFormFields';
import { BLANK_ITEM_FIELDS } from './gearItemSchema';
import { useGearItemForm } from './useGearItemForm';

interface GearItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The item to edit. Without it the sheet adds one. */
  item?: GearItem;
  /** The starting values of an added item. */
  template?: GearItemFields;
  onCreated?: (item: NewGearItem) => void;
  onUpdated?: (changes: Partial<GearItemFields>) => void;
  /** Adds Duplicate, which first saves the edit. */
  onDuplicate?: (fields: GearItemFields) => void;
  /** Adds Delete. */
  onDelete?: () => unknown;
}

/** Adds or edits an item, and queues the write. */
export function GearItemSheet(props: GearItemSheetProps): ReactElement {
  return <GearItemSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function describeUse({ completedOutingCount }: GearItem): string {
  return completedOutingCount === 0
    ? 'Not on a completed outing yet'
    : `Went on ${formatCount(completedOutingCount, 'completed outing')}`;
}

function GearItemSheetContent({
  item,
  template = BLANK_ITEM_FIELDS,
  onCreated,
  onUpdated,
  onDuplicate,
  onDelete,
  ...sheetProps
}: GearItemSheetProps): ReactElement {
  const queue = useWriteQueue();
  const itemCount = useInventory().data?.items.length ?? 0;
  // Changes are measured from the opening values, so that another device's edit is not undone.
  const [initialFields] = useState(item ? getItemFields(item) : template);
  const { form, submitForm } = useGearItemForm(initialFields, saveFields);

  async function saveFields(fields: GearItemFields): Promise<void> {
    if (item) {
      const changes = getChangedFields(initialFields, fields);
      if (Object.keys(changes).length > 0) {
        await queue.enqueue(updateGearItemWrite, { id: item.id, name: fields.name, changes });
        onUpdated?.(changes);
      }
    } else if (itemCount >= GEAR_LIMITS.itemCount) {
      form.setError('root', { message: INVENTORY_FULL_MESSAGE });
      return;
    } else {
      const newItem = { id: createId(), ...fields };
      await queue.enqueue(createGearItemWrite, newItem);
      onCreated?.(newItem);
    }
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      size="large"
      title={item ? 'Edit gear' : 'Add gear'}
      subtitle={item && describeUse(item)}
      isDirty={form.formState.isDirty}
      footer={
        <View style={styles.footer}>
          {onDelete && (
            <IconButton icon="trash-outline" label="Delete" color="danger" onPress={onDelete} />
          )}
          {onDuplicate && (
            <IconButton
              icon="copy-outline"
              label="Duplicate"
              onPress={() => submitForm(onDuplicate)}
            />
          )}
          <Button
            label="Save"
            onPress={submitForm}
            isLoading={form.formState.isSubmitting}
            style={styles.save}
          />
        </View>
      }
    >
      <GearItemFormFields form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  save: { flex: 1 },
});
