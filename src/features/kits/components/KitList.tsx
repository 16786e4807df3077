import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, usePullToRefresh } from '@/components/query';
import { Button, EmptyState, SkeletonList, VirtualList } from '@/components/ui';
import { getRowId } from '@/sync';
import { spacing } from '@/theme';

import { useKits } from '../useKits';
import { KitCard } from './KitCard';

/** The Kits view of the Gear tab. `header` scrolls with the list. */
export function KitList({ header }: { header: ReactElement }): ReactElement {
  const navigation = useNavigation();
  const kits = useKits();
  const refreshProps = usePullToRefresh(kits.refetch);

  function openEditor(kitId?: string): void {
    navigation.navigate('KitEditor', { kitId });
  }

  return (
    <VirtualList
      {...refreshProps}
      data={kits.data}
      keyExtractor={getRowId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryBoundary query={kits} skeleton={<SkeletonList rowCount={3} />}>
          {() => (
            <EmptyState
              isInline
              title="Pack in one tap"
              message="A kit is gear that goes together, such as a crevasse kit or a night in a hut. Add it to any outing at once."
              actions={
                <Button
                  label="Make a kit"
                  icon="add"
                  onPress={() => {
                    openEditor();
                  }}
                />
              }
            />
          )}
        </QueryBoundary>
      }
      renderItem={({ item: kit }) => (
        <KitCard
          kit={kit}
          onPress={() => {
            openEditor(kit.id);
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.md },
  header: { marginBottom: 6 },
});
