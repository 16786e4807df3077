import type { QueryClient } from '@tanstack/react-query';

import { listChangeDetails, listFirstNames } from '@/lib/changeDetails';
import { formatCount } from '@/lib/text';
import {
  defineWrite,
  getResourceKey,
  getRowId,
  omitFields,
  PendingView,
  trackChangedFields,
  updateCachedData,
  upsertRows,
} from '@/sync';
import type { RootNavigation } from '@/sync/writeDefinition';

import { deletedItemIdsQuery, inventoryQuery } from './api';
import {
  applyItemRevert,
  applyItemUpdate,
  type GearItemRevert,
  type GearItemUpdate,
} from './itemUpdates';
import { GEAR_EVENT_LABELS } from './labels';
import { toGearItem } from './toGearItem';
import type { GearEvent, GearItem, GearItemPatch, NewGearItem } from './types';

const MAX_DELETED_ID_COUNT = 1_000;

function cacheItems(queryClient: QueryClient, items: GearItem[]): void {
  updateCachedData(
    queryClient,
    inventoryQuery,
    (inventory) => inventory && upsertRows(inventory, items, getRowId),
  );
}

function editCachedItems(
  queryClient: QueryClient,
  edit: (view: PendingView<GearItem>) => void,
): void {
  updateCachedData(queryClient, inventoryQuery, (inventory) => {
    if (!inventory) return undefined;
    const view = new PendingView(inventory, getRowId);
    edit(view);
    return view.rows;
  });
}

function cacheDeletions(queryClient: QueryClient, deletedIds: string[]): void {
  editCachedItems(queryClient, (view) => {
    for (const id of deletedIds) view.removeRow(id);
  });
  updateCachedData(queryClient, deletedItemIdsQuery, (ids = []) =>
    [...ids, ...deletedIds].slice(-MAX_DELETED_ID_COUNT),
  );
}

function openEditor(navigation: RootNavigation, write: { id: string }): void {
  navigation.navigate('GearRevision', { writeId: write.id });
}

export const createGearItemWrite = defineWrite({
  type: 'gear.create',
  describe: (item: NewGearItem) => `Add ${item.name}`,
  listDetails: ({ weightG, quantity }, unitSystem) =>
    listChangeDetails({ weightG, quantity }, unitSystem),
  creates: (item) => [getResourceKey('gear', item.id)],
  send: (client, item) => client.post('/gear', { body: item }),
  openEditor,
  acknowledge: (queryClient, _item, storedItem) => {
    cacheItems(queryClient, [storedItem]);
  },
});

export const createGearItemsWrite = defineWrite({
  type: 'gear.createMany',
  describe: ({ items }: { items: NewGearItem[] }) => `Add ${formatCount(items.length, 'item')}`,
  listDetails: ({ items }) => listFirstNames(items.map((item) => item.name)),
  creates: ({ items }) => items.map((item) => getResourceKey('gear', item.id)),
  send: (client, { items }) => client.post('/gear/batch', { body: { items } }),
  acknowledge: (queryClient, { items }) => {
    editCachedItems(queryClient, (view) => {
      for (const item of items) view.addRow(toGearItem(item));
    });
  },
});

interface UpdatePayload {
  id: string;
  name: string;
  changes: GearItemPatch;
}

export const updateGearItemWrite = defineWrite({
  type: 'gear.update',
  describe: ({ name }: UpdatePayload) => `Edit ${name}`,
  listDetails: ({ changes }, unitSystem) => listChangeDetails(changes, unitSystem),
  ...trackChangedFields<UpdatePayload>(({ id }) => `gear/${id}`),
  requires: ({ id }) => [getResourceKey('gear', id)],
  send: (client, { id, changes }) => client.patch('/gear/{id}', { path: { id }, body: changes }),
  openEditor,
  acknowledge: (queryClient, _payload, storedItem) => {
    cacheItems(queryClient, [storedItem]);
  },
});

