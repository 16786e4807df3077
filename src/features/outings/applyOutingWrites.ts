import { getRowId, isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import type { Outing, PublicUser } from './types';
import {
  completeOutingWrite,
  createOutingWrite,
  joinOutingWrite,
  setParticipationWrite,
  updateOutingWrite,
  type ParticipationPayload,
} from './writes';

function getParticipationChanges(
  outing: Outing,
  { user, status }: ParticipationPayload,
): Partial<Outing> {
  const isOtherUser = ({ id }: PublicUser): boolean => id !== user.id;
  const otherParticipants = outing.participants.filter(isOtherUser);
  const participants = status === 'accepted' ? [...otherParticipants, user] : otherParticipants;
  return {
    participants,
    participantCount: outing.participantCount + participants.length - outing.participants.length,
    joinRequests: outing.joinRequests.filter(isOtherUser),
    ...(status === 'left' && {
      participationStatus: 'left',
      meetingPoint: '',
      notes: '',
      expectedReturnTime: null,
    }),
  };
}

/** Returns the outings as they will be once the `writes` of `currentUser` are acknowledged. */
export function applyOutingWrites(
  cachedOutings: readonly Outing[],
  writes: readonly QueuedWrite[],
  currentUser: PublicUser,
): Outing[] {
  const view = new PendingView(cachedOutings, getRowId);
  function changeOuting(id: string, getChanges: (outing: Outing) => Partial<Outing>): void {
    view.updateRow(id, (outing) => ({
      ...outing,
      ...getChanges(outing),
      pendingWrite: outing.pendingWrite ?? 'update',
    }));
  }

  for (const write of writes) {
    if (isWriteOf(write, createOutingWrite)) {
      const { id, summit, fields } = write.payload;
      view.addRow({
        ...fields,
        id,
        summit,
        status: 'planned',
        organizer: currentUser,
        participants: [currentUser],
        participantCount: 1,
        participationStatus: 'accepted',
        joinRequests: [],
        pendingWrite: 'create',
      });
    } else if (isWriteOf(write, updateOutingWrite)) {
      const { id, summit, changes } = write.payload;
      changeOuting(id, () => ({ ...changes, ...(changes.summitId && { summit }) }));
    } else if (isWriteOf(write, completeOutingWrite)) {
      const { id, result } = write.payload;
      changeOuting(id, () => ({ ...result, status: 'completed', joinRequests: [] }));
    } else if (isWriteOf(write, joinOutingWrite)) {
      view.addRow(write.payload);
      changeOuting(write.payload.id, (outing) =>
        outing.participationStatus === 'accepted' ? {} : { participationStatus: 'requested' },
      );
    } else if (isWriteOf(write, setParticipationWrite)) {
      const { payload } = write;
      changeOuting(payload.id, (outing) => getParticipationChanges(outing, payload));
    }
  }
  return view.rows;
}
