import type { QueuedWrite, WriteDefinition } from './writeDefinition';
import type { WriteLog } from './WriteLog';

type GetDefinition = (write: QueuedWrite) => WriteDefinition;

function listPaths(write: QueuedWrite, getDefinition: GetDefinition): string[] {
  return getDefinition(write).sets?.(write.payload) ?? [];
}

/** Removes from the writes before `savedWrites` what those have set since. Resolves with the writes left empty. */
export async function trimSupersededWrites(
  log: WriteLog,
  savedWrites: readonly QueuedWrite[],
  getDefinition: GetDefinition,
): Promise<QueuedWrite[]> {
  const savedIds = new Set(savedWrites.map((write) => write.id));
  const lastSequence = Math.max(...savedWrites.map((write) => write.sequence));
  const emptyWrites: QueuedWrite[] = [];
  for (const write of log.writes) {
    if (write.sequence > lastSequence || savedIds.has(write.id)) continue;
    const paths = listPaths(write, getDefinition);
    const savedPaths = savedWrites
      .filter((saved) => saved.sequence > write.sequence)
      .flatMap((saved) => listPaths(saved, getDefinition));
    const isSuperseded = (path: string): boolean =>
      savedPaths.some((savedPath) => `${path}/`.startsWith(`${savedPath}/`));
    if (!paths.some(isSuperseded)) continue;
    const definition = getDefinition(write);
    if (paths.every(isSuperseded)) emptyWrites.push(write);
    else if (definition.omitPaths) {
      await log.update(write.id, { payload: definition.omitPaths(write.payload, isSuperseded) });
    }
  }
  return emptyWrites;
}

/** Returns `sets` and `omitPaths` for a payload whose `changes` are fields of one resource. */
export function trackChangedFields<Payload extends { changes: object }>(
  getResourcePath: (payload: Payload) => string,
): Pick<WriteDefinition<Payload>, 'sets' | 'omitPaths'> {
  return {
    sets: (payload) =>
      Object.keys(payload.changes).map((field) => `${getResourcePath(payload)}/${field}`),
    omitPaths: (payload, isOmitted) => ({
      ...payload,
      changes: omitFields(payload.changes, (field) =>
        isOmitted(`${getResourcePath(payload)}/${field}`),
      ),
    }),
  };
}

export function omitFields<Fields extends object>(
  fields: Fields,
  isOmitted: (field: string) => boolean,
): Partial<Fields> {
  const keptEntries = Object.entries(fields).filter(([field]) => !isOmitted(field));
  return Object.fromEntries(keptEntries) as Partial<Fields>;
}
