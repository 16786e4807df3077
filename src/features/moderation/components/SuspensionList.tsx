import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { NextPageButton, QueryBoundary, usePullToRefresh } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import { Button, EmptyState, getRowPosition, ListRow, VirtualList } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatRelativeTime } from '@/lib/relativeTime';
import { usePagedView } from '@/sync';

import { liftSuspension, suspensionsQuery } from '../api';
import { useModerationAction } from '../useModerationAction';
import { listStyles } from './listStyles';

export function SuspensionList(): ReactElement {
  const list = usePagedView(useInfiniteQuery(suspensionsQuery));
  const refreshProps = usePullToRefresh(list.refetch);
  const { runAction, isRunning } = useModerationAction();
  const now = useNow();

  function reinstateUser(user: Schemas['PublicUser']): Promise<void> {
    return runAction({
      confirmation: {
        title: 'Lift the suspension?',
        message: `${user.displayName} can sign in again, and their posts and comments return.`,
        confirmLabel: 'Lift',
      },
      send: () => liftSuspension(user.id),
      successMessage: 'Suspension lifted',
    });
  }

  return (
    <QueryBoundary query={list} skeletonLeading="avatar">
      {(suspensions) => (
        <VirtualList
          {...refreshProps}
          data={suspensions}
          keyExtractor={({ user }) => user.id}
          renderItem={({ item: { user, suspendedAt }, index }) => (
            <ListRow
              title={user.displayName}
              subtitle={formatRelativeTime(suspendedAt, now)}
              leading={<UserAvatar user={user} />}
              position={getRowPosition(index, suspensions.length)}
              action={
                <Button
                  label="Lift"
                  accessibilityLabel={`Lift the suspension of ${user.displayName}`}
                  size="small"
                  variant="secondary"
                  disabled={isRunning}
                  onPress={() => reinstateUser(user)}
                />
              }
            />
          )}
          onEndReached={list.loadNextPage}
          ListFooterComponent={<NextPageButton list={list} />}
          ListEmptyComponent={
            <EmptyState
              isInline
              title="Nobody is suspended"
              message="Climbers suspended after a report appear here."
            />
          }
          contentContainerStyle={listStyles.content}
        />
      )}
    </QueryBoundary>
  );
}
