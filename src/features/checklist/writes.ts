import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { listChangeDetails, listFirstNames } from '@/lib/changeDetails';
import { gearOutingsQuery, inventoryQuery } from '@/features/gear';
import { formatCount } from '@/lib/text';
import {
  defineWrite,
  getResourceKey,
  omitFields,
  updateCachedData,
  upsertRows,
  type QueuedWrite,
} from '@/sync';

import { findUnownedItem } from './acquisition';
import { getChecklistQuery, toCachedChecklist } from './api';
import {
  applyDismissal,
  applyTicks,
  getEntryId,
  listImpliedTicks,
  type Dismissal,
  type Tick,
} from './entries';
import type { CachedChecklist, Entry, EntryChanges, OutcomeReport } from './types';

type StoredEntry = Schemas['ChecklistEntry'];

interface ChecklistPayload {
  outingId: string;
}

export interface EntryPayload extends ChecklistPayload {
  gearItemId: string;
  name: string;
}

function getEntryPath({ outingId, gearItemId }: EntryPayload): { id: string; gearItemId: string } {
  return { id: outingId, gearItemId };
}

function getEntryRequirements({ outingId, gearItemId }: EntryPayload): string[] {
  return [getResourceKey('outing', outingId), getResourceKey('gear', gearItemId)];
}

function getFieldsPath({ outingId, gearItemId }: EntryPayload): string {
  return `checklist/${outingId}/fields/${gearItemId}`;
}

function getTickPath({ outingId, gearItemId }: EntryPayload): string {
  return `checklist/${outingId}/ticks/${gearItemId}`;
}

function listEntryPaths(payload: EntryPayload): string[] {
  return [getFieldsPath(payload), getTickPath(payload)];
}

function updateChecklist(
  queryClient: QueryClient,
  { outingId }: ChecklistPayload,
  update: (checklist: CachedChecklist) => Partial<CachedChecklist>,
): void {
  updateCachedData(
    queryClient,
    getChecklistQuery(outingId),
    (cached) => cached && { ...cached, ...update(cached) },
  );
}

function cacheEntries(
  queryClient: QueryClient,
  payload: ChecklistPayload,
  { items }: Pick<Schemas['Checklist'], 'items'>,
): void {
  const stored = toCachedChecklist({ items });
  updateChecklist(queryClient, payload, ({ entries, packedIds }) => ({
    entries: upsertRows(entries, stored.entries, getEntryId),
    packedIds: applyTicks(packedIds, items),
  }));
}

function cacheEntry(queryClient: QueryClient, payload: ChecklistPayload, entry: StoredEntry): void {
  cacheEntries(queryClient, payload, { items: [entry] });
}

function cacheRemovals(queryClient: QueryClient, payload: ChecklistPayload, ids: string[]): void {
  const removedIds = new Set(ids);
  updateChecklist(queryClient, payload, ({ entries, packedIds }) => ({
    entries: entries.filter((entry) => !removedIds.has(entry.gearItemId)),
    packedIds: packedIds.filter((id) => !removedIds.has(id)),
  }));
}

function cacheTicks(queryClient: QueryClient, payload: ChecklistPayload, ticks: Tick[]): void {
  updateChecklist(queryClient, payload, ({ packedIds }) => ({
    packedIds: applyTicks(packedIds, ticks),
  }));
}

export const addEntriesWrite = defineWrite<
  ChecklistPayload & { entries: Entry[] },
  Schemas['Checklist']
>({
  type: 'checklist.add',
  describe: ({ entries }) => `Add ${formatCount(entries.length, 'item')} to a checklist`,
  listDetails: ({ entries }) => listFirstNames(entries.map((entry) => entry.item.name)),
  requires: ({ outingId, entries }) => [
    getResourceKey('outing', outingId),
    ...entries.map((entry) => getResourceKey('gear', entry.gearItemId)),
  ],
  send: (client, { outingId, entries }) =>
    client.post('/outings/{id}/gear', {
      path: { id: outingId },
      body: {
        entries: entries.map(({ gearItemId, quantity, wornQuantity, isTeam, item }) => ({
          gearItemId,
          quantity,
          wornQuantity,
          isTeam,
          unownedItem: findUnownedItem(item),
        })),
      },
    }),
  acknowledge: cacheEntries,
});

