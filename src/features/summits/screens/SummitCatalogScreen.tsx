import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  getRowPosition,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  Spinner,
  StackHeader,
  VirtualList,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { ModeratorGuard } from '../components/ModeratorGuard';
import { SummitRow } from '../components/SummitRow';
import { useSummitSearch } from '../useSummitSearch';

const SEGMENTS = [
  { value: 'listed', label: 'On the map' },
  { value: 'archived', label: 'Archived' },
] as const;

export function SummitCatalogScreen(props: RootScreenProps<'SummitCatalog'>): ReactElement {
  return (
    <ModeratorGuard>
      <SummitCatalog {...props} />
    </ModeratorGuard>
  );
}

function SummitCatalog({ navigation }: RootScreenProps<'SummitCatalog'>): ReactElement {
  const [text, setText] = useState('');
  const [segment, setSegment] = useState<'listed' | 'archived'>('listed');
  const search = useSummitSearch(text, { isArchived: segment === 'archived', isCatalogOnly: true });
  const refreshProps = usePullToRefresh(search.refetch);
  const summits = search.data ?? [];
  const addSummit = (): void => {
    navigation.navigate('SummitEditor');
  };

  function renderEmptyState(): ReactElement {
    if (text.trim() !== '') {
      return (
        <EmptyState
          isInline
          icon="search"
          title="No summit found"
          message="Check the spelling, or try a part of the name."
        />
      );
    }
    if (segment === 'archived') {
      return (
        <EmptyState
          isInline
          icon="archive-outline"
          title="Nothing archived"
          message="A removed summit is kept here if an outing, post or booking uses it."
        />
      );
    }
    return (
      <EmptyState
        isInline
        title="The catalog is empty"
        message="Add summits one by one here. Whoever runs the server can also import a whole spreadsheet."
        actions={<Button label="Add the first summit" icon="add" onPress={addSummit} />}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Summit catalog"
          actions={
            <IconButton icon="add" label="Add summit" variant="primary" onPress={addSummit} />
          }
        />
      }
    >
      <SyncNotice />
      <View style={styles.controls}>
        <SearchField placeholder="Search summits" value={text} onChangeText={setText} />
        <SegmentedControl
          label="Summits"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <VirtualList
        {...refreshProps}
        data={summits}
        keyExtractor={(summit) => summit.id}
        renderItem={({ item, index }) => (
          <SummitRow
            summit={item}
            position={getRowPosition(index, summits.length)}
            onPress={({ id }) => {
              navigation.navigate('SummitEditor', { summitId: id });
            }}
          />
        )}
        onEndReached={search.loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListFooterComponent={search.isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          <QueryBoundary isInline query={search}>
            {renderEmptyState}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