export const updateGearItemsWrite = defineWrite({
  type: 'gear.updateMany',
  describe: ({ updates }: { updates: GearItemUpdate[] }) =>
    `Edit ${formatCount(updates.length, 'item')}`,
  listDetails: ({ updates }) => listFirstNames(updates.map((update) => update.name)),
  sets: ({ updates }) =>
    updates.flatMap(({ id, changes, events }) => [
      ...Object.keys(changes).map((field) => `gear/${id}/${field}`),
      ...events.map((event) => `gear/${id}/events/${event.id}`),
    ]),
  omitPaths: ({ updates }, isOmitted) => ({
    updates: updates.map((update) => ({
      ...update,
      changes: omitFields(update.changes, (field) => isOmitted(`gear/${update.id}/${field}`)),
    })),
  }),
  requires: ({ updates }) => updates.map(({ id }) => getResourceKey('gear', id)),
  send: (client, { updates }) =>
    client.patch('/gear', { body: { updates: updates.map(({ name, ...update }) => update) } }),
  acknowledge: (queryClient, { updates }) => {
    editCachedItems(queryClient, (view) => {
      for (const update of updates)
        view.updateRow(update.id, (item) => applyItemUpdate(item, update));
    });
  },
});

export const revertGearItemsWrite = defineWrite({
  type: 'gear.revertMany',
  describe: ({ reverts }: { reverts: GearItemRevert[] }) =>
    `Undo changes to ${formatCount(reverts.length, 'item')}`,
  listDetails: ({ reverts }) => listFirstNames(reverts.map((revert) => revert.name)),
  requires: ({ reverts }) => reverts.map(({ id }) => getResourceKey('gear', id)),
  send: (client, { reverts }) =>
    client.post('/gear/batch-revert', {
      body: { reverts: reverts.map(({ name, ...revert }) => revert) },
    }),
  acknowledge: (queryClient, { reverts }) => {
    editCachedItems(queryClient, (view) => {
      for (const revert of reverts)
        view.updateRow(revert.id, (item) => applyItemRevert(item, revert));
    });
  },
});

export const deleteGearItemWrite = defineWrite({
  type: 'gear.delete',
  describe: ({ name }: { id: string; name: string }) => `Delete ${name}`,
  sets: ({ id }) => [`gear/${id}`],
  requires: ({ id }) => [getResourceKey('gear', id)],
  send: (client, { id }) => client.delete('/gear/{id}', { path: { id } }),
  acknowledge: (queryClient, { id }) => {
    cacheDeletions(queryClient, [id]);
  },
});

export const deleteGearItemsWrite = defineWrite({
  type: 'gear.deleteMany',
  describe: ({ items }: { items: Pick<GearItem, 'id' | 'name'>[] }) =>
    `Delete ${formatCount(items.length, 'item')}`,
  listDetails: ({ items }) => listFirstNames(items.map((item) => item.name)),
  sets: ({ items }) => items.map(({ id }) => `gear/${id}`),
  requires: ({ items }) => items.map(({ id }) => getResourceKey('gear', id)),
  send: (client, { items }) =>
    client.post('/gear/batch-delete', { body: { ids: items.map(getRowId) } }),
  acknowledge: (queryClient, { items }) => {
    cacheDeletions(queryClient, items.map(getRowId));
  },
});

export const addGearEventWrite = defineWrite({
  type: 'gear.addEvent',
  describe: ({ name, event }: { id: string; name: string; event: GearEvent }) =>
    `${name}: ${GEAR_EVENT_LABELS[event.kind].toLowerCase()}`,
  requires: ({ id }) => [getResourceKey('gear', id)],
  send: (client, { id, event }) => client.post('/gear/{id}/events', { path: { id }, body: event }),
  acknowledge: (queryClient, _payload, storedItem) => {
    cacheItems(queryClient, [storedItem]);
  },
});

export const deleteGearEventWrite = defineWrite({
  type: 'gear.deleteEvent',
  describe: ({ name }: { id: string; name: string; eventId: string }) =>
    `Delete an event of ${name}`,
  requires: ({ id }) => [getResourceKey('gear', id)],
  send: (client, { id, eventId }) =>
    client.delete('/gear/{id}/events/{eventId}', { path: { id, eventId } }),
  acknowledge: (queryClient, _payload, storedItem) => {
    cacheItems(queryClient, [storedItem]);
  },
});

export const gearWrites = [
  createGearItemWrite,
  createGearItemsWrite,
  updateGearItemWrite,
  updateGearItemsWrite,
  revertGearItemsWrite,
  deleteGearItemWrite,
  deleteGearItemsWrite,
  addGearEventWrite,
  deleteGearEventWrite,
];
