import { MINUTE, SECOND } from '@duckrow/domain/time/instants';

/** Calls back after a failure, twice as late each time, up to a minute. */
export class Backoff {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  retryLater(retry: () => void): void {
    // The spread keeps phones from all returning at once after an outage.
    const delay = Math.min(SECOND * 2 ** this.failures, MINUTE) * (0.75 + Math.random() / 4);
    this.failures += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, delay);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failures = 0;
  }
}
