import { useQuery } from '@tanstack/react-query';

import { kitsQuery } from './api';

/** Loads the kits, so that they open offline. */
export function useKitSync(): void {
  useQuery(kitsQuery);
}
