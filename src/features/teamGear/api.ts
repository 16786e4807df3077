import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

import type { TeamGear } from './team';

export const TEAM_GEAR_QUERY_KEY = ['teamGear'];

export function hasPartners(outing: Schemas['Outing']): boolean {
  return outing.participantCount > 1;
}

/** The query is disabled while the user is the only participant. */
export function getTeamGearQuery(
  outing: Schemas['Outing'],
): UseQueryOptions<TeamGear, Error, TeamGear, string[]> {
  return queryOptions({
    queryKey: [...TEAM_GEAR_QUERY_KEY, outing.id],
    queryFn: ({ signal }) =>
      apiClient.get('/outings/{id}/team-gear', { path: { id: outing.id }, signal }),
    enabled: hasPartners(outing),
    ...keepOffline('always'),
  });
}
