import { addPeriod, wokenBy } from '../../../../test/factories/planner';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

test('a child sees the periods that a parent sets', async () => {
  const { parent, child } = await familyOfTwo();

  const period = await bodyOf(addPeriod(parent));

  expect(await child.list('/term-periods')).toEqual([period]);
});

test('a child cannot set a period', async () => {
  const { child } = await familyOfTwo();

  expect((await addPeriod(child)).status).toBe(403);
});

test('a period can be one day long', async () => {
  const { parent } = await familyOfTwo();

  const response = await addPeriod(parent, { start: '2027-05-03', end: '2027-05-03' });

  expect(response.status).toBe(201);
});

test('a period cannot end before it starts', async () => {
  const { parent } = await familyOfTwo();

  const response = await addPeriod(parent, { start: '2027-05-03', end: '2027-05-02' });

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'period-backwards' } } });
});

test('an edit cannot move the start past the end', async () => {
  const { parent } = await familyOfTwo();
  const period = await bodyOf(addPeriod(parent, { end: '2027-03-20' }));

  const response = await parent.patch(`/term-periods/${period.id}`, { start: '2027-03-21' });

  expect(response.body.error.code).toBe('period-backwards');
});

test('an edit wakes every phone but the caller’s', async () => {
  const { parent, otherParent, child, sibling } = await familyOfFour();
  const period = await bodyOf(addPeriod(parent));

  const edit = parent.patch(`/term-periods/${period.id}`, { end: '2027-03-27' });

  expect(await wokenBy(edit, [parent, otherParent, child, sibling])).toEqual(['Dad', 'Mia', 'Leo']);
});

test('a deleted period leaves the other phones', async () => {
  const { parent, child } = await familyOfTwo();
  const period = await bodyOf(addPeriod(parent));
  const { cursor } = await child.sync();

  await parent.delete(`/term-periods/${period.id}`);

  expect((await child.sync(cursor)).removed).toEqual({ termPeriods: [period.id] });
});
