import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast, SyncNotice } from '@/components/query';
import {
  Button,
  GroupLabel,
  Screen,
  showToast,
  Text,
  useConfirm,
  useDiscardGuard,
  VirtualList,
} from '@/components/ui';
import { toInventoryItem, usePacking, type ChecklistPlan, type Entry } from '@/features/checklist';
import { createGearItemWrite, type Inventory } from '@/features/gear';
import { useToday } from '@/lib/clock';
import { formatCount } from '@/lib/text';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import {
  affectsInventory,
  getRemainingQuantity,
  getSavedAnswer,
  isAnswerChanged,
  type Answer,
} from '../answers';
import { buildDebriefRows, type DebriefListRow } from '../debriefRows';
import { canJoinInventory, listRetractedEvents, saveDebrief } from '../saveDebrief';
import { DebriefRow } from './DebriefRow';
import { NoteSheet } from './NoteSheet';
import { SavedOutcomeRow } from './SavedOutcomeRow';

interface DebriefFormProps {
  plan: ChecklistPlan;
  inventory: Inventory;
  header: ReactElement;
  onDone: () => void;
}

export function DebriefForm({ plan, inventory, header, onDone }: DebriefFormProps): ReactElement {
  const queue = useWriteQueue();
  const today = useToday();
  const confirm = useConfirm();
  const { packedIds } = usePacking(plan.outing);
  const [answersById, setAnswersById] = useState<Record<string, Answer>>({});
  const [noteEntry, setNoteEntry] = useState<Entry>();
  const rows = useMemo(() => buildDebriefRows(plan.entries, packedIds), [plan.entries, packedIds]);

  const getAnswer = (entry: Entry): Answer =>
    answersById[entry.gearItemId] ?? getSavedAnswer(entry);
  const setAnswer = (entry: Entry, answer: Answer): void =>
    setAnswersById((answers) => ({ ...answers, [entry.gearItemId]: answer }));
  const changedAnswers = plan.entries.flatMap((entry) => {
    const answer = answersById[entry.gearItemId];
    return answer && isAnswerChanged(entry, answer) ? { entry, answer } : [];
  });
  const { allowRemoval } = useDiscardGuard(changedAnswers.length > 0);

  async function confirmDeletions(): Promise<boolean> {
    const names = changedAnswers.flatMap(({ entry, answer }) => {
      const item = inventory.itemsById.get(entry.gearItemId);
      return item && answer.outcome === 'lost' && getRemainingQuantity(item, answer) === 0
        ? item.name
        : [];
    });
    if (names.length === 0) return true;
    return confirm({
      title: `Delete ${formatCount(names.length, 'lost item')}?`,
      message: `${names.join(', ')} will leave your gear, kits and planned outings.`,
      confirmLabel: 'Delete and save',
      isDestructive: true,
    });
  }

  async function confirmRetractions(): Promise<boolean> {
    const names = changedAnswers
      .filter((change) => listRetractedEvents(change, plan.outing.id, inventory).length > 0)
      .map(({ entry }) => entry.item.name);
    if (names.length === 0) return true;
    return confirm({
      title: 'Was it marked by mistake?',
      message: `The fall or damage that you saved for ${names.join(', ')} will be deleted, with its warning.`,
      confirmLabel: 'Delete and save',
      isDestructive: true,
    });
  }

  async function submitAnswers(): Promise<void> {
    if (!(await confirmRetractions()) || !(await confirmDeletions())) return;
    await saveDebrief(changedAnswers, { queue, outing: plan.outing, inventory, today });
    showToast({ message: 'Debrief saved' });
    allowRemoval();
    onDone();
  }

  async function keepItem(entry: Entry): Promise<void> {
    await queue.submit(createGearItemWrite, toInventoryItem(entry));
    showToast({ message: `${entry.item.name} is now in your gear` });
  }

  function renderRow({ item: row }: { item: DebriefListRow }): ReactElement {
    if (row.type === 'label') return <GroupLabel label={row.key} />;
    const { entry, position } = row;
    const item = inventory.itemsById.get(entry.gearItemId);
    if (entry.outcome && affectsInventory(entry.outcome) && !answersById[entry.gearItemId]) {
      // A loss has changed the owned quantity, which only the inventory can put right.
      const isCorrectable = entry.outcome !== 'lost' || entry.item.acquisition !== undefined;
      return (
        <SavedOutcomeRow
          entry={entry}
          outcome={entry.outcome}
          isOwned={item !== undefined}
          position={position}
          onCorrect={
            isCorrectable
              ? (): void => setAnswer(entry, { ...getSavedAnswer(entry), outcome: undefined })
              : undefined
          }
        />
      );
    }
    return (
      <DebriefRow
        entry={entry}
        item={item}
        wasPacked={packedIds.has(entry.gearItemId)}
        answer={getAnswer(entry)}
        position={position}
        onChange={(answer) => setAnswer(entry, answer)}
        onEditNote={() => setNoteEntry(entry)}
        onKeep={
          canJoinInventory(entry, inventory)
            ? (): Promise<void> => keepItem(entry).catch(showErrorToast)
            : undefined
        }
      />
    );
  }

  const footer =
    changedAnswers.length > 0 ? (
      <Button
        label={`Save ${formatCount(changedAnswers.length, 'change')}`}
        onPress={() => submitAnswers().catch(showErrorToast)}
      />
    ) : (
      <Button
        label={plan.entries.some((entry) => entry.outcome) ? 'Done' : 'Skip'}
        variant="neutral"
        onPress={onDone}
      />
    );
  return (
    <Screen header={header} footer={footer}>
      <SyncNotice />
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            Mark only what stands out, and untick what stayed at home. It goes into each item’s
            history.
          </Text>
        }
      />
      <NoteSheet
        isOpen={noteEntry !== undefined}
        itemName={noteEntry?.item.name ?? ''}
        note={noteEntry ? getAnswer(noteEntry).note : ''}
        onSave={(note) => noteEntry && setAnswer(noteEntry, { ...getAnswer(noteEntry), note })}
        onClose={() => setNoteEntry(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  introduction: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
