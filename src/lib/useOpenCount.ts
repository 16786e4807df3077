import { useState } from 'react';

/** Counts how often `isOpen` became true. As a `key`, it resets a sheet's state on each opening. */
export function useOpenCount(isOpen: boolean): number {
  const [state, setState] = useState({ isOpen, openCount: 0 });
  if (state.isOpen === isOpen) return state.openCount;
  const openCount = state.openCount + (isOpen ? 1 : 0);
  setState({ isOpen, openCount });
  return openCount;
}
