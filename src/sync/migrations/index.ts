import { addBookingDays } from './addBookingDays';
import { addOutingConditions } from './addOutingConditions';
import type { StorageMigration } from './storageMigration';

/** The step at index `n` turns format `n + 1` into format `n + 2`. Append only. */
export const storageMigrations: readonly StorageMigration[] = [
  // Format 1 is fixtures/formatV1.json.
  addOutingConditions,
  addBookingDays,
];
