import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { keepOffline, type QueryView } from '@/sync';

export function useClimberProfile(userId: string): QueryView<Schemas['ClimberProfile']> {
  return useQuery(
    queryOptions({
      queryKey: ['profiles', userId],
      queryFn: ({ signal }) => apiClient.get('/users/{id}', { path: { id: userId }, signal }),
      ...keepOffline('recent'),
    }),
  );
}
