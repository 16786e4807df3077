import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  getRowPosition,
  IconButton,
  Screen,
  StackHeader,
  VirtualList,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { withPendingData } from '@/sync';
import { spacing } from '@/theme';

import { personalSummitsQuery } from '../api';
import { PersonalSummitSheet } from '../components/PersonalSummitSheet';
import { SummitRow } from '../components/SummitRow';
import type { Summit } from '../types';
import { useCachedSummits } from '../useLoadedSummits';

export function PersonalSummitsScreen({
  navigation,
}: RootScreenProps<'PersonalSummits'>): ReactElement {
  const query = useQuery(personalSummitsQuery);
  const { personalSummits, pendingIds } = useCachedSummits();
  const refreshProps = usePullToRefresh(query.refetch);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasData = query.data !== undefined || personalSummits.length > 0;

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  function openSummit({ id }: Summit): void {
    navigation.navigate('Summit', { summitId: id });
  }

  return (
    <Screen
      header={
        <StackHeader
          title="My peaks"
          actions={
            <IconButton icon="add" label="Add a peak" variant="primary" onPress={openSheet} />
          }
        />
      }
    >
      <SyncNotice />
      <QueryBoundary query={withPendingData(query, hasData ? personalSummits : undefined)}>
        {(summits) =>
          summits.length === 0 ? (
            <EmptyState
              title="No peaks of your own"
              message="Add any peak or place that the catalog lacks, and plan an outing on it."
              actions={<Button label="Add your own peak" icon="add" onPress={openSheet} />}
            />
          ) : (
            <VirtualList
              {...refreshProps}
              data={summits}
              keyExtractor={(summit) => summit.id}
              renderItem={({ item, index }) => (
                <SummitRow
                  summit={item}
                  isPending={pendingIds.has(item.id)}
                  position={getRowPosition(index, summits.length)}
                  onPress={openSummit}
                />
              )}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryBoundary>
      <PersonalSummitSheet
        isOpen={isSheetOpen}
        onClose={() => {
          setIsSheetOpen(false);
        }}
        onSelect={openSummit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
