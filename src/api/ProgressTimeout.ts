import { REQUEST_TIMEOUT_MS } from './connection';

/** 32 kbit/s, the rate that the server also allows for a request's body. */
const MIN_UPLOAD_BYTES_PER_MS = 4;
/** An upload's progress counts the bytes given to the system, which buffers up to this many. */
const MAX_BUFFERED_BYTES = 1_000_000;

/** Aborts `signal` after REQUEST_TIMEOUT_MS without progress, or when `callerSignal` aborts. */
export class ProgressTimeout {
  hasExpired = false;
  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly callerSignal?: AbortSignal) {
    if (callerSignal?.aborted) this.abortRequest();
    callerSignal?.addEventListener('abort', this.abortRequest);
    this.restartTimer(REQUEST_TIMEOUT_MS);
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  recordUpload(sentBytes: number): void {
    const drainTimeMs = Math.min(sentBytes, MAX_BUFFERED_BYTES) / MIN_UPLOAD_BYTES_PER_MS;
    this.restartTimer(REQUEST_TIMEOUT_MS + drainTimeMs);
  }

  recordDownload(): void {
    this.restartTimer(REQUEST_TIMEOUT_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.callerSignal?.removeEventListener('abort', this.abortRequest);
  }

  private readonly abortRequest = (): void => {
    this.controller.abort();
  };

  private restartTimer(delayMs: number): void {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.hasExpired = true;
      this.abortRequest();
    }, delayMs);
  }
}
