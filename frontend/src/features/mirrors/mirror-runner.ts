import pLimit from 'p-limit';
import { selectMe, type Store } from '../../store/store';
import type { Mirror } from './mirror';

// Lets a tap reach the screen first, and gathers a burst of changes into one update.
const SETTLE_DELAY = 250;

/** Runs one mirror's updates and clearing in turn, so that two triggers at once never double anything. */
export class MirrorRunner {
  private readonly store: Store;
  private readonly mirror: Mirror;
  private readonly inTurn = pLimit(1);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isReopening = true;

  constructor(store: Store, mirror: Mirror) {
    this.store = store;
    this.mirror = mirror;
  }

  updateSoon(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.update(), SETTLE_DELAY);
  }

  updateOnReopening(): Promise<void> {
    this.isReopening = true;
    return this.update();
  }

  /** Never rejects: a device that refuses, or a server that is away, is tried again at the next change or opening. */
  update(): Promise<void> {
    return this.run(async () => {
      if (!selectMe(this.store.getState())) return;
      const { isReopening } = this;
      this.isReopening = false;
      await this.mirror.update(isReopening);
    });
  }

  clear(): Promise<void> {
    this.isReopening = true;
    return this.run(() => this.mirror.clear());
  }

  stop(): Promise<void> {
    return this.run(async () => undefined);
  }

  private run(step: () => Promise<void>): Promise<void> {
    clearTimeout(this.timer);
    return this.inTurn(step).catch(() => undefined);
  }
}
