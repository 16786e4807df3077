import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import { EmptyState, GroupLabel, Notice, VirtualList } from '@/components/ui';
import { ENTRY_OUTCOME_LABELS, GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { listEntriesToGet } from '../acquisition';
import { useChecklistActions } from '../ChecklistActions';
import { buildPackRows, type PackRow } from '../packRows';
import { countPacked, type ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { getUsageHint } from '../usageHints';
import { usePacking } from '../useChecklists';
import { usePastChecklists } from '../usePastChecklists';
import { groupEntriesByCategory } from '../weights';
import { CarriedForOthers } from './CarriedForOthers';
import { EntryRow } from './EntryRow';
import { PackFilterChips, type PackFilter } from './PackFilterChips';
import { ShoppingListButton } from './ShoppingListButton';
import { WarningBanner } from './WarningBanner';
import { WeightCard } from './WeightCard';

interface PackViewProps {
  plan: ChecklistPlan;
  /** Shown after the entries. */
  footer: ReactNode;
  openSheet: OpenSheet;
  refetch: () => Promise<unknown>;
}

const CategoryLabel = memo(GroupLabel);

/** The user's own list. It is the only part of the screen that subscribes to ticks. */
export function PackView({ plan, footer, openSheet, refetch }: PackViewProps): ReactElement {
  const navigation = useNavigation();
  const { formatWeight } = useWeightFormatter();
  const actions = useChecklistActions(plan);
  const { packedIds, pendingIds } = usePacking(plan.outing);
  const [selectedFilter, setFilter] = useState<PackFilter>('all');
  const pastChecklists = usePastChecklists();
  const refreshProps = usePullToRefresh(refetch);

  const groups = useMemo(() => groupEntriesByCategory(plan.entries), [plan.entries]);
  const hasUnownedEntries = plan.entries.some(({ item }) => item.acquisition);
  const isFilterOffered = !plan.isReadOnly && (selectedFilter !== 'toGet' || hasUnownedEntries);
  const filter = isFilterOffered ? selectedFilter : 'all';
  const entriesToGet = listEntriesToGet(plan.entries, packedIds);
  const hiddenIds = filter === 'toPack' ? packedIds : undefined;
  const packRows = useMemo(() => buildPackRows(groups, hiddenIds), [groups, hiddenIds]);
  const rows = filter === 'toGet' ? buildPackRows(groupEntriesByCategory(entriesToGet)) : packRows;
  const entryCount = plan.entries.length;
  const packedCount = countPacked(plan.entries, packedIds);

  function renderRow({ item: row }: { item: PackRow }): ReactElement {
    if (row.type === 'category') {
      return (
        <CategoryLabel
          label={GEAR_CATEGORY_LABELS[row.category]}
          trailing={formatWeight(row.weightG, row.isEstimated)}
        />
      );
    }
    return (
      <EntryRow
        entry={row.entry}
        plan={plan}
        position={row.position}
        isPacked={packedIds.has(row.key)}
        isTickPending={pendingIds.has(row.key)}
        hint={
          plan.isReadOnly
            ? row.entry.outcome && ENTRY_OUTCOME_LABELS[row.entry.outcome]
            : getUsageHint(row.entry, pastChecklists)
        }
        actions={actions}
        openSheet={openSheet}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <WeightCard
        plan={plan}
        packedCount={packedCount}
        onPress={() => openSheet({ name: 'breakdown' })}
      />
      <WarningBanner plan={plan} openSheet={openSheet} />
      {plan.isReadOnly ? (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={`This outing is ${plan.outing.status}. Its list is closed.`}
          actionLabel={plan.outing.status === 'completed' ? 'Debrief' : undefined}
          onAction={() => navigation.navigate('Debrief', { outingId: plan.outing.id })}
        />
      ) : (
        <PackFilterChips
          counts={{
            all: entryCount,
            toPack: entryCount - packedCount,
            toGet: hasUnownedEntries ? entriesToGet.length : undefined,
          }}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );
  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          isInline
          icon="checkmark-done"
          iconTone="success"
          title={filter === 'toGet' ? 'Nothing left to get' : 'All packed'}
          message={
            filter === 'toGet'
              ? 'What you rent, borrow or buy is ticked off.'
              : 'Everything on your list is ticked off.'
          }
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {filter === 'toGet' ? (
            entriesToGet.length > 0 && (
              <ShoppingListButton outing={plan.outing} entries={entriesToGet} />
            )
          ) : (
            <>
              <CarriedForOthers plan={plan} />
              {footer}
            </>
          )}
        </View>
      }
      {...refreshProps}
    />
  );
}

const VISIBLE_POSITION_OPTIONS = { disabled: true };
const getRowKey = (row: PackRow): string => row.key;
const getRowType = (row: PackRow): string => row.type;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  header: { gap: spacing.sm },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
