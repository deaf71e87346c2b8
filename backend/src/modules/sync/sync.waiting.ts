import { EventEmitter } from 'node:events';

/** The sync requests that are held open until something changes in their family. */
export class WaitingSyncs {
  private readonly families = new EventEmitter().setMaxListeners(0);
  private isClosed = false;

  /** True at the family's next change; false when the time is up, the caller hangs up or the server is stopping. */
  async nextChange(familyId: string, milliseconds: number, connection: EventEmitter): Promise<boolean> {
    if (this.isClosed || milliseconds <= 0) return false;
    return new Promise((resolve) => {
      const stop = (hasChanged = false): void => {
        clearTimeout(timer);
        this.families.off(familyId, stop);
        connection.off('close', stop);
        resolve(hasChanged);
      };
      const timer = setTimeout(stop, milliseconds);
      this.families.on(familyId, stop);
      connection.on('close', stop);
    });
  }

  wake(familyId: string): void {
    this.families.emit(familyId, true);
  }

  /** Answers all that wait and holds no more, so that the server can drain. */
  close(): void {
    this.isClosed = true;
    for (const familyId of this.families.eventNames()) this.families.emit(familyId);
  }
}
