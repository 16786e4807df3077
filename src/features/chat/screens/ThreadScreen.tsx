import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ApiError, isNotFoundError } from '@/api/errors';
import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import type { RootScreenProps } from '@/navigation/types';
import type { QueryView } from '@/sync';

import { getDirectThreadIdQuery } from '../api';
import { Conversation } from '../components/Conversation';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useLeavingThreadIds, useThread, useThreads } from '../useThreads';
import { useUpdateMembership } from '../useUpdateMembership';
import { getPartner } from '../formatters';

export function ThreadScreen({ route: { params } }: RootScreenProps<'Thread'>): ReactElement {
  if ('userId' in params) return <DirectThread partnerId={params.userId} />;
  // An outing's thread has the outing's id.
  return <ThreadById threadId={'outingId' in params ? params.outingId : params.threadId} />;
}

function DirectThread({ partnerId }: { partnerId: string }): ReactElement {
  const { id: userId } = useCurrentUser();
  const listedId = useThreads().data?.find(
    (thread) => getPartner(thread, userId)?.id === partnerId,
  )?.id;
  const query = useQuery({ ...getDirectThreadIdQuery(partnerId), enabled: !listedId });
  const threadId = listedId ?? query.data;
  return threadId ? <ThreadById threadId={threadId} /> : <UnloadedThread query={query} />;
}

function ThreadById({ threadId }: { threadId: string }): ReactElement {
  const query = useThread(threadId);
  const isLeaving = useLeavingThreadIds().has(threadId);
  const hasLeft = query.error instanceof ApiError && query.error.code === 'thread_left';
  if (isLeaving || hasLeft) return <LeftThread threadId={threadId} />;
  if (!query.data || isNotFoundError(query.error)) return <UnloadedThread query={query} />;
  return <Conversation key={threadId} thread={query.data} />;
}

function LeftThread({ threadId }: { threadId: string }): ReactElement {
  const updateMembership = useUpdateMembership(threadId);
  return (
    <Screen header={<StackHeader title="Chat" />}>
      <EmptyState
        icon="exit-outline"
        title="You left this chat"
        message="Rejoin to read its messages and write again."
        actions={
          <Button
            label="Rejoin"
            variant="secondary"
            onPress={() => updateMembership({ hasLeft: false })}
          />
        }
      />
    </Screen>
  );
}

function UnloadedThread({ query }: { query: QueryView<unknown> }): ReactElement {
  return (
    <Screen header={<StackHeader title="Chat" />}>
      <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
