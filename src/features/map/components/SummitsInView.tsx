import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { usePullToRefresh } from '@/components/query';
import { SummitArtwork } from '@/components/shared';
import { Button, getRowPosition, IconTile, ListRow, Notice, SkeletonList } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { catalogCenterQuery, SummitRow, type Summit } from '@/features/summits';
import type { Coordinates } from '@/lib/geo';
import { formatNumber } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import type { QueryView } from '@/sync';
import { spacing } from '@/theme';

export function formatSheetTitle(
  summits: Summit[] | undefined,
  isTruncated: boolean,
  isFiltered: boolean,
): string {
  if (!summits) return 'Summits here';
  if (summits.length === 0) return isFiltered ? 'No matches here' : 'No summits here';
  return isTruncated
    ? `${formatNumber(summits.length)}+ summits here`
    : `${formatCount(summits.length, 'summit')} here`;
}

interface EmptyViewProps {
  /** Set while a filter is active. */
  onResetFilter: (() => void) | undefined;
  onShowCatalogCenter: (center: Coordinates) => void;
  onAddPeak: () => void;
}

/** The list in the map's sheet. Its states are compact, to fit the collapsed sheet. */
export function SummitsInView({
  query,
  ...emptyViewProps
}: EmptyViewProps & { query: QueryView<Summit[]> }): ReactElement {
  const navigation = useNavigation();
  const { data: summits, error, isPaused, refetch } = query;
  const refreshProps = usePullToRefresh(refetch);

  function renderEmptyList(): ReactElement | null {
    if (summits) return <EmptyView {...emptyViewProps} />;
    if (error) return null;
    if (!isPaused) return <SkeletonList rowCount={3} />;
    return (
      <ListRow
        position="only"
        title="Nothing saved for this area"
        subtitle="Its summits will load once you have a connection."
        leading={<IconTile icon="cloud-offline-outline" size={44} />}
      />
    );
  }

  return (
    // FlashList 2.0 throws if its data shrinks while its rows are being measured, as after a pan.
    <FlatList
      {...refreshProps}
      data={summits}
      keyExtractor={(summit) => summit.id}
      renderItem={({ item, index }) => (
        <SummitRow
          summit={item}
          position={getRowPosition(index, summits?.length ?? 0)}
          onPress={({ id }) => {
            navigation.navigate('Summit', { summitId: id });
          }}
        />
      )}
      initialNumToRender={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        error && (
          <Notice
            tone="danger"
            message={getErrorMessage(error)}
            actionLabel="Retry"
            onAction={refetch}
            style={styles.error}
          />
        )
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

function EmptyView({
  onResetFilter,
  onShowCatalogCenter,
  onAddPeak,
}: EmptyViewProps): ReactElement {
  const navigation = useNavigation();
  const isModerator = useCurrentUser().role === 'moderator';
  const center = useQuery(catalogCenterQuery).data?.center;

  function describeState(): { title: string; message: string; action?: [string, () => void] } {
    if (center === null && isModerator) {
      return {
        title: 'The catalog is empty',
        message: 'Add the first summits, and every climber sees them here.',
        action: [
          'Open the summit catalog',
          (): void => {
            navigation.navigate('SummitCatalog');
          },
        ],
      };
    }
    if (center === null) {
      return {
        title: 'Start with your own peak',
        message: 'The catalog is still empty. Add where you’re going, and plan its gear.',
        action: ['Add your own peak', onAddPeak],
      };
    }
    if (onResetFilter) {
      return {
        title: 'Nothing matches your filters',
        message: 'Widen them, or move the map.',
        action: ['Reset filters', onResetFilter],
      };
    }
    return {
      title: 'Try a wider view',
      message: 'Zoom out, or search for a summit or a place.',
      action: center && [
        'Show me summits',
        (): void => {
          onShowCatalogCenter(center);
        },
      ],
    };
  }

  const { title, message, action } = describeState();
  return (
    <>
      <ListRow
        position="only"
        title={title}
        subtitle={message}
        leading={<SummitArtwork id={title} palette="day" size={56} />}
      />
      {action && (
        <Button
          label={action[0]}
          variant="secondary"
          size="medium"
          onPress={action[1]}
          style={styles.action}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.lg },
  error: { marginBottom: spacing.gap },
  action: { marginTop: spacing.gap },
});
