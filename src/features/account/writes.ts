import type { Schemas } from '@/api/types';
import { listChangeDetails } from '@/lib/changeDetails';
import { defineWrite, omitFields } from '@/sync';

import { cacheCurrentUser } from './api';

export const updateCurrentUserWrite = defineWrite({
  type: 'me.update',
  describe: (changes: Schemas['UserPatch']) =>
    'homeLat' in changes ? 'Change your home area' : 'Edit your profile',
  listDetails: listChangeDetails,
  sets: (changes) => Object.keys(changes).map((field) => `me/${field}`),
  omitPaths: (changes, isOmitted) => omitFields(changes, (field) => isOmitted(`me/${field}`)),
  send: (client, changes) => client.patch('/me', { body: changes }),
  acknowledge: (queryClient, _changes, user) => {
    cacheCurrentUser(queryClient, user);
  },
});

export const accountWrites = [updateCurrentUserWrite];
