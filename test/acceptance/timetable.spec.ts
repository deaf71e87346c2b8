import { expect, test } from '../browser/fixtures';
import { addTimetableDay } from '../factories/planner';
import { bodyOf, joinAsChild } from '../server/people';

async function editMonday(phone) {
  await phone.tap('School bag');
  await phone.row('Monday').click();
}

test('the child sees what a parent has put in Monday’s bag', async ({ parent, child, openPhone }) => {
  const [mum, mia] = await Promise.all([openPhone(parent), openPhone(child)]);
  await editMonday(mum);
  await mum.fill({ 'Something to pack': 'Recorder' });
  await mum.tap('Add to the bag');
  await mum.tap('Save bag');

  await mia.tap('School bag');

  await expect(mia.text('Recorder')).toBeVisible();
  await expect(mia.text('Reminder at 19:00 the evening before')).toBeVisible();
});

test('an item that is typed but not yet added is saved too', async ({ parent, child, openPhone }) => {
  await bodyOf(addTimetableDay(parent, child));
  const mum = await openPhone(parent);
  await editMonday(mum);

  await mum.fill({ 'Something to pack': 'Recorder' });
  await mum.tap('Save bag');

  await expect.poll(() => parent.list('/timetable-days')).toMatchObject([{ items: ['PE kit', 'Recorder'] }]);
});

test('an item can be taken out of the bag', async ({ parent, child, openPhone }) => {
  await bodyOf(addTimetableDay(parent, child, { items: ['PE kit', 'Recorder'] }));
  const mum = await openPhone(parent);
  await editMonday(mum);

  await mum.tap('Take out: PE kit');
  await mum.tap('Save bag');

  await expect.poll(() => parent.list('/timetable-days')).toMatchObject([{ items: ['Recorder'] }]);
});

test('a day that someone else fills in meanwhile keeps both lists', async ({ parent, child, openPhone }) => {
  const mum = await openPhone(parent);
  await editMonday(mum);
  await mum.fill({ 'Something to pack': 'Recorder' });

  await bodyOf(addTimetableDay(parent, child));
  await mum.tap('Save bag');

  await expect.poll(() => parent.list('/timetable-days')).toMatchObject([{ items: ['PE kit', 'Recorder'] }]);
});

test('the editor says that a time before noon rings that same morning', async ({
  parent,
  child,
  openPhone,
}) => {
  await bodyOf(addTimetableDay(parent, child));
  const mum = await openPhone(parent);
  await editMonday(mum);

  await mum.pick('Reminder time', '07:30');

  await expect(mum.text('Reminder at 07:30 that morning')).toBeVisible();
});

test('a tapped bag reminder opens the timetable of the child whom it is for', async ({
  parent,
  child,
  openPhone,
}) => {
  await bodyOf(addTimetableDay(parent, child));
  const day = await bodyOf(addTimetableDay(parent, await joinAsChild(parent, 'Zoe'), { items: ['Violin'] }));
  const mum = await openPhone(parent);

  await mum.tapNotification({ link: { kind: 'timetable', id: day.id } });

  await expect(mum.text('Violin')).toBeVisible();
});
