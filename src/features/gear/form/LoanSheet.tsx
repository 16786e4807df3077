import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import { Button, DateField, FormTextField, Sheet } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import { useFreshRecord } from '@/lib/useFreshRecord';
import { useOpenCount } from '@/lib/useOpenCount';

import { GEAR_LIMITS } from '../limits';
import type { GearItem } from '../types';
import { useUpdateItem } from '../useUpdateItem';

const loanSchema = z.object({
  lentTo: createTextSchema(GEAR_LIMITS.borrowerLength, 'Enter who has it.'),
  lentUntil: z.string().min(1, 'Choose the day it comes back.'),
});

function toFormValues({ lentTo, lentUntil }: GearItem): z.input<typeof loanSchema> {
  return { lentTo: lentTo ?? '', lentUntil: lentUntil ?? '' };
}

interface LoanSheetProps {
  item: GearItem;
  isOpen: boolean;
  onClose: () => void;
}

/** Lends an item, or changes its loan. */
export function LoanSheet(props: LoanSheetProps): ReactElement {
  return <LoanSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function LoanSheetContent({ item, ...sheetProps }: LoanSheetProps): ReactElement {
  const today = useToday();
  const updateItem = useUpdateItem(item);
  const form = useForm({
    resolver: standardSchemaResolver(loanSchema),
    defaultValues: toFormValues(item),
  });
  useFreshRecord(form, item, toFormValues);
  const lentUntil = useWatch({ control: form.control, name: 'lentUntil' });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (loan) => {
    try {
      // Both fields go together: half a loan would result if another phone has ended it.
      await updateItem(loan);
      sheetProps.onClose();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title="Lend it out"
      subtitle={item.name}
      isDirty={isDirty}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={() => submitForm()} />}
    >
      <SubmitErrorNotice control={form.control} />
      <FormTextField
        control={form.control}
        name="lentTo"
        label="Lent to"
        placeholder="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateField
        label="Until"
        value={lentUntil || null}
        minimumDate={today}
        hint="Outings that start before it is back will warn you."
        error={errors.lentUntil?.message}
        onChange={(date) =>
          form.setValue('lentUntil', date ?? '', { shouldDirty: true, shouldValidate: true })
        }
      />
    </Sheet>
  );
}
