import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  FormScreen,
  Notice,
  Screen,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import { getChangedFields } from '@/lib/forms';
import type { RootScreenProps } from '@/navigation/types';
import { isWriteOf, useQueuedWrites, useWriteQueue, type QueuedWrite } from '@/sync';

import type { Inventory } from '../applyGearWrites';
import { GearItemFormFields } from '../form/GearItemFormFields';
import { useGearItemForm } from '../form/useGearItemForm';
import { getItemFields } from '../itemFields';
import type { GearItemFields } from '../types';
import { useInventory } from '../useInventory';
import { createGearItemWrite, updateGearItemWrite } from '../writes';

interface Revision {
  write: QueuedWrite;
  initialFields: GearItemFields;
  createPayload: (fields: GearItemFields) => unknown;
}

/** Returns undefined when the write's item no longer exists. */
function createRevision(
  write: QueuedWrite,
  inventory: Inventory | undefined,
): Revision | undefined {
  if (isWriteOf(write, createGearItemWrite)) {
    return {
      write,
      initialFields: getItemFields(write.payload),
      createPayload: (fields) => ({ ...write.payload, ...fields }),
    };
  }
  if (!isWriteOf(write, updateGearItemWrite)) return undefined;
  const item = inventory?.itemsById.get(write.payload.id);
  if (!item) return undefined;
  const storedFields = getItemFields(item);
  // The form has no loan fields, so a refused loan is sent again as it was.
  const { lentTo, lentUntil } = write.payload.changes;
  return {
    write,
    initialFields: getItemFields({ ...item, ...write.payload.changes }),
    createPayload: (fields) => ({
      id: item.id,
      name: fields.name,
      changes: { ...getChangedFields(storedFields, fields), lentTo, lentUntil },
    }),
  };
}

/** Edits a gear write that the server refused, and sends it again. */
export function GearRevisionScreen({
  route,
  navigation,
}: RootScreenProps<'GearRevision'>): ReactElement {
  const [write] = useQueuedWrites(({ id }) => id === route.params.writeId);
  const inventory = useInventory().data;
  const [revision] = useState(() => write && createRevision(write, inventory));
  const goBack = (): void => {
    navigation.goBack();
  };

  if (revision) return <RevisionForm revision={revision} onSaved={goBack} />;
  return (
    <Screen header={<StackHeader title="Edit gear" />}>
      <EmptyState
        icon="trash-outline"
        title="This item is no longer in your gear"
        message="It was deleted, so you can discard the change."
        actions={<Button label="Back to unsent changes" onPress={goBack} />}
      />
    </Screen>
  );
}

interface RevisionFormProps {
  revision: Revision;
  onSaved: () => void;
}

function RevisionForm({ revision, onSaved }: RevisionFormProps): ReactElement {
  const { write, initialFields, createPayload } = revision;
  const queue = useWriteQueue();
  const { form, submitForm } = useGearItemForm(initialFields, (fields) =>
    queue.revise(write.id, createPayload(fields)),
  );
  const { allowRemoval } = useDiscardGuard(form.formState.isDirty);

  return (
    <FormScreen
      header={<StackHeader title="Edit gear" />}
      footer={
        <Button
          label="Save"
          isLoading={form.formState.isSubmitting}
          onPress={() =>
            submitForm(() => {
              allowRemoval();
              onSaved();
            })
          }
        />
      }
    >
      <Notice tone="danger" title="Not saved" message={write.failure?.message} />
      <GearItemFormFields form={form} />
    </FormScreen>
  );
}
