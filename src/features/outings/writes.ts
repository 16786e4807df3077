import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { listChangeDetails } from '@/lib/changeDetails';
import { formatInstant } from '@/lib/zonedTime';
import { defineWrite, getResourceKey, omitFields, trackChangedFields } from '@/sync';

import { cacheOuting, evictOuting, reloadGearUsage } from './cache';
import { putGuestWrite, removeGuestWrite, updateRequiredGearWrite } from './partyWrites';
import type { Outing, OutingFields, PublicUser, Summit } from './types';

interface OutingPayload {
  id: string;
  summit: Summit;
}

interface UpdatePayload extends OutingPayload {
  changes: Schemas['OutingPatch'];
}

function getOutingKeys({ id }: { id: string }): string[] {
  return [getResourceKey('outing', id)];
}

function acknowledgeOuting(queryClient: QueryClient, _payload: unknown, outing: Outing): void {
  cacheOuting(queryClient, outing);
}

function acknowledgeParticipation(
  queryClient: QueryClient,
  _payload: unknown,
  { outing, outingId }: Schemas['Participation'],
): void {
  if (outing) cacheOuting(queryClient, outing);
  else evictOuting(queryClient, outingId);
}

export const createOutingWrite = defineWrite<OutingPayload & { fields: OutingFields }, Outing>({
  type: 'outing.create',
  describe: ({ summit }) => `Plan ${summit.name}`,
  creates: getOutingKeys,
  requires: ({ summit }) => [getResourceKey('summit', summit.id)],
  send: (client, { id, fields }) => client.post('/outings', { body: { id, ...fields } }),
  acknowledge: acknowledgeOuting,
  openEditor: (navigation, write) => {
    navigation.navigate('OutingEditor', { writeId: write.id });
  },
});

export const updateOutingWrite = defineWrite<UpdatePayload, Outing>({
  type: 'outing.update',
  describe: ({ summit }) => `Edit the ${summit.name} outing`,
  listDetails: ({ summit, changes: { startAt, ...changes } }, unitSystem) => [
    ...(startAt ? [`Start: ${formatInstant(startAt, summit.timeZone)}`] : []),
    ...listChangeDetails(changes, unitSystem),
  ],
  ...trackChangedFields<UpdatePayload>(({ id }) => `outing/${id}`),
  requires: ({ id, summit }) => [getResourceKey('outing', id), getResourceKey('summit', summit.id)],
  send: (client, { id, changes }) => client.patch('/outings/{id}', { path: { id }, body: changes }),
  acknowledge: acknowledgeOuting,
  openEditor: (navigation, write) => {
    navigation.navigate('OutingEditor', { outingId: write.payload.id, writeId: write.id });
  },
});

/** It sets the fields of `result`, also on an outing that is completed already. */
export const completeOutingWrite = defineWrite<
  OutingPayload & { result?: Schemas['OutingResult'] },
  Outing
>({
  type: 'outing.complete',
  describe: ({ summit }) => `Mark ${summit.name} completed`,
  requires: getOutingKeys,
  sets: ({ id, result }) =>
    result
      ? Object.keys(result).map((field) => `outing/${id}/result/${field}`)
      : [`outing/${id}/result`],
  omitPaths: ({ id, summit, result = {} }, isOmitted) => ({
    id,
    summit,
    result: omitFields(result, (field) => isOmitted(`outing/${id}/result/${field}`)),
  }),
  send: (client, { id, result }) =>
    result
      ? client.patch('/outings/{id}/result', { path: { id }, body: result })
      : client.post('/outings/{id}/complete', { path: { id } }),
  acknowledge: (queryClient, _payload, outing) => {
    cacheOuting(queryClient, outing);
    reloadGearUsage(queryClient);
  },
});

/** Its payload is the whole outing, which "Joined" lists before the server has answered. */
export const joinOutingWrite = defineWrite<Outing, Schemas['Participation']>({
  type: 'outing.join',
  describe: (outing) =>
    `${outing.participationStatus === 'invited' ? 'Join' : 'Ask to join'} ${outing.summit.name}`,
  send: (client, { id }) => client.post('/outings/{id}/participations', { path: { id } }),
  acknowledge: acknowledgeParticipation,
});

export interface ParticipationPayload extends OutingPayload {
  user: PublicUser;
  status: 'invited' | 'accepted' | 'declined' | 'left';
}

export const setParticipationWrite = defineWrite<ParticipationPayload, Schemas['Participation']>({
  type: 'outing.setParticipation',
  describe: ({ summit, user, status }) =>
    ({
      invited: `Invite ${user.displayName} to ${summit.name}`,
      accepted: `Accept ${user.displayName} for ${summit.name}`,
      declined: `Decline ${user.displayName} for ${summit.name}`,
      left: `Leave ${summit.name}`,
    })[status],
  requires: getOutingKeys,
  sets: ({ id, user }) => [`participation/${id}/${user.id}`],
  send: (client, { id, user, status }) =>
    client.patch('/outings/{id}/participations/{userId}', {
      path: { id, userId: user.id },
      body: { status },
    }),
  acknowledge: acknowledgeParticipation,
});

export const outingWrites = [
  createOutingWrite,
  updateOutingWrite,
  completeOutingWrite,
  joinOutingWrite,
  setParticipationWrite,
  putGuestWrite,
  removeGuestWrite,
  updateRequiredGearWrite,
];
