import type { Dependencies } from '../../runtime';
import { deletePush, listQueuedPushes } from './push.repository';

/** Sends the queued pushes, apart from the requests that queued them. */
export class PushDispatcher {
  private readonly dependencies: Dependencies;
  private lastRound: Promise<void> = Promise.resolve();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Resolves once every push that is due has been tried. Never rejects. */
  sendDue(): Promise<void> {
    const { db, pushSender, logger } = this.dependencies;
    this.lastRound = this.lastRound
      .then(async () => {
        for (const { id, ...message } of listQueuedPushes(db)) {
          if ((await pushSender.send(message)) !== 'retry') deletePush(db, id);
        }
      })
      .catch((error: unknown) => logger.error({ err: error }, 'Sending pushes failed'));
    return this.lastRound;
  }
}
