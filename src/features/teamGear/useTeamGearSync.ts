import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';

import { TEAM_GEAR_QUERY_KEY } from './api';

/** Reloads team gear when a partner changes it. */
export function useTeamGearSync(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('team_gear_changed', ({ outingId }) => {
    void queryClient.invalidateQueries({ queryKey: [...TEAM_GEAR_QUERY_KEY, outingId] });
  });
}
