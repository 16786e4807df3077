import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, getErrorMessage, UnknownOutcomeError } from '@/api/errors';
import { showToast, useConfirm } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { getIsOnline, useWriteQueue } from '@/sync';

import { cancelOuting, OUTINGS_KEY } from './api';
import { cacheOuting } from './cache';
import { closeParticipantScreens } from './closeParticipantScreens';
import { isFull } from './party';
import { removeGuestWrite } from './partyWrites';
import type { Guest, Outing, PublicUser } from './types';
import { joinOutingWrite, setParticipationWrite, type ParticipationPayload } from './writes';

const FULL_ERROR_CODE = 'outing_full';

/** What cancelling an outing does to its guide booking. */
export interface BookingCancellationTerms {
  warning?: string;
  /** False only if `warning` says that a payment is kept. */
  expectsRefund: boolean;
}

export interface OutingActions {
  join: () => void;
  leave: () => void;
  accept: (user: PublicUser) => void;
  decline: (user: PublicUser) => void;
  remove: (user: PublicUser) => void;
  removeGuest: (guest: Guest) => void;
  withdrawInvitation: (user: PublicUser) => void;
  cancel: (terms: BookingCancellationTerms) => void;
  isBusy: boolean;
  /** Why the last action failed, in words for users. */
  errorMessage: string | undefined;
}

/** Returns `error`, unless `outing` shows that a seat was freed or that a cancellation took effect. */
function useUnresolvedError(error: Error | null, outing: Outing): Error | null {
  const [confirmedError, setConfirmedError] = useState<Error | null>(null);
  const isFullError = error instanceof ApiError && error.code === FULL_ERROR_CODE;
  if (isFullError && isFull(outing) && error !== confirmedError) setConfirmedError(error);
  if (error instanceof UnknownOutcomeError && outing.status === 'cancelled') return null;
  return error === confirmedError && !isFull(outing) ? null : error;
}

/** Returns the actions of Outing detail. Each asks first where it cannot be undone. */
export function useOutingActions(outing: Outing): OutingActions {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const confirm = useConfirm();
  const { id: userId, displayName, level, photoUrl } = useCurrentUser();
  const mutation = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    // A refusal often means that the outing has changed since it was loaded.
    onError: (error) => {
      if (error instanceof ApiError)
        void queryClient.invalidateQueries({ queryKey: [OUTINGS_KEY] });
    },
  });
  const { id, summit } = outing;

  function setStatus(user: PublicUser, status: ParticipationPayload['status']): Promise<unknown> {
    return writeQueue.submit(setParticipationWrite, { id, summit, user, status });
  }

  async function join(): Promise<void> {
    if (isFull(outing) && !getIsOnline()) showToast({ message: 'Outing full' });
    else await writeQueue.submit(joinOutingWrite, outing);
  }

  async function removeGuest(guest: Guest): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${guest.name}?`,
      message:
        'The gear they bring comes off the team’s list. What they carry goes back to its owner.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.submit(removeGuestWrite, { id, guest });
  }

  async function leave(): Promise<void> {
    const isConfirmed =
      outing.participationStatus !== 'accepted' ||
      (await confirm({
        title: 'Leave this outing?',
        message: 'You give up your place and the group chat. To come back you have to ask again.',
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await setStatus({ id: userId, displayName, level, photoUrl }, 'left');
    navigation.dispatch(closeParticipantScreens(outing));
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

  async function cancel({ warning, expectsRefund }: BookingCancellationTerms): Promise<void> {
    if (!getIsOnline()) {
      showToast({ message: 'Cancelling an outing needs a connection.' });
      return;
    }
    const partnerWarning = outing.participants.length > 1 && 'Everyone who joined will be told.';
    const isConfirmed = await confirm({
      title: 'Cancel this outing?',
      message: [partnerWarning, warning, 'This can’t be undone.'].filter(Boolean).join(' '),
      confirmLabel: 'Cancel outing',
      cancelLabel: 'Keep outing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unsent edits go first, because the server refuses them after the cancellation.
    await writeQueue.flush();
    cacheOuting(queryClient, await cancelOuting(id, expectsRefund));
  }

  const { mutate } = mutation;
  const error = useUnresolvedError(mutation.error, outing);
  return {
    join: () => mutate(join),
    leave: () => mutate(leave),
    accept: (user) => mutate(() => setStatus(user, 'accepted')),
    decline: (user) => mutate(() => decline(user, 'Decline')),
    remove: (user) => mutate(() => decline(user, 'Remove')),
    removeGuest: (guest) => mutate(() => removeGuest(guest)),
    withdrawInvitation: (user) => mutate(() => setStatus(user, 'declined')),
    cancel: (terms) => mutate(() => cancel(terms)),
    isBusy: mutation.isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