/** Adds or replaces one entry, as Undo and Replace do. */
export const putEntryWrite = defineWrite<EntryPayload & StoredEntry, StoredEntry>({
  type: 'checklist.put',
  describe: ({ name }) => `Add ${name} to a checklist`,
  sets: listEntryPaths,
  requires: getEntryRequirements,
  send: (client, payload) => {
    const { quantity, packed, wornQuantity, isTeam, carrierId } = payload;
    return client.put('/outings/{id}/gear/{gearItemId}', {
      path: getEntryPath(payload),
      body: {
        quantity,
        packed,
        wornQuantity,
        isTeam,
        carrierId,
        unownedItem: findUnownedItem(payload.item),
      },
    });
  },
  acknowledge: cacheEntry,
});

export const updateEntryWrite = defineWrite<EntryPayload & { changes: EntryChanges }, StoredEntry>({
  type: 'checklist.update',
  describe: ({ name }) => `Change ${name} on a checklist`,
  listDetails: ({ changes: { unownedItem, ...changes } }, unitSystem) =>
    listChangeDetails({ ...unownedItem, ...changes }, unitSystem),
  sets: (payload) => {
    const { unownedItem, ...changes } = payload.changes;
    return Object.keys({ ...unownedItem, ...changes }).map(
      (field) => `${getFieldsPath(payload)}/${field}`,
    );
  },
  omitPaths: (payload, isOmitted) => {
    const { unownedItem, ...changes } = payload.changes;
    const isFieldOmitted = (field: string): boolean =>
      isOmitted(`${getFieldsPath(payload)}/${field}`);
    return {
      ...payload,
      changes: {
        ...omitFields(changes, isFieldOmitted),
        ...(unownedItem && { unownedItem: omitFields(unownedItem, isFieldOmitted) }),
      },
    };
  },
  requires: getEntryRequirements,
  send: (client, payload) =>
    client.patch('/outings/{id}/gear/{gearItemId}', {
      path: getEntryPath(payload),
      body: payload.changes,
    }),
  acknowledge: cacheEntry,
});

export const removeEntryWrite = defineWrite({
  type: 'checklist.remove',
  describe: ({ name }: EntryPayload) => `Remove ${name} from a checklist`,
  sets: listEntryPaths,
  requires: getEntryRequirements,
  send: (client, payload) =>
    client.delete('/outings/{id}/gear/{gearItemId}', { path: getEntryPath(payload) }),
  acknowledge: (queryClient, payload) => {
    cacheRemovals(queryClient, payload, [payload.gearItemId]);
  },
});

export const removeEntriesWrite = defineWrite({
  type: 'checklist.removeMany',
  describe: ({ entries }: ChecklistPayload & { entries: EntryPayload[] }) =>
    `Remove ${formatCount(entries.length, 'item')} from a checklist`,
  listDetails: ({ entries }) => listFirstNames(entries.map((entry) => entry.name)),
  sets: ({ entries }) => entries.flatMap(listEntryPaths),
  requires: ({ entries }) => entries.flatMap(getEntryRequirements),
  send: (client, { outingId, entries }) =>
    client.post('/outings/{id}/gear-removals', {
      path: { id: outingId },
      body: { ids: entries.map(getEntryId) },
    }),
  acknowledge: (queryClient, payload) => {
    cacheRemovals(queryClient, payload, payload.entries.map(getEntryId));
  },
});

