import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';

import { subscribeToResume } from './connectivity';
import type { UserStore } from './userStore';

const UserStoreContext = createContext<UserStore | null>(null);

interface UserStoreProviderProps {
  store: UserStore;
  children: ReactNode;
}

/** Provides `store`, and flushes its queue at start, on reconnect and on foreground. */
export function UserStoreProvider({ store, children }: UserStoreProviderProps): ReactElement {
  useEffect(() => {
    const flushQueue = (): void => void store.writeQueue.flush();
    flushQueue();
    return subscribeToResume(flushQueue);
  }, [store]);

  return (
    <UserStoreContext value={store}>
      <QueryClientProvider client={store.queryClient}>{children}</QueryClientProvider>
    </UserStoreContext>
  );
}

export function useUserStore(): UserStore {
  const store = useContext(UserStoreContext);
  if (!store) throw new Error('useUserStore requires a UserStoreProvider ancestor');
  return store;
}
