import { showErrorToast } from '@/components/query';
import { useConfirm } from '@/components/ui';
import { useSessionManager } from '@/features/account';
import { formatCount } from '@/lib/text';
import { useWriteCounts } from '@/sync';

/** Returns a function that confirms, warning of unsent changes, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const { pendingCount, failedCount } = useWriteCounts();
  const unsentCount = pendingCount + failedCount;

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `You have ${formatCount(unsentCount, 'unsent change')}. Signing out erases everything that has not been sent.`
          : 'Your gear and outings leave this phone. You need a connection to sign in again.',
      confirmLabel: unsentCount > 0 ? 'Erase and sign out' : 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut().catch(showErrorToast);
  };
}
