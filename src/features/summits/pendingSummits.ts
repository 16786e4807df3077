import { getRowId, isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import type { PersonalSummitChanges, Summit } from './types';
import { createSummitWrite, removeSummitWrite, updateSummitWrite } from './writes';

function applyChanges(summit: Summit, { isProposed, ...fields }: PersonalSummitChanges): Summit {
  const changed = { ...summit, ...fields };
  if (isProposed !== undefined) changed.proposalStatus = isProposed ? 'pending' : undefined;
  // The server derives these from the position.
  const hasMoved = changed.lat !== summit.lat || changed.lng !== summit.lng;
  return hasMoved ? { ...changed, region: '', countryCode: undefined } : changed;
}

/** Applies the unsent `writes` to the user's personal summits. A removed one stays, as archived. */
export function applyPendingWrites(
  summits: readonly Summit[],
  writes: readonly QueuedWrite[],
): PendingView<Summit> {
  const view = new PendingView(summits, getRowId);
  for (const write of writes) {
    if (isWriteOf(write, createSummitWrite)) {
      view.addRow(write.payload);
    } else if (isWriteOf(write, updateSummitWrite)) {
      view.updateRow(write.payload.id, (summit) => applyChanges(summit, write.payload.changes));
    } else if (isWriteOf(write, removeSummitWrite)) {
      view.updateRow(write.payload.id, (summit) => ({ ...summit, isArchived: true }));
    }
  }
  return view;
}
