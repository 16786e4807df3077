import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import { Button, EmptyState, GroupLabel, Text, VirtualList } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import type { Inventory } from '../applyGearWrites';
import { filterItems, getInventoryOverview, type InventoryFilter } from '../inventoryFilter';
import {
  getListRowKey,
  getListRowKind,
  groupByCategory,
  searchItems,
  hasEstimate,
  sumWeight,
  type CategoryListRow,
} from '../inventoryList';
import type { GearItem } from '../types';
import { InventoryFilterChips } from './InventoryFilterChips';
import { InventoryRow } from './InventoryRow';
import { InventorySearchField } from './InventorySearchField';

const VISIBLE_POSITION_OPTIONS = { disabled: true };

interface InventoryListProps {
  inventory: Inventory;
  /** Scrolls with the list, and gives way to the results during a search. */
  header: ReactElement;
  /** Follows the rows while the filter shows the items that need attention. */
  attentionFooter: ReactElement;
  onRefresh: () => Promise<unknown>;
  onPressItem: (item: GearItem) => void;
}

export function InventoryList({
  inventory: { items, pendingIds },
  header,
  attentionFooter,
  onRefresh,
  onPressItem,
}: InventoryListProps): ReactElement {
  const today = useToday();
  const { formatWeight } = useWeightFormatter();
  const refreshProps = usePullToRefresh(onRefresh);
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<InventoryFilter>('all');
  const [searchFieldKey, setSearchFieldKey] = useState(0);

  const { filters, attentionIds } = useMemo(
    () => getInventoryOverview(items, today),
    [items, today],
  );
  // A filter lapses when its last item is edited or deleted.
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const shownItems = useMemo(
    () => filterItems(searchItems(items, query), filter, attentionIds),
    [items, query, filter, attentionIds],
  );
  const rows = useMemo(() => groupByCategory(shownItems), [shownItems]);

  const renderRow = useCallback(
    ({ item: row }: { item: CategoryListRow<GearItem> }) =>
      row.kind === 'header' ? (
        <GroupLabel
          label={GEAR_CATEGORY_LABELS[row.category]}
          trailing={formatWeight(row.weightG, row.isEstimated)}
        />
      ) : (
        <InventoryRow
          item={row.item}
          position={row.position}
          isPending={pendingIds.has(row.key)}
          today={today}
          onPress={onPressItem}
        />
      ),
    [formatWeight, pendingIds, today, onPressItem],
  );

  function showAllItems(): void {
    setQuery('');
    setSearchFieldKey(searchFieldKey + 1);
    setChosenFilter('all');
  }

  return (
    <VirtualList
      {...refreshProps}
      data={rows}
      keyExtractor={getListRowKey}
      getItemType={getListRowKind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={query !== '' && styles.hidden}>{header}</View>
          <InventorySearchField key={searchFieldKey} itemCount={items.length} onSearch={setQuery} />
          <InventoryFilterChips
            filters={filters}
            value={filter}
            attentionCount={attentionIds.size}
            onChange={setChosenFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon="search"
          title="No match"
          message="Search looks in names, types, notes and serial numbers."
          actions={<Button label="Show all gear" variant="secondary" onPress={showAllItems} />}
          style={styles.empty}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {shownItems.length > 0 && (
            <Text variant="secondary" align="center">
              {`${formatCount(shownItems.length, 'item')} · ${formatWeight(sumWeight(shownItems), hasEstimate(shownItems))}`}
            </Text>
          )}
          {filter === 'attention' && attentionFooter}
        </View>
      }
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  header: { gap: 6, marginBottom: -6 },
  empty: { marginTop: spacing.xl },
  hidden: { display: 'none' },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
