import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import { usePagedView } from '@/sync';

import { proposalsQuery } from '../api';

/** A moderator's menu row, which counts the proposed peaks and opens them. */
export function ProposalsRow(): ReactElement {
  const navigation = useNavigation();
  const { data, hasNextPage } = usePagedView(useInfiniteQuery(proposalsQuery));

  function describeProposals(): string {
    if (!data) return 'Adopt or merge climbers’ peaks';
    if (data.length === 0) return 'None waiting';
    return `${data.length}${hasNextPage ? '+' : ''} waiting`;
  }

  return (
    <ListRow
      title="Proposed peaks"
      subtitle={describeProposals()}
      leading={<IconTile icon="location-outline" tone="accent" />}
      hasChevron
      onPress={() => {
        navigation.navigate('SummitProposals');
      }}
    />
  );
}
