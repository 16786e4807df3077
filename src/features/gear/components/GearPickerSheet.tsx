import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, GroupLabel, ListSheet, SearchField } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { useOpenCount } from '@/lib/useOpenCount';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { GearItemSheet } from '../form/GearItemSheet';
import {
  getListRowKey,
  getListRowKind,
  groupByCategory,
  hasEstimate,
  searchItems,
  sumWeight,
} from '../inventoryList';
import type { GearItem } from '../types';
import { useInventory } from '../useInventory';
import { useSelection } from '../useSelection';
import type { WarningDates } from '../warnings';
import { SelectableItemRow } from './SelectableItemRow';

interface GearPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Items that are on the list already. */
  excludedIds: ReadonlySet<string>;
  /** The outing's dates, for warnings. */
  warningDates?: WarningDates;
  /** Shown above the items. */
  listHeader?: ReactElement;
  /** Receives at least one item. The sheet then closes. */
  onPick: (items: GearItem[]) => unknown;
}

/** Selects several items of the inventory, and can create one on the way. */
export function GearPickerSheet(props: GearPickerSheetProps): ReactElement {
  return <GearPickerSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function GearPickerSheetContent({
  isOpen,
  onClose,
  excludedIds,
  warningDates,
  listHeader,
  onPick,
}: GearPickerSheetProps): ReactElement {
  const inventory = useInventory();
  const today = useToday();
  const { formatWeight } = useWeightFormatter();
  const { selectedIds, toggleId } = useSelection();
  const [query, setQuery] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);

  const items = isOpen ? inventory.data?.items : undefined;
  const rows = useMemo(
    () => groupByCategory(searchItems(items ?? [], query).filter(({ id }) => !excludedIds.has(id))),
    [items, query, excludedIds],
  );
  const selectedItems = [...selectedIds].flatMap((id) => inventory.data?.itemsById.get(id) ?? []);

  return (
    <>
      <ListSheet
        isOpen={isOpen}
        onClose={onClose}
        title="Add from your gear"
        header={
          <View style={styles.header}>
            <SearchField
              label="Search your gear"
              placeholder="Search"
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
            <Button
              label="New item"
              icon="add"
              variant="secondary"
              size="small"
              onPress={() => {
                setIsFormOpen(true);
              }}
            />
          </View>
        }
        footer={
          <Button
            label={
              selectedItems.length === 0
                ? 'Select items to add'
                : `Add ${formatCount(selectedItems.length, 'item')} · ${formatWeight(sumWeight(selectedItems), hasEstimate(selectedItems))}`
            }
            disabled={selectedItems.length === 0}
            onPress={() => {
              onPick(selectedItems);
              onClose();
            }}
          />
        }
        data={rows}
        keyExtractor={getListRowKey}
        getItemType={getListRowKind}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryBoundary isInline query={inventory}>
            {(data) => <NoItemsToPick hasItems={data.items.length > 0} hasQuery={query !== ''} />}
          </QueryBoundary>
        }
        renderItem={({ item: row }) =>
          row.kind === 'header' ? (
            <GroupLabel label={GEAR_CATEGORY_LABELS[row.category]} />
          ) : (
            <SelectableItemRow
              item={row.item}
              position={row.position}
              isSelected={selectedIds.has(row.key)}
              onToggle={toggleId}
              today={today}
              {...warningDates}
            />
          )
        }
      />
      <GearItemSheet
        isOpen={isFormOpen}
        onCreated={(item) => {
          setQuery('');
          toggleId(item.id);
        }}
        onClose={() => {
          setIsFormOpen(false);
        }}
      />
    </>
  );
}

function NoItemsToPick({
  hasItems,
  hasQuery,
}: {
  hasItems: boolean;
  hasQuery: boolean;
}): ReactElement {
  const message = 'Tap New item to add something to your gear.';
  if (hasQuery) return <EmptyState isInline icon="search" title="No match" message={message} />;
  const title = hasItems ? 'All your gear is on this list' : 'No gear yet';
  return <EmptyState isInline title={title} message={message} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
