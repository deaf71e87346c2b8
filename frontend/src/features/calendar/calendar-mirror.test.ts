import { addDeadline } from '../../../../test/factories/planner';
import { phoneOf } from '../../../../test/phone/fake-phone';
import { bodyOf, familyOfTwo } from '../../../../test/server/people';
import { readStopReason, switchCalendarSync } from './calendar-switch';

const DENTIST = 'Dentist';
const FRACTIONS = 'Maths · Fractions · Test';

const titlesOn = (phone) => phone.services.calendar.listEvents().map(({ title }) => title);

async function switchOf(phone) {
  return { isOn: phone.state().notes.syncsCalendar, reason: await readStopReason(phone.services.storage) };
}

async function turnSync(phone, isOn) {
  await switchCalendarSync(phone.client, isOn);
  await phone.client.catchUp();
}

/** Mia's phone, with a dentist's visit of her own in its calendar and a test in the app. */
async function phoneWithTest() {
  const { parent, child } = await familyOfTwo();
  const deadline = await bodyOf(addDeadline(parent, child));
  const phone = await phoneOf(child);
  const { calendar } = phone.services;
  await calendar.addPersonalEvent({
    title: DENTIST,
    when: { firstDay: '2027-01-11', lastDay: '2027-01-11' },
  });
  return { parent, child, deadline, phone, calendar };
}

async function syncingPhone() {
  const setUp = await phoneWithTest();
  await turnSync(setUp.phone, true);
  return setUp;
}

test('nothing is written until sync is turned on', async () => {
  const { phone } = await phoneWithTest();

  expect(titlesOn(phone)).toEqual([DENTIST]);
});

test('turning sync on writes the items', async () => {
  const { phone } = await syncingPhone();

  expect(titlesOn(phone)).toEqual([DENTIST, FRACTIONS]);
});

test('a test that a parent deletes goes at the next sync, and personal events stay', async () => {
  const { parent, deadline, phone } = await syncingPhone();
  await bodyOf(parent.delete(`/deadlines/${deadline.id}`));

  await phone.restart();
  await phone.client.catchUp();

  expect(titlesOn(phone)).toEqual([DENTIST]);
});

test('an event moves when its test is moved on another phone', async () => {
  const { parent, deadline, phone, calendar } = await syncingPhone();
  const dueAt = '2027-01-11T14:00:00.000Z';

  await bodyOf(parent.patch(`/deadlines/${deadline.id}`, { dueAt }));
  await phone.client.catchUp();

  expect(calendar.listEvents()).toMatchObject([{ title: DENTIST }, { when: { startsAt: dueAt } }]);
});

test('an event that has not changed is not written again', async () => {
  const { phone, calendar } = await syncingPhone();
  const createEvent = jest.spyOn(calendar, 'createEvent');

  await phone.restart();
  await phone.client.catchUp();

  expect(createEvent).not.toHaveBeenCalled();
});

test('a reinstall makes no duplicates', async () => {
  const { child, phone, calendar } = await syncingPhone();
  await phone.client.close();
  const reinstalled = await phoneOf(child, { calendar });

  await turnSync(reinstalled, true);

  expect(titlesOn(reinstalled)).toEqual([DENTIST, FRACTIONS]);
});

test('an app killed between writing an event and noting it makes no duplicates', async () => {
  const { phone, calendar } = await phoneWithTest();
  const createEvent = calendar.createEvent.bind(calendar);
  const dying = jest.spyOn(calendar, 'createEvent').mockImplementation(async (...details) => {
    await createEvent(...details);
    throw new Error('Killed');
  });
  await turnSync(phone, true);
  dying.mockRestore();

  await phone.restart();
  await phone.client.catchUp();

  expect(titlesOn(phone)).toEqual([DENTIST, FRACTIONS]);
});

test('turning sync off removes the calendar', async () => {
  const { phone, calendar } = await syncingPhone();

  await turnSync(phone, false);

  expect(await calendar.listOwnCalendars()).toEqual([]);
});

test('signing out removes the events', async () => {
  const { phone } = await syncingPhone();

  await phone.client.session.signOut();

  expect(titlesOn(phone)).toEqual([DENTIST]);
});

test('sync turns off, with the reason, on a phone that takes no new calendar', async () => {
  const { phone, calendar } = await phoneWithTest();
  jest.spyOn(calendar, 'createCalendar').mockRejectedValue(new Error('No account allows it'));

  await turnSync(phone, true);

  expect(await switchOf(phone)).toEqual({ isOn: false, reason: 'calendar-refused' });
});

test('turning sync on again after access has come back makes no duplicates', async () => {
  const { phone, calendar } = await syncingPhone();
  calendar.isDenied = true;
  await phone.client.catchUp();
  calendar.isDenied = false;

  await turnSync(phone, true);

  expect(titlesOn(phone)).toEqual([DENTIST, FRACTIONS]);
});

describe('without access', () => {
  test('sync stays off, with the reason', async () => {
    const { phone, calendar } = await phoneWithTest();
    calendar.isDenied = true;

    await turnSync(phone, true);

    expect(await switchOf(phone)).toEqual({ isOn: false, reason: 'denied' });
  });

  test('sync that was on turns off, with the reason', async () => {
    const { phone, calendar } = await syncingPhone();
    calendar.isDenied = true;

    await phone.client.catchUp();

    expect(await switchOf(phone)).toEqual({ isOn: false, reason: 'denied' });
  });

  test('signing out still leaves no title in the app’s storage', async () => {
    const { phone, calendar } = await syncingPhone();
    calendar.isDenied = true;

    await phone.client.session.signOut();

    expect([...phone.services.storage.rows.values()].join()).not.toContain('Fractions');
  });
});

describe('a second device that shares the calendars', () => {
  test('takes over when its sync is turned on, and the first stands down', async () => {
    const { child, phone, calendar } = await syncingPhone();
    await turnSync(await phoneOf(child, { calendar }), true);
    const calendarsOfSecond = await calendar.listOwnCalendars();

    await phone.client.catchUp();

    expect(await calendar.listOwnCalendars()).toEqual(calendarsOfSecond);
    expect(await switchOf(phone)).toEqual({ isOn: false, reason: 'calendar-gone' });
  });

  test('leaves the first one’s calendar alone when it signs out', async () => {
    const { child, phone, calendar } = await syncingPhone();
    const tablet = await phoneOf(child, { calendar });

    await tablet.client.session.signOut();

    expect(titlesOn(phone)).toEqual([DENTIST, FRACTIONS]);
  });
});
