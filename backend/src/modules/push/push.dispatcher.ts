import { setImmediate } from 'node:timers/promises';
import type { Dependencies } from '../../runtime';
import { isStale, saveOutcome } from './push.outcomes';
import { findNextPush, listDueSessionIds, type QueuedPush } from './push.queue';
import type { PushOutcome } from './push.sender';

/**
 * Sends the queued pushes, apart from the requests that queued them. Each device has a lane of its own, so
 * its pushes keep their order and wait for nobody else's.
 */
export class PushDispatcher {
  private readonly dependencies: Dependencies;
  private readonly lanes = new Map<string, Promise<void>>();
  /** Outcomes that a full disk kept out of the database. Without them a phone would get one push over and over. */
  private readonly unsavedOutcomes = new Map<number, PushOutcome>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Resolves once every push that is due has been tried. Never rejects. */
  async sendDue(): Promise<void> {
    const { db, clock, logger } = this.dependencies;
    try {
      await Promise.all(listDueSessionIds(db, clock.now()).map((sessionId) => this.sendDueTo(sessionId)));
    } catch (error) {
      logger.error({ err: error }, 'Reading the push queue failed');
    }
  }

  /** The same for one device. */
  sendDueTo(sessionId: string): Promise<void> {
    const lane = this.lanes.get(sessionId) ?? this.runLane(sessionId);
    this.lanes.set(sessionId, lane);
    return lane;
  }

  private async runLane(sessionId: string): Promise<void> {
    const { db, clock, logger } = this.dependencies;
    const next = (): QueuedPush | undefined => findNextPush(db, sessionId, clock.now());
    // The request that queued the push is answered first.
    await setImmediate();
    try {
      for (let push = next(); push; push = next()) await this.deliver(push);
    } catch (error) {
      logger.error({ err: error }, 'Updating the push queue failed');
    } finally {
      this.lanes.delete(sessionId);
    }
  }

  private async deliver(push: QueuedPush): Promise<void> {
    const { db, clock } = this.dependencies;
    const outcome = this.unsavedOutcomes.get(push.id) ?? (await this.attempt(push));
    this.unsavedOutcomes.set(push.id, outcome);
    saveOutcome(db, push, outcome, clock.now());
    this.unsavedOutcomes.delete(push.id);
  }

  private async attempt(push: QueuedPush): Promise<PushOutcome> {
    const { pushSender, clock, logger } = this.dependencies;
    if (isStale(push, clock.now())) return 'refused';
    try {
      return await pushSender.send({ address: push.address, alert: push.alert });
    } catch (error) {
      logger.warn({ err: error, gateway: push.address.gateway }, 'A push did not reach its gateway');
      return 'retry';
    }
  }
}
