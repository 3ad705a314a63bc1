const INITIAL_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Schedules retries with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    // Jitter spreads out the devices that all lost the server at the same moment.
    const delayMs = maxDelayMs * (1 - Math.random() / 2);
    this.cancel();
    this.failureCount += 1;
    this.timer = setTimeout(this.retry, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }
}
