import type { Schemas } from '@/api/types';
import { getRowId, isWriteOf, type QueuedWrite } from '@/sync';

import type { TeamEntry, TeamGear, TeamMember } from './team';
import {
  omitEntry,
  putGuestEntryWrite,
  removeGuestEntryWrite,
  updateEntry,
  updateGuestEntryWrite,
  upsertEntry,
} from './writes';

function toGuestMember(guest: Schemas['Guest'], teamEntries: readonly TeamEntry[]): TeamMember {
  const entries = teamEntries.filter((entry) => entry.ownerId === guest.id);
  return {
    user: { id: guest.id, displayName: guest.name, photoUrl: null },
    isGuest: true,
    entryCount: entries.length,
    packedCount: entries.filter((entry) => entry.packed).length,
    totalWeightG: entries.reduce((sumG, entry) => sumG + entry.item.weightG * entry.quantity, 0),
    isWeightEstimated: entries.some((entry) => entry.item.isWeightEstimated),
  };
}

/** Returns the team as it will be once `writes`, and the guests of `outing`, are acknowledged. */
export function applyTeamWrites(
  team: TeamGear,
  outing: Pick<Schemas['Outing'], 'id' | 'participants' | 'guests'>,
  writes: readonly QueuedWrite[],
): TeamGear {
  let { entries } = team;
  for (const write of writes) {
    if (isWriteOf(write, putGuestEntryWrite) && write.payload.outingId === outing.id) {
      entries = upsertEntry(entries, write.payload.entry);
    } else if (isWriteOf(write, updateGuestEntryWrite)) {
      entries = updateEntry(entries, write.payload);
    } else if (isWriteOf(write, removeGuestEntryWrite)) {
      entries = omitEntry(entries, write.payload.entry);
    }
  }
  const members = [
    ...team.members.filter((member) => !member.isGuest),
    ...(outing.guests ?? []).map((guest) => toGuestMember(guest, entries)),
  ];
  const memberIds = new Set(
    [...members.map(({ user }) => user), ...outing.participants].map(getRowId),
  );
  return {
    members,
    entries: entries
      .filter((entry) => memberIds.has(entry.ownerId))
      .map((entry) =>
        memberIds.has(entry.carrierId) ? entry : { ...entry, carrierId: entry.ownerId },
      ),
  };
}
