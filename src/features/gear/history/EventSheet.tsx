import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { ChipGroup, DateField, FormTextField } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createTextSchema } from '@/lib/forms';
import { useOpenCount } from '@/lib/useOpenCount';

import { ItemFormSheet, type ItemSheetProps } from '../form/ItemFormSheet';
import { GEAR_EVENT_LABELS } from '../labels';
import { GEAR_LIMITS } from '../limits';
import { isLoadBearing } from '../typeQuestion';
import { useLogEvent } from './useLogEvent';

const KINDS = ['fall', 'damage', 'repair', 'inspection_passed', 'inspection_failed'] as const;

const CONSEQUENCES: Record<(typeof KINDS)[number], string> = {
  fall: 'Every list will say “Inspect before use” until it passes an inspection.',
  damage: 'Every list will say “Inspect before use” until it passes an inspection.',
  repair: 'A repair clears no warning. Inspect it afterwards.',
  inspection_passed: 'This clears falls and damage up to that day, but never age.',
  inspection_failed: 'This marks it retire.',
};

const eventSchema = z.object({
  kind: z.enum(KINDS, { message: 'Choose what happened.' }),
  occurredOn: z.string(),
  note: createTextSchema(GEAR_LIMITS.eventNoteLength),
});

/** Adds an event to an item's history. */
export function EventSheet(props: ItemSheetProps): ReactElement {
  return <EventSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function EventSheetContent(props: ItemSheetProps): ReactElement {
  const { item } = props;
  const today = useToday();
  const logEvent = useLogEvent();
  const form = useForm<z.infer<typeof eventSchema>>({
    resolver: standardSchemaResolver(eventSchema),
    defaultValues: { occurredOn: today, note: '' },
  });
  const { kind, occurredOn = today } = useWatch({ control: form.control });
  const { errors } = form.formState;
  const kinds = KINDS.filter((value) => value !== 'fall' || isLoadBearing(item));

  return (
    <ItemFormSheet
      {...props}
      title="Log an event"
      form={form}
      saveValues={(fields) => logEvent(item, fields)}
    >
      <ChipGroup
        label="What happened?"
        options={kinds.map((value) => ({ value, label: GEAR_EVENT_LABELS[value] }))}
        value={kind ?? null}
        onChange={(value) =>
          form.setValue('kind', value, { shouldDirty: true, shouldValidate: true })
        }
        hint={kind && CONSEQUENCES[kind]}
        error={errors.kind?.message}
      />
      <DateField
        label="When"
        value={occurredOn}
        maximumDate={today}
        onChange={(date) => form.setValue('occurredOn', date ?? today, { shouldDirty: true })}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Only you see this"
        multiline
        characterLimit={GEAR_LIMITS.eventNoteLength}
      />
    </ItemFormSheet>
  );
}
