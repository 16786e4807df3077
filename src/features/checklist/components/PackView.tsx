import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import { Chip, EmptyState, GroupLabel, Notice, VirtualList } from '@/components/ui';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { useChecklistActions } from '../ChecklistActions';
import { buildPackRows, type PackRow } from '../packRows';
import { countPacked, type ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { usePacking } from '../useChecklists';
import { groupEntriesByCategory } from '../weights';
import { CarriedForOthers } from './CarriedForOthers';
import { EntryRow } from './EntryRow';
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
  const { formatWeight } = useWeightFormatter();
  const actions = useChecklistActions(plan);
  const { packedIds, pendingIds } = usePacking(plan.outing);
  const [isHidingPacked, setIsHidingPacked] = useState(false);
  const refreshProps = usePullToRefresh(refetch);

  const groups = useMemo(() => groupEntriesByCategory(plan.entries), [plan.entries]);
  const hiddenIds = isHidingPacked && !plan.isReadOnly ? packedIds : undefined;
  const rows = useMemo(() => buildPackRows(groups, hiddenIds), [groups, hiddenIds]);
  const entryCount = plan.entries.length;
  const packedCount = countPacked(plan.entries, packedIds);

  function renderRow({ item: row }: { item: PackRow }): ReactElement {
    if (row.type === 'category') {
      return (
        <CategoryLabel
          label={GEAR_CATEGORY_LABELS[row.category]}
          trailing={formatWeight(row.weightG)}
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
          message={`This outing is ${plan.outing.status}. Its list stays as it was.`}
        />
      ) : (
        <View role="radiogroup" aria-label="Show" style={styles.filters}>
          <Chip
            role="radio"
            label={`All ${entryCount}`}
            isSelected={!isHidingPacked}
            onPress={() => setIsHidingPacked(false)}
          />
          <Chip
            role="radio"
            label={`To pack ${entryCount - packedCount}`}
            isSelected={isHidingPacked}
            onPress={() => setIsHidingPacked(true)}
          />
        </View>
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
          title="All packed"
          message="Everything on your list is ticked off."
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <CarriedForOthers plan={plan} />
          {footer}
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
  filters: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
