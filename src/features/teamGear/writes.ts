import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { listChangeDetails } from '@/lib/changeDetails';
import { defineWrite, getResourceKey, trackChangedFields, updateCachedData } from '@/sync';

import { getCachedTeamGearQuery } from './api';
import type { TeamEntry } from './team';

export interface GuestEntryPayload {
  outingId: string;
  entry: TeamEntry;
}

interface GuestEntryUpdatePayload {
  outingId: string;
  gearItemId: string;
  name: string;
  changes: Schemas['GuestEntryPatch'];
}

/** Returns `entries` with `entry` in the position of its earlier copy, or else last. */
export function upsertEntry(entries: readonly TeamEntry[], entry: TeamEntry): TeamEntry[] {
  const index = entries.findIndex((candidate) => isSameEntry(candidate, entry));
  return index < 0 ? [...entries, entry] : entries.map((old, at) => (at === index ? entry : old));
}

export function omitEntry(entries: readonly TeamEntry[], entry: TeamEntry): TeamEntry[] {
  return entries.filter((candidate) => !isSameEntry(candidate, entry));
}

/** Applies `changes` as the server does: an entry that has not been handed over follows its guest. */
export function updateEntry(
  entries: readonly TeamEntry[],
  { gearItemId, changes }: GuestEntryUpdatePayload,
): TeamEntry[] {
  return entries.map((entry) => {
    if (entry.gearItemId !== gearItemId) return entry;
    const {
      guestId: ownerId = entry.ownerId,
      carrierId,
      quantity = entry.quantity,
      packed = entry.packed,
      ...itemChanges
    } = changes;
    const isHandedOver = entry.carrierId !== entry.ownerId;
    return {
      ...entry,
      ownerId,
      carrierId: carrierId ?? (isHandedOver ? entry.carrierId : ownerId),
      quantity,
      packed,
      item: { ...entry.item, ...itemChanges },
    };
  });
}

function isSameEntry(first: TeamEntry, second: TeamEntry): boolean {
  return first.gearItemId === second.gearItemId;
}

function cacheEntries(
  queryClient: QueryClient,
  outingId: string,
  update: (entries: TeamEntry[]) => TeamEntry[],
): void {
  updateCachedData(
    queryClient,
    getCachedTeamGearQuery(outingId),
    (team) => team && { ...team, entries: update(team.entries) },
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
  creates: ({ entry }) => [getResourceKey('guestEntry', entry.gearItemId)],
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
  acknowledge: (queryClient, { outingId, entry }) =>
    cacheEntries(queryClient, outingId, (entries) => upsertEntry(entries, entry)),
});

export const updateGuestEntryWrite = defineWrite({
  type: 'teamGear.updateGuestEntry',
  describe: ({ name }: GuestEntryUpdatePayload) => `Change a guest’s ${name}`,
  listDetails: ({ changes }, unitSystem) => listChangeDetails(changes, unitSystem),
  ...trackChangedFields<GuestEntryUpdatePayload>(
    ({ outingId, gearItemId }) => `outing/${outingId}/guestGear/${gearItemId}`,
  ),
  requires: ({ outingId, gearItemId, changes: { guestId } }) => [
    getResourceKey('outing', outingId),
    getResourceKey('guestEntry', gearItemId),
    ...(guestId ? [getResourceKey('guest', guestId)] : []),
  ],
  send: (client, { outingId, gearItemId, changes }) =>
    client.patch('/outings/{id}/guest-gear/{gearItemId}', {
      path: { id: outingId, gearItemId },
      body: changes,
    }),
  acknowledge: (queryClient, payload) =>
    cacheEntries(queryClient, payload.outingId, (entries) => updateEntry(entries, payload)),
});

export const removeGuestEntryWrite = defineWrite({
  type: 'teamGear.removeGuestEntry',
  describe: ({ entry }: GuestEntryPayload) => `Remove a guest’s ${entry.item.name}`,
  requires: listRequirements,
  sets: listPaths,
  send: (client, { outingId, entry: { gearItemId } }) =>
    client.delete('/outings/{id}/guest-gear/{gearItemId}', { path: { id: outingId, gearItemId } }),
  acknowledge: (queryClient, { outingId, entry }) =>
    cacheEntries(queryClient, outingId, (entries) => omitEntry(entries, entry)),
});

export const teamGearWrites = [putGuestEntryWrite, updateGuestEntryWrite, removeGuestEntryWrite];
