import { getRowId, isWriteOf, PendingView, upsertRows, type QueuedWrite } from '@/sync';

import { isFull } from './party';
import {
  applyRequiredGearChanges,
  putGuestWrite,
  removeGuestWrite,
  updateRequiredGearWrite,
} from './partyWrites';
import type { Guest, Outing, PublicUser } from './types';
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
  const otherInvitees = outing.invitees?.filter(isOtherUser) ?? [];
  const isParticipant = otherParticipants.length < outing.participants.length;
  if (status === 'invited') return isParticipant ? {} : { invitees: [...otherInvitees, user] };
  // The server will refuse to overfill the outing, so the request stays as it is.
  if (status === 'accepted' && !isParticipant && isFull(outing)) return {};
  const participants = status === 'accepted' ? [...otherParticipants, user] : otherParticipants;
  return {
    participants,
    participantCount: outing.participantCount + participants.length - outing.participants.length,
    joinRequests: outing.joinRequests.filter(isOtherUser),
    invitees: otherInvitees,
    ...(status === 'left' && {
      participationStatus: 'left',
      meetingPoint: '',
      notes: '',
      expectedReturnTime: null,
    }),
  };
}

function getGuestChanges(outing: Outing, guests: Guest[]): Partial<Outing> {
  const participantCount = outing.participantCount + guests.length - (outing.guestCount ?? 0);
  if (participantCount > outing.maxParticipants) return {};
  return { guests, guestCount: guests.length, participantCount };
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
      // An invitee has a seat only once the server has confirmed it.
      changeOuting(write.payload.id, ({ participationStatus: status }) =>
        status === 'accepted' || status === 'invited' ? {} : { participationStatus: 'requested' },
      );
    } else if (isWriteOf(write, setParticipationWrite)) {
      const { payload } = write;
      changeOuting(payload.id, (outing) => getParticipationChanges(outing, payload));
    } else if (isWriteOf(write, putGuestWrite)) {
      const { id, guest } = write.payload;
      changeOuting(id, (outing) =>
        getGuestChanges(outing, upsertRows(outing.guests ?? [], [guest], getRowId)),
      );
    } else if (isWriteOf(write, removeGuestWrite)) {
      const { id, guest } = write.payload;
      changeOuting(id, (outing) =>
        getGuestChanges(outing, outing.guests?.filter((other) => other.id !== guest.id) ?? []),
      );
    } else if (isWriteOf(write, updateRequiredGearWrite)) {
      const { id, changes } = write.payload;
      changeOuting(id, (outing) => ({
        requiredGear: applyRequiredGearChanges(outing.requiredGear, changes),
      }));
    }
  }
  return view.rows;
}
