import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { SubmitErrorNotice } from '@/components/query';
import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { setSubmitError } from '@/lib/forms';
import { createId } from '@/lib/id';
import { useFreshRecord } from '@/lib/useFreshRecord';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';

import { putGuestWrite } from '../partyWrites';
import type { Guest, Outing } from '../types';

const MAX_NAME_LENGTH = API_LIMITS.GuestPut.name.maxLength;

const guestSchema = z.object({
  name: z
    .string()
    .trim()
    .regex(/[\p{L}\p{N}]/u, 'Enter their name.')
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, {
      message: `Use up to ${MAX_NAME_LENGTH} characters.`,
    }),
});

interface GuestSheetProps {
  outing: Outing;
  /** The guest to rename. Without it the sheet adds one. */
  guest: Guest | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function GuestSheet(props: GuestSheetProps): ReactElement {
  return <GuestSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function GuestSheetContent({ outing, guest, isOpen, onClose }: GuestSheetProps): ReactElement {
  const queue = useWriteQueue();
  const [{ id, isNew }] = useState(() => ({ id: guest?.id ?? createId(), isNew: !guest }));
  const form = useForm({
    resolver: standardSchemaResolver(guestSchema),
    defaultValues: { name: guest?.name ?? '' },
  });
  const shownName = useFreshRecord(form, guest?.name, (name) => ({ name }));
  const submitForm = form.handleSubmit(async ({ name }) => {
    try {
      if (name !== shownName) {
        await queue.submit(putGuestWrite, { id: outing.id, guest: { id, name }, isNew });
      }
      onClose();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={isNew ? 'Add a guest' : 'Rename guest'}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={isNew ? 'Add guest' : 'Save'}
          isLoading={form.formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <SubmitErrorNotice control={form.control} />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="secondary">
        A guest takes a seat, and can bring or carry team gear. Firnline sends them nothing, so tell
        them about changes yourself.
      </Text>
    </Sheet>
  );
}
