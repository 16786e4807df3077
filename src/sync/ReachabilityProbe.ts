import type { ApiClient } from '@/api/client';
import { NetworkError } from '@/api/errors';

export const UNREACHABLE_PROBE_INTERVAL_MS = 5_000;
const REACHABLE_PROBE_INTERVAL_MS = 60_000;

/** Decides with `GET /health` whether the server is reachable. Until a probe fails, it is. */
export class ReachabilityProbe {
  isReachable = true;
  private activeRequest: AbortController | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(
    private readonly client: ApiClient,
    private readonly onChange: () => void,
  ) {}

  start(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    this.scheduleProbe();
  }

  stop(): void {
    this.isRunning = false;
    this.isReachable = true;
    this.activeRequest?.abort();
    this.activeRequest = undefined;
    clearTimeout(this.timer);
  }

  /** Probes now, unless a probe is in flight. */
  async checkHealth(): Promise<void> {
    if (!this.isRunning || this.activeRequest) return;
    const request = new AbortController();
    this.activeRequest = request;
    const isReachable = await this.client.get('/health', { signal: request.signal }).then(
      () => true,
      (error: unknown) => !(error instanceof NetworkError),
    );
    if (request.signal.aborted) return;
    this.activeRequest = undefined;
    const hasChanged = isReachable !== this.isReachable;
    this.isReachable = isReachable;
    this.scheduleProbe();
    if (hasChanged) this.onChange();
  }

  private scheduleProbe(): void {
    clearTimeout(this.timer);
    const delayMs = this.isReachable ? REACHABLE_PROBE_INTERVAL_MS : UNREACHABLE_PROBE_INTERVAL_MS;
    this.timer = setTimeout(() => void this.checkHealth(), delayMs);
  }
}
