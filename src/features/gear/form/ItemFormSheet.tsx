import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { SubmitErrorNotice } from '@/components/query';
import { Button, Sheet } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';

import type { GearItem } from '../types';

export interface ItemSheetProps {
  item: GearItem;
  isOpen: boolean;
  onClose: () => void;
}

interface ItemFormSheetProps<Values extends FieldValues> extends ItemSheetProps {
  title: string;
  form: UseFormReturn<Values>;
  /** The sheet closes when it resolves, and shows its rejection. */
  saveValues: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** A sheet with a short form about `item`, and its Save button. */
export function ItemFormSheet<Values extends FieldValues>({
  item,
  form,
  saveValues,
  children,
  ...sheetProps
}: ItemFormSheetProps<Values>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await saveValues(values);
      sheetProps.onClose();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      subtitle={item.name}
      isDirty={isDirty}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={() => submitForm()} />}
    >
      <SubmitErrorNotice control={form.control} />
      {children}
    </Sheet>
  );
}
