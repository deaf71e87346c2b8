import { addCountdown } from '../../../../test/factories/planner';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';

test('a child sees the countdowns that a parent sets', async () => {
  const { parent, child } = await familyOfTwo();

  const countdown = await bodyOf(addCountdown(parent));

  expect(await child.list('/countdowns')).toEqual([countdown]);
});

test('a child cannot set a countdown', async () => {
  const { child } = await familyOfTwo();

  expect((await addCountdown(child)).status).toBe(403);
});

test('an edit changes only the fields that are sent', async () => {
  const { parent } = await familyOfTwo();
  const countdown = await bodyOf(addCountdown(parent));

  await parent.patch(`/countdowns/${countdown.id}`, { yearly: false });

  expect(await parent.list('/countdowns')).toEqual([{ ...countdown, yearly: false }]);
});

test('a deleted countdown leaves the other phones', async () => {
  const { parent, child } = await familyOfTwo();
  const countdown = await bodyOf(addCountdown(parent));
  const { cursor } = await child.sync();

  await parent.delete(`/countdowns/${countdown.id}`);

  expect((await child.sync(cursor)).removed).toEqual({ countdowns: [countdown.id] });
});
