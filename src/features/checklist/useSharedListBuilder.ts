import { useCurrentUser } from '@/features/account';

import { useChecklistActions } from './ChecklistActions';
import type { ChecklistPlan } from './plan';
import { buildPackList, buildTeamList, type SharedList, type SharedListKind } from './sharedList';

/** Returns the function that builds the list with its current ticks, so that a tick renders nothing. */
export function useSharedListBuilder(plan: ChecklistPlan, kind: SharedListKind): () => SharedList {
  const { displayName } = useCurrentUser();
  const actions = useChecklistActions(plan);
  return () =>
    kind === 'team_gear'
      ? buildTeamList(plan, actions.getPackedIds(), displayName)
      : buildPackList(plan, actions.getPackedIds());
}
