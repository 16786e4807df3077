import type { ReactElement } from 'react';

import { QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import {
  Button,
  EmptyState,
  getRowPosition,
  ListRow,
  Screen,
  StackHeader,
  Text,
  VirtualList,
} from '@/components/ui';
import { getRowId } from '@/sync';

import { listStyles } from '../components/listStyles';
import { useBlocking } from '../useBlocking';

export function BlockedUsersScreen(): ReactElement {
  const { blockedUsers, unblockUser } = useBlocking();
  const refreshProps = usePullToRefresh(blockedUsers.refetch);
  return (
    <Screen header={<StackHeader title="Blocked users" />}>
      <SyncNotice />
      <QueryBoundary query={blockedUsers} skeletonLeading="avatar">
        {(users) =>
          users.length === 0 ? (
            <EmptyState
              title="Nobody is blocked"
              message="You can block a climber from their profile, a post or a comment."
            />
          ) : (
            <VirtualList
              {...refreshProps}
              data={users}
              keyExtractor={getRowId}
              renderItem={({ item: user, index }) => (
                <ListRow
                  title={user.displayName}
                  leading={<UserAvatar user={user} />}
                  position={getRowPosition(index, users.length)}
                  action={
                    <Button
                      label="Unblock"
                      accessibilityLabel={`Unblock ${user.displayName}`}
                      size="small"
                      variant="secondary"
                      onPress={() => unblockUser(user)}
                    />
                  }
                />
              )}
              ListFooterComponent={
                <Text variant="secondary" style={listStyles.footnote}>
                  You don’t see each other’s posts or comments. They can’t message you or ask to
                  join your outings.
                </Text>
              }
              contentContainerStyle={listStyles.content}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
