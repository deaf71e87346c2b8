import { sortBy } from '@duckrow/domain/lists';
import pLimit from 'p-limit';
import { Failure } from '../../api/failure';
import type { Services } from '../../services/services';
import type { Store } from '../../store/store';
import { readAllJson, removeKeys, storageKey, writeJson } from '../../store/stored-json';
import { UPLOAD_NAME_PREFIX } from '../media/kept-path';
import { layOver } from './overlay';
import { attachmentOf, isUnsent, kindOf, type QueuedWrite } from './queued-write';
import type { WriteInputs, WriteName } from './write-kinds';

const KEY_PREFIX = storageKey('outbox/');

type Progress = Partial<Pick<QueuedWrite, 'state' | 'reason' | 'uploadedPath'>>;

function storageKeyOf(write: QueuedWrite): string {
  return `${KEY_PREFIX}${write.sequence}`;
}

/** The writes that the server has not confirmed. Each reaches the disk before it reaches the screen. */
export class Outbox {
  private readonly services: Services;
  private readonly store: Store;
  private readonly inTurn = pLimit(1);
  private lastSequence = 0;

  constructor(services: Services, store: Store) {
    this.services = services;
    this.store = store;
  }

  /** Reads the stored writes and sets apart those of anyone but the member who is signed in. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const writes = sortBy(
        await readAllJson<QueuedWrite>(this.services.storage, KEY_PREFIX),
        (write) => write.sequence,
      );
      const memberId = this.store.getState().session?.memberId;
      this.lastSequence = Math.max(this.lastSequence, writes.at(-1)?.sequence ?? 0);
      const others = writes.filter((write) => write.memberId !== memberId);
      this.store.setState({ strandedWrites: others.filter(isUnsent) });
      this.show(writes.filter((write) => write.memberId === memberId));

      // Tidying is tried again at each opening, and must not prevent this one.
      await this.tidy(others.filter((write) => !isUnsent(write))).catch(() => undefined);
    });
  }

  /** Resolves once the write is safe on the phone's disk. If it rejects, nothing was saved and nothing is shown. */
  add<Name extends WriteName>(name: Name, input: WriteInputs[Name]): Promise<void> {
    return this.inTurn(async () => {
      const { session, records } = this.store.getState();
      if (!session?.memberId) throw new Failure('signed-out');
      this.lastSequence += 1;
      const write: QueuedWrite = {
        key: this.services.system.newId(),
        sequence: this.lastSequence,
        memberId: session.memberId,
        queuedAt: this.services.clock.now(),
        name,
        input,
        words: kindOf({ name })
          .words(input, records)
          .flatMap((words) => words || []),
        state: 'waiting',
        reason: null,
        uploadedPath: null,
      };
      await this.save(write).catch(async (error: unknown) => {
        // iOS keeps a row that it failed to write in memory, and saves it along with the next.
        await this.services.storage.removeItem(storageKeyOf(write));
        throw error;
      });
      this.store.setState((state) => ({
        outbox: [...state.outbox, write],
        records: layOver(state.records, [write]),
      }));
    });
  }

  /** Notes how far a write has got. Does nothing if it has been discarded meanwhile. */
  advance({ key }: QueuedWrite, progress: Progress): Promise<void> {
    return this.inTurn(async () => {
      const write = this.store.getState().outbox.find((queued) => queued.key === key);
      if (!write) return;
      const advanced = { ...write, ...progress };
      await this.save(advanced).catch((error: unknown) => {
        // A full phone must still empty its outbox. Progress that is lost costs only a harmless repeat.
        if (write.state !== 'waiting') throw error;
      });

      const outbox = this.store.getState().outbox.map((queued) => (queued.key === key ? advanced : queued));
      if (write.reason === advanced.reason) this.store.setState({ outbox });
      else this.show(outbox);
    });
  }

  retry(write: QueuedWrite): Promise<void> {
    return this.advance(write, { state: 'waiting', reason: null });
  }

  /** Takes writes, and their files, off the phone for good. */
  remove(writes: QueuedWrite[]): Promise<void> {
    return this.inTurn(async () => {
      if (writes.length === 0) return;
      await removeKeys(this.services.storage, writes.map(storageKeyOf));

      const keys = new Set(writes.map((write) => write.key));
      const { outbox, strandedWrites } = this.store.getState();
      this.store.setState({ strandedWrites: strandedWrites.filter((write) => !keys.has(write.key)) });
      this.show(outbox.filter((write) => !keys.has(write.key)));

      const attachments = writes.flatMap((write) => attachmentOf(write) ?? []);
      await Promise.all(attachments.map(({ fileName }) => this.services.files.remove(fileName)));
    });
  }

  private save(write: QueuedWrite): Promise<void> {
    return writeJson(this.services.storage, storageKeyOf(write), write);
  }

  private show(outbox: QueuedWrite[]): void {
    this.store.setState(({ confirmed }) => ({ outbox, records: layOver(confirmed, outbox) }));
  }

  /** Removes what an ended session had already sent, and the files of those writes and of abandoned forms. */
  private async tidy(sentByOthers: QueuedWrite[]): Promise<void> {
    const { files, storage } = this.services;
    await removeKeys(storage, sentByOthers.map(storageKeyOf));

    const { outbox, strandedWrites } = this.store.getState();
    const needed = new Set([...outbox, ...strandedWrites].map((write) => attachmentOf(write)?.fileName));
    const unneeded = (await files.list()).filter(
      (name) => name.startsWith(UPLOAD_NAME_PREFIX) && !needed.has(name),
    );
    await Promise.all(unneeded.map((name) => files.remove(name)));
  }
}
