import { createApi, type Api, type ApiRequest } from '../../api/api';
import { codeOf, Failure, isRefusal } from '../../api/failure';
import type { Unsubscribe } from '../../services/system';
import type { LocalData } from '../local-data';
import type { QueuedWrite } from '../outbox/queued-write';
import { nextToSend, sendWrite } from '../outbox/send';
import { Backoff } from './backoff';
import { FeedReader } from './feed-reader';

/** One session's traffic with the server: it sends the outbox and follows the feed until it is closed. */
export class Connection {
  readonly feed: FeedReader;
  private readonly data: LocalData;
  private readonly plainApi: Api;
  private readonly onSessionEnded: () => void;
  private readonly stopWatchingOutbox: Unsubscribe;
  private readonly openCalls = new Set<AbortController>();
  private readonly backoff = new Backoff();
  private sending: Promise<void> | null = null;
  private isClosed = false;

  constructor(data: LocalData, token: string, onSessionEnded: () => void) {
    this.data = data;
    this.plainApi = createApi(data.services.server, token);
    this.onSessionEnded = onSessionEnded;
    this.feed = new FeedReader(this.api, data);
    this.stopWatchingOutbox = data.store.subscribe((state, previous) => {
      const isBackOnline = previous.isOffline && !state.isOffline;
      const hasNewWork = state.outbox !== previous.outbox && !this.backoff.isWaiting;
      if (isBackOnline || hasNewWork) void this.send();
    });
  }

  readonly api: Api = async <Answer>(request: ApiRequest) => {
    if (this.isClosed) throw new Failure('signed-out');
    const call = new AbortController();
    request.signal?.addEventListener('abort', () => call.abort());
    this.openCalls.add(call);
    try {
      const answer = await this.plainApi<Answer>({ ...request, signal: call.signal });
      this.noteOffline(false);
      return answer;
    } catch (error) {
      if (!call.signal.aborted) this.noteFailure(error);
      throw error;
    } finally {
      this.openCalls.delete(call);
    }
  };

  /** Sends what is waiting, then fetches what is new. Never rejects: what fails is tried again later. */
  async catchUp(): Promise<void> {
    this.backoff.reset();
    await this.send();
    await this.feed.refresh().catch(() => undefined);
  }

  /** Resolves when nothing of this session can touch the store or the disk any more. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.stopWatchingOutbox();
    this.feed.stopFollowing();
    for (const call of this.openCalls) call.abort();
    await this.sending;
    await this.feed.settled();
    this.backoff.reset();
  }

  private nextWrite(): QueuedWrite | undefined {
    return nextToSend(this.data.store.getState().outbox);
  }

  private async send(): Promise<void> {
    if (this.isClosed) return;
    if (!this.sending && this.nextWrite()) this.sending = this.sendUntilFailure();
    await this.sending;
  }

  private async sendUntilFailure(): Promise<void> {
    const sending = { api: this.api, files: this.data.services.files, outbox: this.data.outbox };
    try {
      for (let write = this.nextWrite(); write; write = this.nextWrite()) {
        await sendWrite(sending, write);
        // After each write, so that a long outbox on a patchy connection does not wait ever longer.
        this.backoff.reset();
      }
      this.feed.refresh().catch(() => undefined);
    } catch {
      this.backoff.retryLater(() => void this.send());
    }
    this.sending = null;
    this.data.store.setState({ isSendingStalled: this.backoff.isWaiting });
  }

  private noteOffline(isOffline: boolean): void {
    if (this.data.store.getState().isOffline !== isOffline) this.data.store.setState({ isOffline });
  }

  private noteFailure(error: unknown): void {
    const code = codeOf(error);
    if (code === 'signed-out') this.onSessionEnded();
    if (code === 'unreachable' || code === 'timed-out') this.noteOffline(true);
    if (isRefusal(error)) this.noteOffline(false);
  }
}
