import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '@/services';

/** Mounts the card form for the focused screen only, since the stack may hold several. */
export function CardEntryHost(): ReactElement | null {
  const { cardEntry } = useServices();
  const isFocused = useIsFocused();
  return cardEntry && isFocused ? <cardEntry.Host /> : null;
}
