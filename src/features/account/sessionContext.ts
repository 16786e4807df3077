import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext);
  if (!manager) throw new Error('useSessionManager requires a SessionContext ancestor');
  return manager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}
