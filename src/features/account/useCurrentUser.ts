import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Schemas } from '@/api/types';
import { isWriteOf, usePendingWrites } from '@/sync';

import { currentUserQuery } from './api';
import { useSessionManager } from './sessionContext';
import { accountWrites, updateCurrentUserWrite } from './writes';

/** Returns the signed-in user, with unsent profile edits applied. It never waits for the network. */
export function useCurrentUser(): Schemas['User'] {
  const manager = useSessionManager();
  const [initialState] = useState(() => manager.state.getState());
  const { data: cachedUser } = useQuery(currentUserQuery);
  const writes = usePendingWrites(accountWrites);
  const sessionUser = initialState.status === 'signedIn' ? initialState.session.user : undefined;

  return useMemo(() => {
    let user = cachedUser ?? sessionUser;
    if (!user) throw new Error('useCurrentUser requires a signed-in session');
    for (const write of writes) {
      if (isWriteOf(write, updateCurrentUserWrite)) user = { ...user, ...write.payload };
    }
    return user;
  }, [cachedUser, sessionUser, writes]);
}
