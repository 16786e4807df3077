import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { LimitError } from '@/api/errors';
import { SubmitErrorNotice } from '@/components/query';
import { Button, Sheet, Stepper } from '@/components/ui';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';

import { getItemFields } from '../itemFields';
import { GEAR_LIMITS, INVENTORY_FULL_MESSAGE } from '../limits';
import { splitItem, type ItemSplit } from '../split';
import type { GearItem, GearItemFields } from '../types';
import { useInventory } from '../useInventory';
import { useUpdateItem } from '../useUpdateItem';
import { createGearItemWrite } from '../writes';
import { AgeFormFields } from './AgeFormFields';
import { useGearItemForm } from './useGearItemForm';

interface SplitSheetProps {
  item: GearItem;
  isOpen: boolean;
  onClose: () => void;
  /** Called once both items are queued. */
  onSplit: (split: ItemSplit) => void;
}

/** Moves part of an item's quantity to a new item with dates of its own. */
export function SplitSheet(props: SplitSheetProps): ReactElement {
  return <SplitSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function SplitSheetContent({ item, onSplit, ...sheetProps }: SplitSheetProps): ReactElement {
  const queue = useWriteQueue();
  const updateItem = useUpdateItem(item);
  const itemCount = useInventory().data?.items.length ?? 0;
  const initialFields = { ...getItemFields(item), quantity: 1, serialNumber: null };
  const { form, submitForm } = useGearItemForm(initialFields, saveSplit);
  const quantity = useWatch({ control: form.control, name: 'quantity' });

  async function saveSplit(fields: GearItemFields): Promise<void> {
    if (itemCount >= GEAR_LIMITS.itemCount) throw new LimitError(INVENTORY_FULL_MESSAGE);
    const split = splitItem(item, fields);
    // The create goes first, so that an interruption cannot lose gear.
    await queue.enqueue(createGearItemWrite, split.newItem);
    await updateItem({ quantity: split.remainingQuantity });
    onSplit(split);
  }

  return (
    <Sheet
      {...sheetProps}
      size="large"
      title="Split"
      subtitle="Give some of them their own dates."
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={`Split off ${quantity} of ${item.quantity}`}
          disabled={quantity >= item.quantity}
          isLoading={form.formState.isSubmitting}
          onPress={() => submitForm(sheetProps.onClose)}
        />
      }
    >
      <SubmitErrorNotice control={form.control} />
      <Stepper
        label="How many?"
        value={quantity}
        max={item.quantity - 1}
        onChange={(value) => form.setValue('quantity', value, { shouldDirty: true })}
      />
      <AgeFormFields form={form} />
    </Sheet>
  );
}
