import { addTask, approve, sendProof, undo } from '../../../../test/factories/tasks';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

async function sendPhotoAt({ server, parent, child }, instant) {
  await server.runUntil(instant);
  return bodyOf(sendProof(child, await bodyOf(addTask(parent, child))));
}

/** The ids of the photos that someone has been nudged about once the server has run until an instant. */
async function nudgesBy(person, instant) {
  await person.server.runUntil(instant);
  const nudges = (await person.pushes()).filter(({ title }) => title === 'Mia is still waiting');
  return nudges.map(({ link }) => link.id);
}

test('the nudge comes when a photo has waited a day', async () => {
  const family = await familyOfTwo();
  const photo = await sendPhotoAt(family, '2027-01-07T16:00Z');

  expect(await nudgesBy(family.parent, '2027-01-08T15:59Z')).toEqual([]);
  expect(await nudgesBy(family.parent, '2027-01-08T16:00Z')).toEqual([photo.id]);
});

test('it goes to the other parent too, and not to the child', async () => {
  const family = await familyOfFour();
  const photo = await sendPhotoAt(family, '2027-01-07T16:00Z');

  expect(await nudgesBy(family.otherParent, '2027-01-08T16:00Z')).toEqual([photo.id]);
  expect(await nudgesBy(family.child, '2027-01-08T16:00Z')).toEqual([]);
});

test('for a photo sent at night it waits for the family’s morning', async () => {
  const family = await familyOfTwo({ timezone: 'Asia/Tokyo' });
  const photo = await sendPhotoAt(family, '2027-01-07T21:00+09:00');

  expect(await nudgesBy(family.parent, '2027-01-09T08:59+09:00')).toEqual([]);
  expect(await nudgesBy(family.parent, '2027-01-09T09:00+09:00')).toEqual([photo.id]);
});

test('a server that comes back at night waits for the morning', async () => {
  const family = await familyOfTwo();
  const photo = await sendPhotoAt(family, '2027-01-07T16:00Z');

  expect(await nudgesBy(family.parent, '2027-01-09T03:00Z')).toEqual([]);
  expect(await nudgesBy(family.parent, '2027-01-09T09:00Z')).toEqual([photo.id]);
});

test('five photos that fall due on one day share one nudge, which opens the oldest', async () => {
  const family = await familyOfTwo();
  const oldest = await sendPhotoAt(family, '2027-01-07T16:00Z');
  for (const time of ['16:01', '16:05', '17:00', '19:00']) await sendPhotoAt(family, `2027-01-07T${time}Z`);

  await family.server.runUntil('2027-01-08T16:00Z');

  expect(await nudgesBy(family.parent, '2027-01-08T19:00Z')).toEqual([oldest.id]);
});

test('the next day’s photo gets its own nudge, and the first gets no second', async () => {
  const family = await familyOfTwo();
  const first = await sendPhotoAt(family, '2027-01-07T16:00Z');
  const second = await sendPhotoAt(family, '2027-01-08T10:00Z');

  await family.server.runUntil('2027-01-08T16:00Z');
  await family.server.runUntil('2027-01-09T10:00Z');

  expect(await nudgesBy(family.parent, '2027-01-20T12:00Z')).toEqual([first.id, second.id]);
});

test('a reviewed photo gets none', async () => {
  const family = await familyOfTwo();
  await approve(family.parent, await sendPhotoAt(family, '2027-01-07T16:00Z'));

  expect(await nudgesBy(family.parent, '2027-01-08T16:00Z')).toEqual([]);
});

test('a photo that an undo put back in the queue still gets one', async () => {
  const family = await familyOfTwo();
  const photo = await sendPhotoAt(family, '2027-01-07T16:00Z');
  await family.server.runUntil('2027-01-08T15:55Z');
  await approve(family.parent, photo);
  await family.server.runUntil('2027-01-08T16:01Z');

  await undo(family.parent, photo);

  expect(await nudgesBy(family.parent, '2027-01-08T16:02Z')).toEqual([photo.id]);
});
