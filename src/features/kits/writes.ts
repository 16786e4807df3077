import type { QueryClient } from '@tanstack/react-query';

import { formatCount } from '@/lib/text';
import { defineWrite, getResourceKey, getRowId, updateCachedData, upsertRows } from '@/sync';
import type { RootNavigation } from '@/sync/writeDefinition';

import { kitsQuery } from './api';
import { applyKitPatch } from './kitChanges';
import type { Kit, KitEntryInput, KitPatch, NewKit } from './types';

function cacheKit(queryClient: QueryClient, kit: Kit): void {
  updateCachedData(queryClient, kitsQuery, (kits) => kits && upsertRows(kits, [kit], getRowId));
}

function getItemKeys(entries: KitEntryInput[] = []): string[] {
  return entries.map((entry) => getResourceKey('gear', entry.gearItemId));
}

function openEditor(navigation: RootNavigation, write: { id: string }): void {
  navigation.navigate('KitEditor', { writeId: write.id });
}

export const createKitWrite = defineWrite({
  type: 'kit.create',
  describe: (kit: NewKit) => `Add the kit ${kit.name}`,
  listDetails: ({ entries }) => [formatCount(entries.length, 'item')],
  creates: (kit) => [getResourceKey('kit', kit.id)],
  requires: (kit) => getItemKeys(kit.entries),
  send: (client, kit) => client.post('/kits', { body: kit }),
  acknowledge: (queryClient, _kit, storedKit) => {
    cacheKit(queryClient, storedKit);
  },
  openEditor,
});

export const updateKitWrite = defineWrite({
  type: 'kit.update',
  describe: ({ name }: { id: string; name: string; changes: KitPatch }) => `Edit the kit ${name}`,
  listDetails: ({ changes: { name, changedEntries = [], removedItemIds = [] } }) => [
    ...(name === undefined ? [] : [`Name: ${name}`]),
    ...(changedEntries.length > 0
      ? [`${formatCount(changedEntries.length, 'item')} added or changed`]
      : []),
    ...(removedItemIds.length > 0 ? [`${formatCount(removedItemIds.length, 'item')} removed`] : []),
  ],
  sets: ({ id, changes: { name, changedEntries = [], removedItemIds = [] } }) =>
    [
      ...(name === undefined ? [] : ['name']),
      ...changedEntries.map((entry) => entry.gearItemId),
      ...removedItemIds,
    ].map((key) => `kit/${id}/${key}`),
  omitPaths: (payload, isOmitted) => {
    const { name, changedEntries, removedItemIds } = payload.changes;
    const isKept = (key: string): boolean => !isOmitted(`kit/${payload.id}/${key}`);
    const changes = {
      ...payload.changes,
      name: isKept('name') ? name : undefined,
      changedEntries: changedEntries?.filter((entry) => isKept(entry.gearItemId)),
      removedItemIds: removedItemIds?.filter(isKept),
    };
    return { ...payload, changes };
  },
  requires: ({ id, changes }) => [
    getResourceKey('kit', id),
    ...getItemKeys(changes.changedEntries),
  ],
  send: (client, { id, changes }) => client.patch('/kits/{id}', { path: { id }, body: changes }),
  acknowledge: (queryClient, { id, changes }) => {
    updateCachedData(queryClient, kitsQuery, (kits) =>
      kits?.map((kit) => (kit.id === id ? applyKitPatch(kit, changes) : kit)),
    );
  },
  openEditor,
});

export const deleteKitWrite = defineWrite({
  type: 'kit.delete',
  describe: ({ name }: { id: string; name: string }) => `Delete the kit ${name}`,
  sets: ({ id }) => [`kit/${id}`],
  requires: ({ id }) => [getResourceKey('kit', id)],
  send: (client, { id }) => client.delete('/kits/{id}', { path: { id } }),
  acknowledge: (queryClient, { id }) => {
    updateCachedData(queryClient, kitsQuery, (kits) => kits?.filter((kit) => kit.id !== id));
  },
});

export const kitWrites = [createKitWrite, updateKitWrite, deleteKitWrite];
