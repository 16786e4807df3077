import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isNotFoundError } from '@/api/errors';
import { QueryBoundary } from '@/components/query';
import { Screen, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import type { RootScreenProps } from '@/navigation/types';
import type { QueryView } from '@/sync';

import { getDirectThreadIdQuery } from '../api';
import { Conversation } from '../components/Conversation';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useThread, useThreads } from '../useThreads';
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
  if (!query.data || isNotFoundError(query.error)) return <UnloadedThread query={query} />;
  return <Conversation key={threadId} thread={query.data} />;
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
