import { randomUUID } from 'node:crypto';
import { addTimetableDay, wokenBy } from '../../../../test/factories/planner';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

const manyItems = (count) => Array.from({ length: count }, (_, index) => `Item ${index}`);

async function mondaySetByBothParents(mums = {}, dads = {}) {
  const family = await familyOfFour();
  const dadsDay = { id: randomUUID(), items: ['Recorder'], ...dads };
  const day = await bodyOf(addTimetableDay(family.parent, family.child, { items: ['PE kit'], ...mums }));
  const response = await addTimetableDay(family.otherParent, family.child, dadsDay);
  return { ...family, day, dadsDay, response };
}

describe('setting a day', () => {
  test('its reminder is at 19:00 unless a time is given', async () => {
    const { parent, child } = await familyOfTwo();

    await addTimetableDay(parent, child);

    expect(await child.list('/timetable-days')).toMatchObject([{ remindAt: '19:00' }]);
  });

  test('a sibling does not see it', async () => {
    const { parent, child, sibling } = await familyOfFour();

    await bodyOf(addTimetableDay(parent, child));

    expect(await sibling.list('/timetable-days')).toEqual([]);
  });

  test('it wakes the child’s phone', async () => {
    const { parent, child } = await familyOfTwo();

    expect(await wokenBy(addTimetableDay(parent, child), [parent, child])).toEqual(['Mia']);
  });

  test('Saturday is not a school day', async () => {
    const { parent, child } = await familyOfTwo();

    expect((await addTimetableDay(parent, child, { weekday: 6 })).status).toBe(400);
  });

  test('a 51st item is refused', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addTimetableDay(parent, child, { items: manyItems(51) });

    expect(response.body.error.code).toBe('bag-limit');
  });

  test('an edit of the items replaces them and keeps the time', async () => {
    const { parent, child } = await familyOfTwo();
    const day = await bodyOf(addTimetableDay(parent, child, { remindAt: '07:30' }));

    const edited = await bodyOf(parent.patch(`/timetable-days/${day.id}`, { items: ['Apron'] }));

    expect(edited).toEqual({ ...day, items: ['Apron'] });
  });

  test('it goes when its child leaves', async () => {
    const { parent, child } = await familyOfTwo();
    const day = await bodyOf(addTimetableDay(parent, child));
    const { cursor } = await parent.sync();

    await bodyOf(child.delete('/me'));

    expect((await parent.sync(cursor)).removed.timetableDays).toEqual([day.id]);
  });
});

describe('two parents set the same weekday offline', () => {
  test('one day holds the items of both', async () => {
    const { child, day } = await mondaySetByBothParents();

    expect(await child.list('/timetable-days')).toEqual([{ ...day, items: ['PE kit', 'Recorder'] }]);
  });

  test('an item that both listed is packed once', async () => {
    const { response } = await mondaySetByBothParents({}, { items: ['pe kit'] });

    expect(response.body.items).toEqual(['PE kit']);
  });

  test('a chosen time is not overwritten by the default', async () => {
    const { response } = await mondaySetByBothParents({ remindAt: '07:30' }, { remindAt: '19:00' });

    expect(response.body.remindAt).toBe('07:30');
  });

  test('of two chosen times the later to arrive wins', async () => {
    const { response } = await mondaySetByBothParents({ remindAt: '07:30' }, { remindAt: '18:00' });

    expect(response.body.remindAt).toBe('18:00');
  });

  test('the second parent’s queued edit changes only their own items', async () => {
    const { otherParent, dadsDay } = await mondaySetByBothParents();

    const edited = await bodyOf(otherParent.patch(`/timetable-days/${dadsDay.id}`, { items: ['Flute'] }));

    expect(edited.items).toEqual(['PE kit', 'Flute']);
  });

  test('sending the second create again does not bring back a removed item', async () => {
    const { parent, otherParent, child, day, dadsDay } = await mondaySetByBothParents();
    await parent.patch(`/timetable-days/${day.id}`, { items: ['PE kit'] });

    await bodyOf(addTimetableDay(otherParent, child, dadsDay));

    expect(await child.list('/timetable-days')).toEqual([day]);
  });

  test('lists too long to join are refused rather than cut short', async () => {
    const { response } = await mondaySetByBothParents({ items: manyItems(50) });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'bag-limit' } } });
  });
});
