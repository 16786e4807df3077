import { queryOptions, type DataTag, type UseQueryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Outing } from '@/features/outings';
import { keepOffline } from '@/sync';

import type { TeamGear } from './team';

export const TEAM_GEAR_QUERY_KEY = ['teamGear'];

export function hasPartners(outing: Schemas['Outing']): boolean {
  return outing.participantCount > 1;
}

type TeamGearQuery = UseQueryOptions<TeamGear, Error, TeamGear, string[]> & {
  queryKey: DataTag<string[], TeamGear, Error>;
};

export function getCachedTeamGearQuery(outingId: string): TeamGearQuery {
  return queryOptions({
    queryKey: [...TEAM_GEAR_QUERY_KEY, outingId],
    queryFn: ({ signal }) =>
      apiClient.get('/outings/{id}/team-gear', { path: { id: outingId }, signal }),
    ...keepOffline('always'),
  });
}

/** The query is disabled while the user is alone, or the server does not have the outing. */
export function getTeamGearQuery(outing: Outing): TeamGearQuery {
  return {
    ...getCachedTeamGearQuery(outing.id),
    enabled: hasPartners(outing) && outing.pendingWrite !== 'create',
  };
}

export function sendRequiredGearReminders(outingId: string): Promise<Schemas['ReminderResult']> {
  return apiClient.post('/outings/{id}/required-gear/reminders', { path: { id: outingId } });
}
