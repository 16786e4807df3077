import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';
import { updateCachedData } from '@/sync';

import { getCachedTeamGearQuery, TEAM_GEAR_QUERY_KEY } from './api';

/** Reloads team gear when a partner changes it, and applies their private ticks in place. */
export function useTeamGearSync(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('team_gear_changed', ({ outingId }) => {
    void queryClient.invalidateQueries({ queryKey: [...TEAM_GEAR_QUERY_KEY, outingId] });
  });
  useRealtimeEvent('team_progress_changed', ({ outingId, userId, packedCount }) => {
    updateCachedData(
      queryClient,
      getCachedTeamGearQuery(outingId),
      (team) =>
        team && {
          ...team,
          members: team.members.map((member) =>
            member.user.id === userId ? { ...member, packedCount } : member,
          ),
        },
    );
  });
}
