import { randomUUID } from 'node:crypto';
import { parentsPhone, queueTask, reconnect } from '../../../test/factories/queued-writes';
import { addTask, childWithTask } from '../../../test/factories/tasks';
import { failWritesTo, memoryStorage } from '../../../test/phone/memory-disk';
import { bodyOf } from '../../../test/server/people';
import { Cache } from './cache';

const withBooks = (...books) => ({ books: new Map(books.map((book) => [book.id, book])) });

async function cacheHolding(...books) {
  const storage = memoryStorage();
  const cache = new Cache(storage);
  await cache.save(withBooks(...books), 'first');
  return { storage, cache };
}

test('what was saved is read back with its cursor', async () => {
  const { storage } = await cacheHolding({ id: 'a1' }, { id: 'b1' });

  expect(await new Cache(storage).load()).toEqual({
    confirmed: withBooks({ id: 'a1' }, { id: 'b1' }),
    cursor: 'first',
  });
});

test('20,000 records leave every row under 1 MB', async () => {
  const books = Array.from({ length: 20_000 }, () => ({ id: randomUUID(), title: 'x'.repeat(500) }));

  const { storage } = await cacheHolding(...books);

  expect(Math.max(...[...storage.rows.values()].map((row) => row.length))).toBeLessThan(1_000_000);
});

test('a change writes only its own shard, and then the cursor', async () => {
  const untouched = { id: 'a1' };
  const { storage, cache } = await cacheHolding(untouched, { id: 'b1' });
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.save(withBooks(untouched, { id: 'b1', title: 'Matilda' }), 'second');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['v1/cache/books/b', 'v1/cursor']);
});

test('a shard goes with its last record', async () => {
  const { storage, cache } = await cacheHolding({ id: 'a1' });

  await cache.save(withBooks(), 'second');

  expect([...storage.rows.keys()]).toEqual(['v1/cursor']);
});

test('what a broken save left behind is cleared by the next', async () => {
  const { storage, cache } = await cacheHolding();
  const mend = failWritesTo(storage, 'books/b');
  await expect(cache.save(withBooks({ id: 'a1' }, { id: 'b1' }), 'second')).rejects.toThrow();
  mend();

  await cache.save(withBooks({ id: 'b1' }), 'third');

  expect((await new Cache(storage).load()).confirmed).toEqual(withBooks({ id: 'b1' }));
});

test('after a broken save and a restart, the next sync brings what was missed', async () => {
  const { phone, parent, child } = await parentsPhone();
  const task = await bodyOf(addTask(parent, child));
  const mend = failWritesTo(phone.services.storage, 'cache/tasks');
  await phone.client.catchUp();
  mend();

  await phone.restart();
  await phone.client.catchUp();

  expect(phone.shown('tasks')).toEqual([task]);
});

test('a sent task still shows offline although its first save to the cache failed', async () => {
  const { phone, child } = await parentsPhone();
  const mend = failWritesTo(phone.services.storage, 'cache/tasks');
  await queueTask(phone, child);
  await phone.client.catchUp();
  mend();
  await phone.client.catchUp();

  await phone.restart();

  expect(phone.shown('tasks')).toMatchObject([{ title: 'Feed the cat' }]);
});

test('a cache that cannot be read is fetched again', async () => {
  const { phone, task } = await parentsPhone(childWithTask);
  phone.services.storage.rows.set(`v1/cache/tasks/${task.id[0]}`, '{"name":"ta');

  await phone.restart();
  await reconnect(phone);

  expect(phone.shown('tasks')).toEqual([task]);
});
