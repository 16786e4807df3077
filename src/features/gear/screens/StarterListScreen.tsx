import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, SyncNotice } from '@/components/query';
import {
  Button,
  Checkbox,
  ChipGroup,
  GroupLabel,
  ListRow,
  Screen,
  showToast,
  StackHeader,
  Text,
  VirtualList,
} from '@/components/ui';
import { ACTIVITY_TYPE_LABELS, createOptions, GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import type { RootScreenProps } from '@/navigation/types';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { createItemFromType } from '../catalog/createItemFromType';
import { GEAR_TYPES } from '../catalog/gearTypes';
import { getPresetTypeIds, type ActivityType } from '../catalog/starterPresets';
import { GearIcon } from '../components/GearIcon';
import { getListRowKey, getListRowKind, groupByCategory, sumWeight } from '../inventoryList';
import { formatQuantitySuffix } from '../itemText';
import { GEAR_LIMITS, INVENTORY_FULL_MESSAGE } from '../limits';
import { useInventory } from '../useInventory';
import { useSelection } from '../useSelection';
import { createGearItemsWrite, deleteGearItemsWrite } from '../writes';

export function StarterListScreen({ navigation }: RootScreenProps<'StarterList'>): ReactElement {
  const queue = useWriteQueue();
  const items = useInventory().data?.items;
  const { formatWeight } = useWeightFormatter();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const [activityTypes, setActivityTypes] = useState<ActivityType[]>([]);
  /** The types that the list is narrowed to, or null for the whole catalog. */
  const [shownIds, setShownIds] = useState<ReadonlySet<string> | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const ownedTypeIds = useMemo(() => new Set(items?.map((item) => item.gearType)), [items]);
  const rows = useMemo(
    () => groupByCategory(GEAR_TYPES.filter(({ id }) => shownIds?.has(id) ?? true)),
    [shownIds],
  );
  const selectedTypes = GEAR_TYPES.filter(({ id }) => selectedIds.has(id));

  /** Changes only the ticks of the types that enter or leave the presets. */
  function changeActivityTypes(nextActivityTypes: ActivityType[]): void {
    const previousIds = getPresetTypeIds(activityTypes);
    const nextIds = getPresetTypeIds(nextActivityTypes);
    const keptIds = [...selectedIds].filter((id) => nextIds.has(id) || !previousIds.has(id));
    const addedIds = [...nextIds].filter((id) => !previousIds.has(id) && !ownedTypeIds.has(id));
    setActivityTypes(nextActivityTypes);
    setSelectedIds(new Set([...keptIds, ...addedIds]));
    setShownIds(nextIds.size > 0 ? new Set([...nextIds, ...keptIds]) : null);
  }

  async function addItems(): Promise<void> {
    if ((items?.length ?? 0) + selectedTypes.length > GEAR_LIMITS.itemCount) {
      showToast({ message: INVENTORY_FULL_MESSAGE });
      return;
    }
    setIsSaving(true);
    try {
      const newItems = selectedTypes.map((gearType) => createItemFromType(gearType));
      await queue.enqueue(createGearItemsWrite, { items: newItems });
      navigation.goBack();
      showToast({
        message: `Added ${formatCount(newItems.length, 'item')} with typical weights`,
        actionLabel: 'Undo',
        onAction: () =>
          queue.enqueue(deleteGearItemsWrite, { items: newItems }).catch(showErrorToast),
      });
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
    }
  }

  return (
    <Screen
      header={<StackHeader title="Starter list" />}
      footer={
        <Button
          label={
            selectedTypes.length === 0
              ? 'Select items to add'
              : `Add ${formatCount(selectedTypes.length, 'item')} · ${formatWeight(sumWeight(selectedTypes), true)}`
          }
          disabled={selectedTypes.length === 0}
          isLoading={isSaving}
          onPress={addItems}
        />
      }
    >
      <SyncNotice />
      <VirtualList
        data={rows}
        keyExtractor={getListRowKey}
        getItemType={getListRowKind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.introduction}>
              <Text variant="subheading" role="heading">
                Tick what you own
              </Text>
              <Text color="textSecondary">
                The weights are typical ones, and show as estimates until you enter your own.
              </Text>
            </View>
            <ChipGroup
              isMultiple
              columnCount={3}
              label="Start from the usual gear for"
              options={createOptions(ACTIVITY_TYPE_LABELS)}
              value={activityTypes}
              onChange={changeActivityTypes}
            />
          </View>
        }
        ListFooterComponent={
          shownIds && (
            <Button
              label="Show all other gear"
              variant="text"
              style={styles.showAll}
              onPress={() => {
                setShownIds(null);
              }}
            />
          )
        }
        renderItem={({ item: row }) => {
          if (row.kind === 'header')
            return <GroupLabel label={GEAR_CATEGORY_LABELS[row.category]} />;
          const { id, name, category, quantity, weightG } = row.item;
          const weight = `About ${formatWeight(weightG)}${quantity > 1 ? ' each' : ''}`;
          return (
            <ListRow
              title={name}
              titleSuffix={formatQuantitySuffix(quantity)}
              subtitle={ownedTypeIds.has(id) ? 'Already in your gear' : weight}
              leading={<GearIcon gearType={id} category={category} />}
              trailing={<Checkbox isChecked={selectedIds.has(id)} />}
              position={row.position}
              role="checkbox"
              isChecked={selectedIds.has(id)}
              onPress={() => {
                toggleId(id);
              }}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  header: { gap: spacing.lg },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  showAll: { marginTop: spacing.md },
});
