import { ignoreNotFound } from '@/api/ignoreNotFound';
import type { Schemas } from '@/api/types';
import { defineWrite, updateCachedData } from '@/sync';

import { blockedUsersQuery } from './api';

export interface BlockChange {
  user: Schemas['PublicUser'];
  isBlocked: boolean;
}

/** Returns `users` with the change applied, sorted by name. */
export function applyBlockChange(
  users: readonly Schemas['PublicUser'][],
  { user, isBlocked }: BlockChange,
): Schemas['PublicUser'][] {
  const otherUsers = users.filter(({ id }) => id !== user.id);
  return (isBlocked ? [...otherUsers, user] : otherUsers).sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

export const setBlockWrite = defineWrite({
  type: 'block.set',
  describe: ({ user, isBlocked }: BlockChange) =>
    `${isBlocked ? 'Block' : 'Unblock'} ${user.displayName}`,
  sets: ({ user }) => [`block/${user.id}`],
  send: (client, { user, isBlocked }) => {
    const path = { id: user.id };
    return isBlocked
      ? client.put('/blocks/{id}', { path })
      : client.delete('/blocks/{id}', { path });
  },
  acknowledge: (queryClient, change) => {
    updateCachedData(queryClient, blockedUsersQuery, (users = []) =>
      applyBlockChange(users, change),
    );
    // A block changes what posts, comments, threads and outings show.
    void queryClient.invalidateQueries();
  },
});

export const createReportWrite = defineWrite({
  type: 'report.create',
  describe: ({ targetType }: Schemas['ReportCreate']) =>
    `Report a ${targetType === 'user' ? 'climber' : targetType}`,
  send: (client, report) => client.post('/reports', { body: report }).catch(ignoreNotFound),
  acknowledge: () => undefined,
});

export const safetyWrites = [setBlockWrite, createReportWrite];
