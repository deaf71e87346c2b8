import { addTask } from '../../../../test/factories/tasks';
import { eventually } from '../../../../test/operations/eventually';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

/** Resolves once the server holds the person's sync. */
async function beginWaiting(person, wait = 60) {
  const { cursor } = await person.sync();
  const nextChange = jest.spyOn(person.server.runtime.waitingSyncs, 'nextChange').mockClear();
  const answer = Promise.resolve(person.get('/sync').query({ since: cursor, wait }));
  await eventually(() => expect(nextChange).toHaveBeenCalled());
  return { cursor, answer };
}

test('a change wakes every phone that waits for it', async () => {
  const { parent, otherParent, child } = await familyOfFour();
  const waiting = [await beginWaiting(child), await beginWaiting(otherParent)];

  const task = await bodyOf(addTask(parent, child));

  for (const { answer } of waiting) expect((await answer).body.records).toEqual({ tasks: [task] });
});

test('a wait in which nothing changes ends empty when its time is up', async () => {
  const { child } = await familyOfTwo();

  const { cursor, answer } = await beginWaiting(child, 0.5);

  expect((await answer).body).toEqual({ cursor, fresh: false, records: {}, removed: {} });
});

test('a change that is already there is not waited for', async () => {
  const { parent, child } = await familyOfTwo();
  const { cursor } = await child.sync();
  const task = await bodyOf(addTask(parent, child));

  const feed = await bodyOf(child.get('/sync').query({ since: cursor, wait: 60 }));

  expect(feed.records).toEqual({ tasks: [task] });
});

test('a child waits on through a sibling’s change', async () => {
  const { parent, child, sibling } = await familyOfFour();
  const { answer } = await beginWaiting(child);

  await bodyOf(addTask(parent, sibling));
  const ownTask = await bodyOf(addTask(parent, child));

  expect((await answer).body.records).toEqual({ tasks: [ownTask] });
});

test('a phone that signs out during its wait hears no more', async () => {
  const { parent, child } = await familyOfTwo();
  const { answer } = await beginWaiting(child);

  await bodyOf(child.post('/auth/logout'));
  await bodyOf(addTask(parent, child));

  expect((await answer).status).toBe(401);
});

test.each(['-1', 'soon'])('a wait of %s is invalid', async (wait) => {
  const { child } = await familyOfTwo();

  expect((await child.get('/sync').query({ wait })).status).toBe(400);
});
