import type { ReactElement } from 'react';

import { SubmitErrorNotice } from '@/components/query';
import { Button, FormTextField, Sheet, showToast } from '@/components/ui';
import { createId } from '@/lib/id';
import { formatCount } from '@/lib/text';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWriteQueue } from '@/sync';

import { createKit } from '../kitChanges';
import type { KitEntryInput } from '../types';
import { useKitForm } from '../useKitForm';
import { createKitWrite } from '../writes';

interface SaveKitSheetProps {
  isOpen: boolean;
  onClose: () => void;
  defaultName: string;
  entries: KitEntryInput[];
}

/** Asks for a name, and saves `entries` as a new kit. */
export function SaveKitSheet(props: SaveKitSheetProps): ReactElement {
  return <SaveKitSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function SaveKitSheetContent({
  isOpen,
  onClose,
  defaultName,
  entries,
}: SaveKitSheetProps): ReactElement {
  const queue = useWriteQueue();
  const { form, submitForm } = useKitForm({
    defaultName,
    isNewKit: true,
    entryCount: entries.length,
    async saveKit(name) {
      await queue.enqueue(createKitWrite, createKit({ id: createId(), name, entries }));
      onClose();
      showToast({ message: `Saved the kit ${name}` });
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Save as a kit"
      subtitle={`${formatCount(entries.length, 'item')}, ready to add to any outing.`}
      isDirty={form.formState.isDirty}
      footer={
        <Button label="Save kit" onPress={submitForm} isLoading={form.formState.isSubmitting} />
      }
    >
      <SubmitErrorNotice control={form.control} />
      <FormTextField control={form.control} name="name" label="Kit name" selectTextOnFocus />
    </Sheet>
  );
}
