import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NextPageButton, QueryBoundary, usePullToRefresh } from '@/components/query';
import { EmptyState, VirtualList } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { getRowId, usePagedView } from '@/sync';

import { reportCasesQuery } from '../api';
import { listStyles } from './listStyles';
import { ReportCaseCard } from './ReportCaseCard';

export function ReportCaseList(): ReactElement {
  const list = usePagedView(useInfiniteQuery(reportCasesQuery));
  const refreshProps = usePullToRefresh(list.refetch);
  const now = useNow();
  return (
    <QueryBoundary query={list}>
      {(reportCases) => (
        <VirtualList
          {...refreshProps}
          data={reportCases}
          keyExtractor={getRowId}
          renderItem={({ item }) => <ReportCaseCard key={item.id} reportCase={item} now={now} />}
          onEndReached={list.loadNextPage}
          ListFooterComponent={<NextPageButton list={list} />}
          ListEmptyComponent={
            <EmptyState
              isInline
              title="All clear"
              message="Reported posts, comments and climbers appear here."
            />
          }
          contentContainerStyle={listStyles.content}
        />
      )}
    </QueryBoundary>
  );
}
