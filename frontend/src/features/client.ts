import type { i18n } from 'i18next';
import type { Api, ApiRequest } from '../api/api';
import { Failure } from '../api/failure';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { saveNotes, type PhoneNotes } from '../store/notes';
import type { Store } from '../store/store';
import { createCalendarMirror } from './calendar/calendar-mirror';
import { followMemberLanguage, restoreLanguage } from './language';
import { createLocalData } from './local-data';
import { createClipMirror } from './media/clip-mirror';
import { createImageCacheMirror } from './media/image-cache-mirror';
import { MirrorRunner } from './mirrors/mirror-runner';
import { createNotificationMirror } from './notifications/notification-mirror';
import type { Outbox } from './outbox/outbox';
import { SessionKeeper } from './session/session-keeper';

const MIRRORS = [createNotificationMirror, createCalendarMirror, createClipMirror, createImageCacheMirror];
const MIRRORED_STATE = ['records', 'notes', 'notificationTrouble'] as const;

/** The app without its screens. They read its store, and write through its outbox or, with a connection, its API. */
export class Client {
  readonly services: Services;
  readonly store: Store;
  readonly outbox: Outbox;
  readonly session: SessionKeeper;
  readonly i18n: i18n = createI18n();
  private readonly mirrors: MirrorRunner[];
  private opened: Promise<void> | null = null;
  private isOnScreen = false;

  constructor(services: Services) {
    const data = createLocalData(services);
    this.services = services;
    this.store = data.store;
    this.outbox = data.outbox;
    this.session = new SessionKeeper(data, () => this.eachMirror((mirror) => mirror.clear()));
    this.mirrors = MIRRORS.map((create) => new MirrorRunner(this.store, create(this)));

    followMemberLanguage(this);
    this.store.subscribe((state, previous) => {
      if (MIRRORED_STATE.every((part) => state[part] === previous[part])) return;
      for (const mirror of this.mirrors) mirror.updateSoon();
    });
  }

  /** A call that needs a connection and changes no cached record. */
  readonly api: Api = async (request) => {
    if (!this.session.connection) throw new Failure('signed-out');
    return this.session.connection.api(request);
  };

  /** Loads what the phone has stored. It runs once, unless it fails. */
  open(): Promise<void> {
    this.opened ??= restoreLanguage(this)
      .then(() => this.session.restore())
      .catch((error: unknown) => {
        this.opened = null;
        throw error;
      });
    return this.opened;
  }

  /** A write that never queues, such as a verdict or a deletion. The store shows the outcome before this settles. */
  async writeNow<Answer = void>(request: ApiRequest): Promise<Answer> {
    try {
      return await this.api<Answer>(request);
    } finally {
      const refreshed = this.session.connection?.feed.refresh().catch(() => undefined);
      if (!this.store.getState().isOffline) await refreshed;
    }
  }

  /** Sends what is waiting, fetches what is new, and makes the device match. */
  async catchUp(): Promise<void> {
    this.readClock();
    const { connection } = this.session;
    if (!connection) return this.session.finishSignOut();
    if (!this.store.getState().session?.memberId) return;

    if (this.isOnScreen) connection.feed.follow();
    await Promise.all([this.eachMirror((mirror) => mirror.updateOnReopening()), connection.catchUp()]);
    await this.eachMirror((mirror) => mirror.update());
  }

  /** The feed is held open only while someone is looking. */
  async setOnScreen(isOnScreen: boolean): Promise<void> {
    this.isOnScreen = isOnScreen;
    if (isOnScreen) await this.catchUp();
    else this.session.connection?.feed.stopFollowing();
  }

  readClock(): void {
    this.store.setState({ now: this.services.clock.now() });
  }

  async note(changes: Partial<PhoneNotes>): Promise<void> {
    const notes = { ...this.store.getState().notes, ...changes };
    this.store.setState({ notes });
    await saveNotes(this.services.storage, notes);
  }

  /** Stops every call and timer, and leaves all that is stored as it is. */
  async close(): Promise<void> {
    await this.session.suspend();
    await this.eachMirror((mirror) => mirror.stop());
  }

  private async eachMirror(step: (mirror: MirrorRunner) => Promise<void>): Promise<void> {
    await Promise.all(this.mirrors.map(step));
  }
}

const clients = new WeakMap<Services, Client>();

/** A device has one client, which its screens and its background task share. */
export function clientOf(services: Services): Client {
  const client = clients.get(services) ?? new Client(services);
  clients.set(services, client);
  return client;
}
