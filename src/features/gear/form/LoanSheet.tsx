import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { DateField, FormTextField } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createTextSchema } from '@/lib/forms';
import { useFreshRecord } from '@/lib/useFreshRecord';
import { useOpenCount } from '@/lib/useOpenCount';

import { GEAR_LIMITS } from '../limits';
import type { GearItem } from '../types';
import { useUpdateItem } from '../useUpdateItem';
import { ItemFormSheet, type ItemSheetProps } from './ItemFormSheet';

const loanSchema = z.object({
  lentTo: createTextSchema(GEAR_LIMITS.borrowerLength, 'Enter who has it.'),
  lentUntil: z.string().min(1, 'Choose the day it comes back.'),
});

type Loan = z.infer<typeof loanSchema>;

function toFormValues({ lentTo, lentUntil }: GearItem): Loan {
  return { lentTo: lentTo ?? '', lentUntil: lentUntil ?? '' };
}

/** Lends an item, or changes its loan. */
export function LoanSheet(props: ItemSheetProps): ReactElement {
  return <LoanSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function LoanSheetContent(props: ItemSheetProps): ReactElement {
  const { item } = props;
  const today = useToday();
  const updateItem = useUpdateItem(item);
  const form = useForm({
    resolver: standardSchemaResolver(loanSchema),
    defaultValues: toFormValues(item),
  });
  const shownItem = useFreshRecord(form, item, toFormValues);
  const lentUntil = useWatch({ control: form.control, name: 'lentUntil' });
  const { errors } = form.formState;

  async function saveLoan(loan: Loan): Promise<void> {
    // A new borrower goes with the date: if another phone has ended the loan, a name alone gives no warning.
    if (loan.lentTo !== shownItem.lentTo) await updateItem(loan);
    else if (loan.lentUntil !== shownItem.lentUntil)
      await updateItem({ lentUntil: loan.lentUntil });
  }

  return (
    <ItemFormSheet {...props} title="Lend it out" form={form} saveValues={saveLoan}>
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
    </ItemFormSheet>
  );
}
