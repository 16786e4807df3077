import { getRetryDelayMs } from './retryPolicy';

/** `continue`: call again at once. `idle`: nothing to send now. `retry`: call again after backoff. */
export type StepResult = 'continue' | 'idle' | 'retry';

/** Repeats `runStep` for one lane, never two at a time, with backoff after a failure. */
export class LaneRunner {
  private currentRun: Promise<void> | undefined;
  private isRerunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runStep: () => Promise<StepResult>) {}

  /** Runs unless a backoff is in progress. Resolves when the lane is idle or backing off. */
  run(): Promise<void> {
    if (this.retryTimer !== undefined) return Promise.resolve();
    this.isRerunRequested = true;
    this.currentRun ??= this.runSteps();
    return this.currentRun;
  }

  cancelBackoff(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private async runSteps(): Promise<void> {
    // Yields first, so that `currentRun` is assigned before a step can call `run` again.
    let result: StepResult = await Promise.resolve('continue' as const);
    while (result === 'continue' || (result === 'idle' && this.isRerunRequested)) {
      this.isRerunRequested = false;
      result = await this.runStep();
      if (result === 'continue') this.failureCount = 0;
    }
    this.currentRun = undefined;
    if (result === 'retry') this.scheduleRetry();
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.run();
    }, getRetryDelayMs(this.failureCount++));
  }
}
