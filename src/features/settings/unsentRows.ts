import { getRowPosition, type RowPosition } from '@/components/ui';
import { canRetry, type QueuedWrite, type WriteFailure } from '@/sync';

/** The failed writes that have one cause. */
export interface FailureGroup {
  failure: WriteFailure;
  writes: QueuedWrite[];
  canRetry: boolean;
}

export type UnsentRow = { key: string } & (
  | { kind: 'label'; label: string; writeCount: number }
  | { kind: 'cause'; group: FailureGroup; isFirst: boolean }
  | { kind: 'write'; write: QueuedWrite; position: RowPosition }
);

function groupFailedWrites(writes: readonly QueuedWrite[]): FailureGroup[] {
  const groupsByMessage = new Map<string, FailureGroup>();
  for (const write of writes) {
    const { failure } = write;
    if (!failure) continue;
    const group = groupsByMessage.get(failure.message) ?? {
      failure,
      writes: [],
      canRetry: canRetry(failure),
    };
    group.writes.push(write);
    groupsByMessage.set(failure.message, group);
  }
  return [...groupsByMessage.values()];
}

/** `rowsAboveCount` is the number of rows that the same card has above the writes. */
function buildWriteRows(writes: readonly QueuedWrite[], rowsAboveCount: number): UnsentRow[] {
  return writes.map((write, index) => ({
    kind: 'write',
    key: write.id,
    write,
    position: getRowPosition(rowsAboveCount + index, rowsAboveCount + writes.length),
  }));
}

function buildLabelRows(label: string, writeCount: number): UnsentRow[] {
  return writeCount > 0 ? [{ kind: 'label', key: label, label, writeCount }] : [];
}

/** Returns a card for each cause of failure, then one of the writes that are still to be sent. */
export function buildUnsentRows(writes: readonly QueuedWrite[], pendingLabel: string): UnsentRow[] {
  const pendingWrites = writes.filter((write) => !write.failure);
  return [
    ...buildLabelRows('Not saved', writes.length - pendingWrites.length),
    ...groupFailedWrites(writes).flatMap((group, index): UnsentRow[] => [
      { kind: 'cause', key: group.failure.message, group, isFirst: index === 0 },
      ...buildWriteRows(group.writes, 1),
    ]),
    ...buildLabelRows(pendingLabel, pendingWrites.length),
    ...buildWriteRows(pendingWrites, 0),
  ];
}
