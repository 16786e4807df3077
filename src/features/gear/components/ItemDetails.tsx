import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryBoundary, usePullToRefresh } from '@/components/query';
import { Card, getRowPosition, GroupLabel, SkeletonList, Text, VirtualList } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { getRowId, upsertRows, withPendingData } from '@/sync';
import { spacing } from '@/theme';

import { gearOutingsQuery } from '../api';
import { EventMenu } from '../history/EventMenu';
import { buildTimeline, countDaysOut } from '../history/timeline';
import { TimelineRowView } from '../history/TimelineRowView';
import type { GearEvent, GearItem, GearOuting } from '../types';
import { useInventory } from '../useInventory';
import { ItemOverview } from './ItemOverview';

interface ItemDetailsProps {
  item: GearItem;
  /** The outings completed on this phone that the server does not know of yet. */
  unsentOutings: GearOuting[];
  onEdit: () => void;
  onLogEvent: () => void;
}

/** An item's overview, above the timeline of its outings and events. */
export function ItemDetails({
  item,
  unsentOutings,
  onEdit,
  onLogEvent,
}: ItemDetailsProps): ReactElement {
  const today = useToday();
  const inventory = useInventory();
  const outingsQuery = useQuery(gearOutingsQuery);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([inventory.refetch(), outingsQuery.refetch()]),
  );
  const [selectedEvent, setSelectedEvent] = useState<GearEvent>();
  const outings = useMemo(() => {
    // An item that was never out need not wait for the list.
    if (!outingsQuery.data && item.completedOutingCount > 0) return undefined;
    return upsertRows(unsentOutings, outingsQuery.data ?? [], getRowId).filter(
      ({ packedItemIds }) => packedItemIds.includes(item.id),
    );
  }, [outingsQuery.data, unsentOutings, item.id, item.completedOutingCount]);
  const dayCount = useMemo(() => outings && countDaysOut(outings), [outings]);
  const rows = useMemo(
    () => buildTimeline(item.events ?? [], outings ?? []),
    [item.events, outings],
  );

  return (
    <>
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={getRowId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <ItemOverview
              item={item}
              isPending={inventory.data?.pendingIds.has(item.id) ?? false}
              dayCount={dayCount}
              today={today}
              onEdit={onEdit}
              onLogEvent={onLogEvent}
            />
            <GroupLabel label="History" />
          </>
        }
        ListFooterComponent={
          <QueryBoundary
            isInline
            query={withPendingData(outingsQuery, outings)}
            skeleton={<SkeletonList rowCount={2} style={rows.length > 0 && styles.skeleton} />}
          >
            {() =>
              rows.length === 0 && (
                <Card>
                  <Text variant="secondary">
                    Nothing yet. Completed outings appear here, with the events that you log.
                  </Text>
                </Card>
              )
            }
          </QueryBoundary>
        }
        renderItem={({ item: row, index }) => (
          <TimelineRowView
            itemId={item.id}
            row={row}
            position={getRowPosition(index, rows.length)}
            today={today}
            onPressEvent={setSelectedEvent}
          />
        )}
      />
      <EventMenu item={item} event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  skeleton: { marginTop: spacing.gap },
});
