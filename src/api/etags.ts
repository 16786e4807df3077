/** The ETag of each response by its path and query, or `undefined` for a response without one. */
type RecordedETags = Map<string, string | undefined>;

const etagsBySignal = new WeakMap<AbortSignal, RecordedETags>();

/** Returns a map that receives the ETags of the GET requests made with `signal` from now on. */
export function startRecordingETags(signal: AbortSignal): RecordedETags {
  const etags: RecordedETags = new Map();
  etagsBySignal.set(signal, etags);
  return etags;
}

export function recordETag(signal: AbortSignal | undefined, url: string, etag: unknown): void {
  if (signal) etagsBySignal.get(signal)?.set(url, typeof etag === 'string' ? etag : undefined);
}
