import type { QueryClient } from '@tanstack/react-query';

import { defineWrite, getResourceKey, updateCachedData } from '@/sync';

import { getCachedTeamGearQuery } from './api';
import type { TeamEntry } from './team';

export interface GuestEntryPayload {
  outingId: string;
  entry: TeamEntry;
}

/** Returns `entries` with `entry` in the position of its earlier copy, or else last. */
export function upsertEntry(entries: readonly TeamEntry[], entry: TeamEntry): TeamEntry[] {
  const index = entries.findIndex((candidate) => isSameEntry(candidate, entry));
  return index < 0 ? [...entries, entry] : entries.map((old, at) => (at === index ? entry : old));
}

export function omitEntry(entries: readonly TeamEntry[], entry: TeamEntry): TeamEntry[] {
  return entries.filter((candidate) => !isSameEntry(candidate, entry));
}

function isSameEntry(first: TeamEntry, second: TeamEntry): boolean {
  return first.gearItemId === second.gearItemId;
}

function cacheEntries(
  queryClient: QueryClient,
  { outingId, entry }: GuestEntryPayload,
  update: typeof upsertEntry,
): void {
  updateCachedData(
    queryClient,
    getCachedTeamGearQuery(outingId),
    (team) => team && { ...team, entries: update(team.entries, entry) },
  );
}

function listRequirements({ outingId, entry }: GuestEntryPayload): string[] {
  return [getResourceKey('outing', outingId), getResourceKey('guest', entry.ownerId)];
}

function listPaths({ outingId, entry }: GuestEntryPayload): string[] {
  return [`outing/${outingId}/guestGear/${entry.gearItemId}`];
}

export const putGuestEntryWrite = defineWrite({
  type: 'teamGear.putGuestEntry',
  describe: ({ entry }: GuestEntryPayload) => `List a guest’s ${entry.item.name}`,
  requires: listRequirements,
  sets: listPaths,
  send: (
    client,
    { outingId, entry: { gearItemId, ownerId, carrierId, quantity, packed, item } },
  ) => {
    const { name, category, weightG, gearType, isWeightEstimated = false } = item;
    const itemFields = { name, category, weightG, gearType, isWeightEstimated };
    return client.put('/outings/{id}/guest-gear/{gearItemId}', {
      path: { id: outingId, gearItemId },
      body: { ...itemFields, guestId: ownerId, carrierId, quantity, packed },
    });
  },
  acknowledge: (queryClient, payload) => cacheEntries(queryClient, payload, upsertEntry),
});

export const removeGuestEntryWrite = defineWrite({
  type: 'teamGear.removeGuestEntry',
  describe: ({ entry }: GuestEntryPayload) => `Remove a guest’s ${entry.item.name}`,
  requires: listRequirements,
  sets: listPaths,
  send: (client, { outingId, entry: { gearItemId } }) =>
    client.delete('/outings/{id}/guest-gear/{gearItemId}', { path: { id: outingId, gearItemId } }),
  acknowledge: (queryClient, payload) => cacheEntries(queryClient, payload, omitEntry),
});

export const teamGearWrites = [putGuestEntryWrite, removeGuestEntryWrite];
