import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubmitErrorNotice, SyncNotice } from '@/components/query';
import {
  Button,
  ButtonRow,
  EmptyState,
  FormTextField,
  GroupLabel,
  IconButton,
  Notice,
  Screen,
  StackHeader,
  useDiscardGuard,
  VirtualList,
} from '@/components/ui';
import {
  GearPickerSheet,
  getListRowKey,
  getListRowKind,
  groupByCategory,
  sortByName,
  useInventory,
} from '@/features/gear';
import { useToday } from '@/lib/clock';
import { useFreshRecord } from '@/lib/useFreshRecord';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { applyKitPatch, getKitPatch } from '../kitChanges';
import { getKitItems } from '../kitSummaries';
import type { Kit, KitPatch } from '../types';
import { useKitForm } from '../useKitForm';
import { KitEntrySheet } from './KitEntrySheet';
import { KitItemRow } from './KitItemRow';
import { KitWeightCard } from './KitWeightCard';

export interface KitEditorProps {
  /** The kit that the edits apply to. They carry over when it changes. */
  initialKit: Kit;
  isNewKit: boolean;
  /** Why the server refused the write that is being edited. */
  refusal?: string;
  saveKit: (kit: Kit) => Promise<unknown>;
  deleteKit?: () => Promise<void>;
}

/** Edits a draft of a kit, and leaves the screen once it is saved or deleted. */
export function KitEditor({
  initialKit,
  isNewKit,
  refusal,
  saveKit,
  deleteKit,
}: KitEditorProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { formatWeight } = useWeightFormatter();
  const itemsById = useInventory().data?.itemsById;
  const [entryChanges, setEntryChanges] = useState<KitPatch>({});
  const draft = useMemo(() => applyKitPatch(initialKit, entryChanges), [initialKit, entryChanges]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedItemId, setEditedItemId] = useState<string>();

  const items = useMemo(
    () => (itemsById ? sortByName(getKitItems(draft.entries, itemsById)) : []),
    [draft.entries, itemsById],
  );
  const rows = useMemo(() => groupByCategory(items), [items]);
  const listedIds = useMemo(() => new Set(items.map(({ id }) => id)), [items]);

  const { form, submitForm } = useKitForm({
    defaultName: initialKit.name,
    isNewKit,
    entryCount: items.length,
    async saveKit(name) {
      await saveKit({ ...draft, name });
      navigateBack();
    },
  });
  useFreshRecord(form, initialKit.name, (name) => ({ name }));
  const hasEntryChanges = Object.keys(getKitPatch(initialKit, draft)).length > 0;
  const { allowRemoval } = useDiscardGuard(form.formState.isDirty || hasEntryChanges);

  function navigateBack(): void {
    allowRemoval();
    navigation.goBack();
  }

  function patchDraft(patch: KitPatch): void {
    setEntryChanges((changes) =>
      getKitPatch(initialKit, applyKitPatch(applyKitPatch(initialKit, changes), patch)),
    );
  }

  const deleteButton = deleteKit && (
    <IconButton
      icon="trash-outline"
      label="Delete kit"
      color="danger"
      onPress={() => {
        navigateBack();
        return deleteKit();
      }}
    />
  );

  return (
    <Screen
      header={<StackHeader title={isNewKit ? 'New kit' : 'Edit kit'} actions={deleteButton} />}
      footer={
        <ButtonRow>
          <Button
            label="Add gear"
            icon="add"
            variant="secondary"
            onPress={() => {
              setIsPickerOpen(true);
            }}
          />
          <Button label="Save" onPress={submitForm} isLoading={form.formState.isSubmitting} />
        </ButtonRow>
      }
    >
      {refusal === undefined && <SyncNotice />}
      <View style={styles.form}>
        {refusal !== undefined && <Notice tone="danger" title="Not saved" message={refusal} />}
        <SubmitErrorNotice control={form.control} />
        <FormTextField
          control={form.control}
          name="name"
          label="Kit name"
          placeholder="Crevasse rescue, hut night…"
          returnKeyType="done"
        />
      </View>
      <VirtualList
        data={rows}
        keyExtractor={getListRowKey}
        getItemType={getListRowKind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={items.length > 0 ? <KitWeightCard items={items} /> : null}
        ListEmptyComponent={
          <EmptyState
            isInline
            title="Nothing in this kit yet"
            message="Tap Add gear to pick what goes together."
          />
        }
        renderItem={({ item: row }) =>
          row.kind === 'header' ? (
            <GroupLabel
              label={GEAR_CATEGORY_LABELS[row.category]}
              trailing={formatWeight(row.weightG, row.isEstimated)}
            />
          ) : (
            <KitItemRow
              item={row.item}
              position={row.position}
              today={today}
              onPress={() => {
                setEditedItemId(row.key);
              }}
              onRemove={() => {
                patchDraft({ removedItemIds: [row.key] });
              }}
            />
          )
        }
      />
      <GearPickerSheet
        isOpen={isPickerOpen}
        excludedIds={listedIds}
        onClose={() => {
          setIsPickerOpen(false);
        }}
        onPick={(pickedItems) => {
          patchDraft({
            changedEntries: pickedItems.map(({ id, quantity }) => ({ gearItemId: id, quantity })),
          });
        }}
      />
      <KitEntrySheet
        item={items.find(({ id }) => id === editedItemId)}
        ownedQuantity={itemsById?.get(editedItemId ?? '')?.quantity}
        onChange={(entry) => {
          patchDraft({ changedEntries: [entry] });
        }}
        onClose={() => {
          setEditedItemId(undefined);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
