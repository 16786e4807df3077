import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/query';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { getRowId } from '@/sync';

import { proposalsQuery } from '../api';
import { ModeratorGuard } from '../components/ModeratorGuard';
import { SummitRow } from '../components/SummitRow';

export function SummitProposalsScreen(): ReactElement {
  return (
    <ModeratorGuard>
      <Screen header={<StackHeader title="Proposed peaks" />}>
        <ProposalList />
      </Screen>
    </ModeratorGuard>
  );
}

function ProposalList(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useInfiniteQuery(proposalsQuery)}
      getKey={getRowId}
      emptyState={
        <EmptyState
          title="No proposals"
          message="Peaks that climbers propose for the catalog wait here for a decision."
        />
      }
      renderRow={(summit, position) => (
        <SummitRow
          summit={summit}
          position={position}
          onPress={({ id }) => {
            navigation.navigate('SummitProposal', { summitId: id });
          }}
        />
      )}
    />
  );
}