export const setPackedWrite = defineWrite<EntryPayload & { packed: boolean }, StoredEntry>({
  type: 'checklist.setPacked',
  describe: ({ name, packed }) => `${packed ? 'Tick' : 'Untick'} ${name}`,
  sets: (payload) => [getTickPath(payload)],
  requires: getEntryRequirements,
  send: (client, payload) =>
    client.patch('/outings/{id}/gear/{gearItemId}', {
      path: getEntryPath(payload),
      body: { packed: payload.packed },
    }),
  acknowledge: (queryClient, payload, storedEntry) => {
    cacheTicks(queryClient, payload, [storedEntry]);
  },
  batch: {
    getKey: ({ outingId }) => outingId,
    send: async (client, outingId, ticks) => {
      const packedIds = applyTicks([], ticks);
      const itemIds = new Set(ticks.map(getEntryId));
      const unpackedIds = [...itemIds].filter((id) => !packedIds.includes(id));
      const { unlistedIds } = await client.patch('/outings/{id}/packing', {
        path: { id: outingId },
        body: { packedIds, unpackedIds },
      });
      return ticks.filter((tick) => !unlistedIds.includes(tick.gearItemId));
    },
    acknowledge: (queryClient, outingId, ticks) => {
      cacheTicks(queryClient, { outingId }, ticks);
    },
  },
});

export const unpackAllWrite = defineWrite({
  type: 'checklist.unpackAll',
  describe: (_payload: ChecklistPayload) => 'Untick a whole checklist',
  sets: ({ outingId }) => [`checklist/${outingId}/ticks`],
  requires: ({ outingId }) => [getResourceKey('outing', outingId)],
  send: (client, { outingId }) =>
    client.patch('/outings/{id}/gear', { path: { id: outingId }, body: { packed: false } }),
  acknowledge: (queryClient, payload) => {
    updateChecklist(queryClient, payload, () => ({ packedIds: [] }));
  },
});

export const setDismissedWrite = defineWrite({
  type: 'checklist.setDismissed',
  describe: ({ essentialIds, isDismissed }: ChecklistPayload & Dismissal) =>
    `${isDismissed ? 'Dismiss' : 'Restore'} ${formatCount(essentialIds.length, 'suggestion')}`,
  requires: ({ outingId }) => [getResourceKey('outing', outingId)],
  sets: ({ outingId, essentialIds }) =>
    essentialIds.map((id) => `checklist/${outingId}/dismissals/${id}`),
  send: (client, { outingId, ...body }) =>
    client.patch('/outings/{id}/suggestions', { path: { id: outingId }, body }),
  acknowledge: (queryClient, payload) => {
    updateChecklist(queryClient, payload, ({ dismissedEssentialIds = [] }) => ({
      dismissedEssentialIds: applyDismissal(dismissedEssentialIds, payload),
    }));
  },
});

export const setOutcomesWrite = defineWrite({
  type: 'checklist.setOutcomes',
  describe: ({ summitName }: ChecklistPayload & { summitName: string; reports: OutcomeReport[] }) =>
    `Gear debrief of ${summitName}`,
  requires: ({ outingId }) => [getResourceKey('outing', outingId)],
  sets: ({ outingId, reports }) =>
    reports.map(({ gearItemId }) => `checklist/${outingId}/outcomes/${gearItemId}`),
  send: (client, { outingId, reports }) =>
    client.patch('/outings/{id}/debrief', { path: { id: outingId }, body: { entries: reports } }),
  acknowledge: (queryClient, payload) => {
    const reportsById = new Map(payload.reports.map((report) => [report.gearItemId, report]));
    updateChecklist(queryClient, payload, ({ entries, packedIds }) => ({
      entries: entries.map((entry) => {
        const report = reportsById.get(entry.gearItemId);
        return report ? { ...entry, outcome: report.outcome } : entry;
      }),
      packedIds: applyTicks(packedIds, listImpliedTicks(payload.reports)),
    }));
    for (const { queryKey } of [gearOutingsQuery, inventoryQuery])
      void queryClient.invalidateQueries({ queryKey });
  },
});

/** The writes that change `CachedChecklist.entries`. */
export const entryWrites = [
  addEntriesWrite,
  putEntryWrite,
  updateEntryWrite,
  removeEntryWrite,
  removeEntriesWrite,
  setOutcomesWrite,
];

export const checklistWrites = [...entryWrites, setPackedWrite, unpackAllWrite, setDismissedWrite];

/** Returns the checklist writes among `writes` that belong to one outing. */
export function filterByOuting(writes: readonly QueuedWrite[], outingId: string): QueuedWrite[] {
  return writes.filter(
    ({ type, payload }) =>
      checklistWrites.some((definition) => definition.type === type) &&
      (payload as ChecklistPayload).outingId === outingId,
  );
}
