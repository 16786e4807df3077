import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { EmptyState, GroupLabel, ListGroup, Notice, SkeletonList } from '@/components/ui';
import { SummitRow, type Summit } from '@/features/summits';
import { spacing } from '@/theme';

import type { Place } from '../api';
import type { MapSearchResults } from '../useMapSearch';
import { PlaceCredit, PlaceRow } from './PlaceRow';

interface SearchResultsProps {
  text: string;
  results: MapSearchResults;
  onSelectSummit: (summit: Summit) => void;
  onSelectPlace: (place: Place) => void;
}

export function SearchResults({
  text,
  results: { summits, places, isPosition },
  onSelectSummit,
  onSelectPlace,
}: SearchResultsProps): ReactElement {
  const failedQuery = [places, summits].find(({ error }) => error);
  if (summits.data?.length === 0 && places.data?.length === 0) {
    return (
      <EmptyState
        isInline
        icon="search"
        title="Nothing found"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <>
      {places.isPaused ? (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Offline · only the summits on this phone can be found"
          style={styles.notice}
        />
      ) : (
        failedQuery && (
          <Notice
            tone="danger"
            message={getErrorMessage(failedQuery.error)}
            actionLabel="Retry"
            onAction={failedQuery.refetch}
            style={styles.notice}
          />
        )
      )}
      {summits.data && summits.data.length > 0 && (
        <>
          <GroupLabel label={isPosition ? 'Summits nearby' : 'Summits'} />
          <ListGroup>
            {summits.data.map((summit) => (
              <SummitRow
                key={summit.id}
                summit={summit}
                searchText={text}
                onPress={onSelectSummit}
              />
            ))}
          </ListGroup>
        </>
      )}
      {!places.data && !places.isPaused && !places.error && (
        <>
          <GroupLabel label="Places" />
          <SkeletonList rowCount={3} />
        </>
      )}
      {places.data && places.data.length > 0 && (
        <>
          <GroupLabel label={isPosition ? 'Position' : 'Places'} />
          <ListGroup>
            {places.data.map((place, index) => (
              <PlaceRow key={index} place={place} onPress={onSelectPlace} />
            ))}
          </ListGroup>
          {!isPosition && <PlaceCredit />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
