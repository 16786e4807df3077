import type { Schemas } from '@/api/types';
import { defineWrite, updateCachedData } from '@/sync';

import { currentUserQuery } from './api';

export const updateCurrentUserWrite = defineWrite({
  type: 'me.update',
  describe: (changes: Schemas['UserPatch']) =>
    'homeLat' in changes ? 'Change your home area' : 'Edit your profile',
  send: (client, changes) => client.patch('/me', { body: changes }),
  acknowledge: (queryClient, _changes, user) => {
    updateCachedData(queryClient, currentUserQuery, () => user);
  },
});

export const accountWrites = [updateCurrentUserWrite];
