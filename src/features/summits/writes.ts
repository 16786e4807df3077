import type { Schemas } from '@/api/types';
import { listChangeDetails } from '@/lib/changeDetails';
import { defineWrite, getResourceKey, trackChangedFields } from '@/sync';

import { cachePersonalSummit, cacheRemoval } from './cache';
import type { PersonalSummitChanges, Summit } from './types';

interface UpdatePayload {
  id: string;
  name: string;
  changes: PersonalSummitChanges;
}

function getSummitKeys({ id }: { id: string }): string[] {
  return [getResourceKey('summit', id)];
}

/** Its payload is the whole summit, which lists show before the server has answered. */
export const createSummitWrite = defineWrite<Summit, Summit>({
  type: 'summit.create',
  describe: ({ name }) => `Add the peak ${name}`,
  creates: getSummitKeys,
  send: (client, { id, name, lat, lng, altitudeM, difficulty, timeZone }) =>
    client.post('/summits', {
      body: { id, name, lat, lng, altitudeM, difficulty, timeZone, isPersonal: true },
    }),
  acknowledge: (queryClient, _payload, summit) => {
    cachePersonalSummit(queryClient, summit);
  },
});

export const updateSummitWrite = defineWrite<UpdatePayload, Summit>({
  type: 'summit.update',
  describe: ({ name, changes: { isProposed } }) => {
    if (isProposed === undefined) return `Edit the peak ${name}`;
    return isProposed ? `Propose ${name} for the catalog` : `Withdraw the proposal of ${name}`;
  },
  listDetails: ({ changes: { isProposed, ...changes } }, unitSystem) =>
    listChangeDetails(changes, unitSystem),
  ...trackChangedFields<UpdatePayload>(({ id }) => `summit/${id}`),
  requires: getSummitKeys,
  send: (client, { id, changes }) => client.patch('/summits/{id}', { path: { id }, body: changes }),
  acknowledge: (queryClient, _payload, summit) => {
    cachePersonalSummit(queryClient, summit);
  },
});

export const removeSummitWrite = defineWrite<Summit, Schemas['SummitRemoval']>({
  type: 'summit.remove',
  describe: ({ name }) => `Remove the peak ${name}`,
  sets: ({ id }) => [`summit/${id}`],
  requires: getSummitKeys,
  send: (client, { id }) => client.delete('/summits/{id}', { path: { id } }),
  acknowledge: cacheRemoval,
});

export const summitWrites = [createSummitWrite, updateSummitWrite, removeSummitWrite];
