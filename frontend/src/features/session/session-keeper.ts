import pLimit from 'p-limit';
import { EMPTY_SNAPSHOT } from '../../store/cache';
import { clearNotes, loadNotes } from '../../store/notes';
import { SIGNED_OUT, type Session } from '../../store/store';
import type { LocalData } from '../local-data';
import { forgetInterruptedPhoto } from '../media/camera-recovery';
import type { QueuedWrite } from '../outbox/queued-write';
import { Connection } from '../sync/connection';
import { forgetSession, loadSession, revokeLeftoverToken, saveSession } from './stored-session';

/** Starts and ends the phone's session, one step at a time, so that two members' data never mix. */
export class SessionKeeper {
  /** Null while nobody is signed in. */
  connection: Connection | null = null;
  private readonly data: LocalData;
  private readonly clearDevice: () => Promise<void>;
  private readonly inTurn = pLimit(1);

  constructor(data: LocalData, clearDevice: () => Promise<void>) {
    this.data = data;
    this.clearDevice = clearDevice;
  }

  /** Picks up the stored session, if there is one, without the network. */
  restore(): Promise<void> {
    return this.inTurn(() => this.followStoredSession());
  }

  /** If the session cannot be stored, this rejects and the phone carries on with what is. */
  begin(session: Session): Promise<void> {
    return this.inTurn(async () => {
      await this.disconnect();
      try {
        await this.replaceStoredSession(session);
      } finally {
        await this.followStoredSession();
      }
    });
  }

  /** Signs out, dropping the member's unsent writes. Ask them first. */
  signOut(): Promise<void> {
    return this.end(this.data.store.getState().outbox);
  }

  /** Finishes a sign-out that was made offline. */
  finishSignOut(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.data.store.getState().session) await revokeLeftoverToken(this.data.services);
    });
  }

  /** Stops all traffic and leaves the session stored. */
  suspend(): Promise<void> {
    return this.inTurn(() => this.disconnect());
  }

  private async replaceStoredSession(session: Session): Promise<void> {
    const { services, store, cache } = this.data;
    if (store.getState().session?.token !== session.token) {
      // A save that breaks off must not pair the new token with the last member and their outbox.
      await forgetSession(services);
      await revokeLeftoverToken(services);
    }
    await cache.clear();
    await saveSession(services, session);
  }

  private async followStoredSession(): Promise<void> {
    const session = await loadSession(this.data.services);
    // What cannot be wiped now is wiped at the next opening.
    await (session ? this.connect(session) : this.wipe().catch(this.data.services.crashReports.record));
  }

  private async connect(session: Session): Promise<void> {
    const { services, store, cache, outbox } = this.data;
    // The server can replace a cache that cannot be read, so that must not keep the app from opening.
    const snapshot = await cache.load().catch(() => EMPTY_SNAPSHOT);
    store.setState({ ...snapshot, session, notes: await loadNotes(services.storage) });
    await outbox.load();
    this.connection = new Connection(this.data, session.token, () => {
      this.end([]).catch(services.crashReports.record);
    });
  }

  private async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.close();
  }

  /** Clears the phone. Unsent writes that are not dropped stay, and wait for the same member. */
  private async end(dropped: QueuedWrite[]): Promise<void> {
    await this.inTurn(async () => {
      await forgetSession(this.data.services);
      await this.disconnect();
      await Promise.all([this.data.outbox.remove(dropped), this.wipe()]);
    });
    await this.finishSignOut();
  }

  private async wipe(): Promise<void> {
    const { services, store, cache, outbox } = this.data;
    store.setState(SIGNED_OUT);
    await Promise.all([
      outbox.load(),
      cache.clear(),
      clearNotes(services.storage),
      forgetInterruptedPhoto(services),
      this.clearDevice(),
    ]);
  }
}
