import { showErrorToast } from '@/components/query';
import { useWriteQueue } from '@/sync';

import type { MembershipChange } from './types';
import { updateMembershipWrite } from './writes';

/** Returns a function that mutes, leaves or rejoins a thread, and shows a refusal. */
export function useUpdateMembership(
  threadId: string,
): (changes: MembershipChange['changes']) => Promise<unknown> {
  const queue = useWriteQueue();
  return (changes) =>
    queue.submit(updateMembershipWrite, { threadId, changes }).catch(showErrorToast);
}
