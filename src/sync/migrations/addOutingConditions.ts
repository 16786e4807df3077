import { addMissingFields } from './addMissingFields';
import type { StorageMigration } from './storageMigration';

/** An outing and the fields of a queued `outing.create` both have these. */
const OUTING_KEYS = ['summitId', 'startAt', 'activityType', 'maxParticipants'];

const UNSET_FIELDS = {
  routeName: '',
  difficulty: null,
  expectedReturnTime: null,
  hasSnow: null,
  hasGlacier: null,
  hasAvalancheTerrain: null,
  overnight: null,
};

/** Gives outings their route, grade, expected return and conditions, all unset. */
export const addOutingConditions: StorageMigration = {
  migrateQuery: (_queryKey, data) => addMissingFields(data, OUTING_KEYS, UNSET_FIELDS),
  // An `outing.update` holds only the fields that it changes, and must gain none.
  migrateWrite: (write) =>
    write.type === 'outing.update'
      ? write
      : { ...write, payload: addMissingFields(write.payload, OUTING_KEYS, UNSET_FIELDS) },
};
