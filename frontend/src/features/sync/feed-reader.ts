import { hasNews, type Feed } from '@duckrow/domain/sync';
import { SECOND } from '@duckrow/domain/time/instants';
import pLimit from 'p-limit';
import type { Api } from '../../api/api';
import { applyFeed } from '../../store/records';
import type { LocalData } from '../local-data';
import { layOver } from '../outbox/overlay';
import { Backoff } from './backoff';

// Under the 30 seconds after which many proxies close a silent connection.
const WAIT_SECONDS = 25;

/** Follows the server's change feed, which is the only source of confirmed records. */
export class FeedReader {
  private readonly api: Api;
  private readonly data: LocalData;
  private readonly inTurn = pLimit(1);
  private readonly backoff = new Backoff();
  private isFollowing = false;
  private heldCall: AbortController | null = null;

  constructor(api: Api, data: LocalData) {
    this.api = api;
    this.data = data;
  }

  /** Resolves once the store holds all that the server had when this was called. */
  async refresh(): Promise<void> {
    this.heldCall?.abort();
    const refreshed = this.inTurn(() => this.pull(0));
    if (this.isFollowing) this.awaitNextChange();
    await refreshed;
  }

  /** Keeps a call open, so that another phone's change shows here at once. */
  follow(): void {
    this.isFollowing = true;
    this.awaitNextChange();
  }

  stopFollowing(): void {
    this.isFollowing = false;
    this.heldCall?.abort();
    this.backoff.reset();
  }

  /** Resolves when no pull is under way. */
  settled(): Promise<void> {
    return this.inTurn(() => undefined);
  }

  private awaitNextChange(): void {
    this.heldCall?.abort();
    this.heldCall = new AbortController();
    const { signal } = this.heldCall;
    // A phone that is offline asks without waiting, so that it learns at once when it is back.
    const pulled = this.inTurn(() =>
      this.pull(this.data.store.getState().isOffline ? 0 : WAIT_SECONDS, signal),
    );
    pulled.then(
      () => {
        if (!signal.aborted) this.awaitNextChange();
      },
      () => {
        if (!signal.aborted) this.backoff.retryLater(() => this.awaitNextChange());
      },
    );
  }

  private async pull(wait: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) return;
    const { store, cache, outbox } = this.data;
    const before = store.getState();
    // The server had these writes before this call, so its answer holds their results.
    const arrived = before.outbox.filter((write) => write.state === 'sent');

    const params = { since: before.cursor ?? undefined, wait: arrived.length > 0 ? 0 : wait };
    const feed = await this.api<Feed>({
      method: 'GET',
      url: '/sync',
      params,
      heldFor: params.wait * SECOND,
      signal,
    });

    // A write leaves the outbox only once its result is on the disk, where an earlier save may have failed to put it.
    if (hasNews(feed) || arrived.length > 0) {
      const confirmed = applyFeed(before.confirmed, feed);
      store.setState((state) => ({
        confirmed,
        cursor: feed.cursor,
        records: layOver(confirmed, state.outbox),
      }));
      await cache.save(confirmed, feed.cursor);
      await outbox.remove(arrived);
    }
    this.backoff.reset();
  }
}
