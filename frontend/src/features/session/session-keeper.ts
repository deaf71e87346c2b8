import pLimit from 'p-limit';
import { EMPTY_SNAPSHOT } from '../../store/cache';
import { clearNotes, loadNotes } from '../../store/notes';
import { SIGNED_OUT, type Session } from '../../store/store';
import type { LocalData } from '../local-data';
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
    return this.inTurn(async () => {
      const session = await loadSession(this.data.services);
      await (session ? this.connect(session) : this.wipe());
    });
  }

  begin(session: Session): Promise<void> {
    return this.inTurn(async () => {
      await this.disconnect();
      if (!this.data.store.getState().session) await revokeLeftoverToken(this.data.services);
      await this.data.cache.clear();
      await saveSession(this.data.services, session);
      await this.connect(session);
    });
  }

  /** Signs out, dropping the member's unsent writes. Ask them first. */
  async signOut(): Promise<void> {
    await this.data.outbox.remove(this.data.store.getState().outbox);
    await this.end();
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

  private async connect(session: Session): Promise<void> {
    const { services, store, cache, outbox } = this.data;
    // The server can replace a cache that cannot be read, so that must not keep the app from opening.
    const snapshot = await cache.load().catch(() => EMPTY_SNAPSHOT);
    store.setState({ ...snapshot, session, notes: await loadNotes(services.storage) });
    await outbox.load();
    this.connection = new Connection(this.data, session.token, () => {
      this.end().catch(services.crashReports.record);
    });
  }

  private async disconnect(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  /** Clears the phone. Unsent writes stay, and wait for the same member. */
  private async end(): Promise<void> {
    await this.inTurn(async () => {
      await forgetSession(this.data.services);
      await this.disconnect();
      await this.wipe();
    });
    await this.finishSignOut();
  }

  private async wipe(): Promise<void> {
    const { services, store, cache, outbox } = this.data;
    store.setState(SIGNED_OUT);
    await Promise.all([outbox.load(), cache.clear(), clearNotes(services.storage), this.clearDevice()]);
  }
}
