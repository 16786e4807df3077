import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { showToast, useConfirm } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { getIsOnline, useWriteQueue } from '@/sync';

import { cancelOuting } from './api';
import { cacheOuting } from './cache';
import type { Outing, PublicUser } from './types';
import { joinOutingWrite, setParticipationWrite, type ParticipationPayload } from './writes';

export interface OutingActions {
  join: () => void;
  leave: () => void;
  accept: (user: PublicUser) => void;
  decline: (user: PublicUser) => void;
  remove: (user: PublicUser) => void;
  /** `bookingWarning` says what happens to a linked guide booking. */
  cancel: (bookingWarning?: string) => void;
  isBusy: boolean;
  /** Why the last action failed, in words for users. */
  errorMessage: string | undefined;
}

/** Returns the actions of Outing detail. Each asks first where it cannot be undone. */
export function useOutingActions(outing: Outing): OutingActions {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const confirm = useConfirm();
  const { id: userId, displayName, level, photoUrl } = useCurrentUser();
  const mutation = useMutation({ mutationFn: (action: () => Promise<unknown>) => action() });
  const { id, summit } = outing;

  function setStatus(user: PublicUser, status: ParticipationPayload['status']): Promise<unknown> {
    return writeQueue.submit(setParticipationWrite, { id, summit, user, status });
  }

  async function leave(): Promise<void> {
    const isConfirmed =
      outing.participationStatus === 'requested' ||
      (await confirm({
        title: 'Leave this outing?',
        message: 'You give up your place and the group chat. To come back you have to ask again.',
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await setStatus({ id: userId, displayName, level, photoUrl }, 'left');
    if (outing.visibility === 'private' && navigation.isFocused()) navigation.goBack();
  }

  async function decline(user: PublicUser, verb: 'Decline' | 'Remove'): Promise<void> {
    const isConfirmed = await confirm({
      title: `${verb} ${user.displayName}?`,
      message: 'They will be told, and can ask again only with an invitation code.',
      confirmLabel: verb,
      isDestructive: true,
    });
    if (isConfirmed) await setStatus(user, 'declined');
  }

  async function cancel(bookingWarning: string | undefined): Promise<void> {
    if (!getIsOnline()) {
      showToast({ message: 'Cancelling an outing needs a connection.' });
      return;
    }
    const partnerWarning = outing.participantCount > 1 && 'Everyone who joined will be told.';
    const isConfirmed = await confirm({
      title: 'Cancel this outing?',
      message: [partnerWarning, bookingWarning, 'This can’t be undone.'].filter(Boolean).join(' '),
      confirmLabel: 'Cancel outing',
      cancelLabel: 'Keep outing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unsent edits go first, because the server refuses them after the cancellation.
    await writeQueue.flush();
    cacheOuting(queryClient, await cancelOuting(id));
  }

  const { mutate } = mutation;
  return {
    join: () => mutate(() => writeQueue.submit(joinOutingWrite, outing)),
    leave: () => mutate(leave),
    accept: (user) => mutate(() => setStatus(user, 'accepted')),
    decline: (user) => mutate(() => decline(user, 'Decline')),
    remove: (user) => mutate(() => decline(user, 'Remove')),
    cancel: (bookingWarning) => mutate(() => cancel(bookingWarning)),
    isBusy: mutation.isPending,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}
