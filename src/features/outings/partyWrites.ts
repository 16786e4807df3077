import type { Schemas } from '@/api/types';
import { defineWrite, getResourceKey, upsertRows } from '@/sync';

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

interface RequiredGearUpdatePayload {
  id: string;
  summitName: string;
  changes: Schemas['RequiredGearPatch'];
}

export function applyRequiredGearChanges(
  items: readonly RequiredGear[] | undefined,
  { changedItems, removedGearTypes }: Schemas['RequiredGearPatch'],
): RequiredGear[] {
  return upsertRows(items ?? [], changedItems, (item) => item.gearType).filter(
    (item) => !removedGearTypes.includes(item.gearType),
  );
}

function getRequiredTypePath(outingId: string, gearType: string): string {
  return `outing/${outingId}/requiredGear/${gearType}`;
}

export const updateRequiredGearWrite = defineWrite({
  type: 'outing.updateRequiredGear',
  describe: ({ summitName }: RequiredGearUpdatePayload) =>
    `Set the required gear for ${summitName}`,
  requires: ({ id }) => [getResourceKey('outing', id)],
  sets: ({ id, changes: { changedItems, removedGearTypes } }) =>
    [...changedItems.map((item) => item.gearType), ...removedGearTypes].map((gearType) =>
      getRequiredTypePath(id, gearType),
    ),
  omitPaths: ({ changes, ...payload }, isOmitted) => {
    const isKept = (gearType: string): boolean =>
      !isOmitted(getRequiredTypePath(payload.id, gearType));
    const changedItems = changes.changedItems.filter((item) => isKept(item.gearType));
    return {
      ...payload,
      changes: { changedItems, removedGearTypes: changes.removedGearTypes.filter(isKept) },
    };
  },
  send: (client, { id, changes }) =>
    client.patch('/outings/{id}/required-gear', { path: { id }, body: changes }),
  acknowledge: (queryClient, { id, changes }) =>
    updateCachedOuting(queryClient, id, (outing) => ({
      ...outing,
      requiredGear: applyRequiredGearChanges(outing.requiredGear, changes),
    })),
});
