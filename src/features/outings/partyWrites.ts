import { defineWrite, getResourceKey } from '@/sync';

import { cacheOuting, updateCachedOuting } from './cache';
import type { Guest, Outing, RequiredGear } from './types';

interface GuestPayload {
  id: string;
  guest: Guest;
}

function listGuestPaths({ id, guest }: GuestPayload): string[] {
  return [`outing/${id}/guests/${guest.id}`];
}

/** Adds a guest, or renames one. */
export const putGuestWrite = defineWrite<GuestPayload & { isNew: boolean }, Outing>({
  type: 'outing.putGuest',
  describe: ({ guest, isNew }) =>
    isNew ? `Add ${guest.name} as a guest` : `Rename a guest to ${guest.name}`,
  creates: ({ guest, isNew }) => (isNew ? [getResourceKey('guest', guest.id)] : []),
  requires: ({ id }) => [getResourceKey('outing', id)],
  sets: listGuestPaths,
  send: (client, { id, guest }) =>
    client.put('/outings/{id}/guests/{guestId}', {
      path: { id, guestId: guest.id },
      body: { name: guest.name },
    }),
  acknowledge: (queryClient, _payload, outing) => cacheOuting(queryClient, outing),
});

export const removeGuestWrite = defineWrite<GuestPayload, Outing>({
  type: 'outing.removeGuest',
  describe: ({ guest }) => `Remove the guest ${guest.name}`,
  requires: ({ id }) => [getResourceKey('outing', id)],
  sets: listGuestPaths,
  send: (client, { id, guest }) =>
    client.delete('/outings/{id}/guests/{guestId}', { path: { id, guestId: guest.id } }),
  acknowledge: (queryClient, _payload, outing) => cacheOuting(queryClient, outing),
});

interface RequiredGearPayload {
  id: string;
  summitName: string;
  items: RequiredGear[];
}

export const setRequiredGearWrite = defineWrite({
  type: 'outing.setRequiredGear',
  describe: ({ summitName }: RequiredGearPayload) => `Set the required gear for ${summitName}`,
  requires: ({ id }) => [getResourceKey('outing', id)],
  sets: ({ id }) => [`outing/${id}/requiredGear`],
  send: (client, { id, items }) =>
    client.put('/outings/{id}/required-gear', { path: { id }, body: { items } }),
  acknowledge: (queryClient, { id, items }) =>
    updateCachedOuting(queryClient, id, (outing) => ({ ...outing, requiredGear: items })),
});
