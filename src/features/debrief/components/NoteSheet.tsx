import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { createTextSchema } from '@/lib/forms';
import { useOpenCount } from '@/lib/useOpenCount';

const MAX_NOTE_LENGTH = API_LIMITS.GearEvent.note.maxLength;
const noteSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

interface NoteSheetProps {
  isOpen: boolean;
  itemName: string;
  note: string;
  onSave: (note: string) => void;
  onClose: () => void;
}

export function NoteSheet(props: NoteSheetProps): ReactElement {
  return <NoteSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function NoteSheetContent({
  isOpen,
  itemName,
  note,
  onSave,
  onClose,
}: NoteSheetProps): ReactElement {
  const form = useForm({ resolver: standardSchemaResolver(noteSchema), defaultValues: { note } });
  const submitForm = form.handleSubmit((values) => {
    onSave(values.note);
    onClose();
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={itemName}
      isDirty={form.formState.isDirty}
      footer={<Button label="Done" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="What happened"
        placeholder="Over an edge, about 6 m"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
