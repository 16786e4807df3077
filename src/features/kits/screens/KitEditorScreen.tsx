import { useState, type ReactElement } from 'react';

import { useDeleteWithUndo } from '@/components/query';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { hasChanges } from '@/lib/forms';
import { createId } from '@/lib/id';
import type { RootScreenProps } from '@/navigation/types';
import { isWriteOf, useQueuedWrites, useWriteQueue, type QueuedWrite } from '@/sync';

import { KitEditor, type KitEditorProps } from '../components/KitEditor';
import { applyKitPatch, createKit, getKitPatch } from '../kitChanges';
import type { Kit } from '../types';
import { useKits } from '../useKits';
import { createKitWrite, deleteKitWrite, updateKitWrite } from '../writes';

/** Makes a kit, edits the kit `kitId`, or edits the refused write `writeId`. */
export function KitEditorScreen({ route, navigation }: RootScreenProps<'KitEditor'>): ReactElement {
  const { kitId, writeId } = route.params ?? {};
  const queue = useWriteQueue();
  const kits = useKits().data;
  const [refusedWrite] = useQueuedWrites(({ id }) => id === writeId);
  const deleteWithUndo = useDeleteWithUndo(deleteKitWrite);

  function findKit(id: string): Kit | undefined {
    const kit = kits?.find((other) => other.id === id);
    return kit && { id, name: kit.name, entries: kit.entries };
  }

  function getCreationProps(): KitEditorProps {
    return {
      initialKit: { id: createId(), name: '', entries: [] },
      isNewKit: true,
      saveKit: (kit) => queue.enqueue(createKitWrite, kit),
    };
  }

  function getEditProps(id: string): KitEditorProps | undefined {
    const initialKit = findKit(id);
    if (!initialKit) return undefined;
    return {
      initialKit,
      isNewKit: false,
      deleteKit: () => deleteWithUndo({ id, name: initialKit.name }),
      async saveKit(kit): Promise<void> {
        const changes = getKitPatch(initialKit, kit);
        if (!hasChanges(changes)) return;
        await queue.enqueue(updateKitWrite, { id, name: kit.name, changes });
      },
    };
  }

  function getRevisionProps(write: QueuedWrite): KitEditorProps | undefined {
    const refusal = write.failure?.message;
    if (isWriteOf(write, createKitWrite)) {
      const initialKit = createKit(write.payload);
      return { initialKit, isNewKit: true, refusal, saveKit: (kit) => queue.revise(write.id, kit) };
    }
    if (!isWriteOf(write, updateKitWrite)) return undefined;
    const storedKit = findKit(write.payload.id);
    if (!storedKit) return undefined;
    return {
      initialKit: applyKitPatch(storedKit, write.payload.changes),
      isNewKit: false,
      refusal,
      saveKit: (kit) =>
        queue.revise(write.id, {
          id: kit.id,
          name: kit.name,
          changes: getKitPatch(storedKit, kit),
        }),
    };
  }

  // These outlast a kit or a refused write that disappears while the screen is showing.
  const [openingProps] = useState(() => {
    if (refusedWrite) return getRevisionProps(refusedWrite);
    return kitId === undefined ? getCreationProps() : getEditProps(kitId);
  });
  const freshProps = kitId !== undefined && writeId === undefined ? getEditProps(kitId) : undefined;
  const editorProps = freshProps ?? openingProps;

  if (editorProps) return <KitEditor {...editorProps} />;
  return (
    <Screen header={<StackHeader title="Edit kit" />}>
      <EmptyState
        icon="trash-outline"
        title="This kit no longer exists"
        message="Its items are still in your gear."
        actions={
          <Button
            label="Go back"
            onPress={() => {
              navigation.goBack();
            }}
          />
        }
      />
    </Screen>
  );
}
