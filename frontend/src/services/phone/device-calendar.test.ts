import { createCalendar, ExpoCalendar, getCalendars, getSourcesSync } from 'expo-calendar';
import { deleteEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { deviceCalendar } from './device-calendar';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: jest.fn() },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(async () => ({ id: 'new' })),
  getCalendarPermissions: async () => ({ granted: false }),
  getCalendars: jest.fn(),
  getSourcesSync: jest.fn(),
  requestCalendarPermissions: async () => ({ granted: false }),
}));

jest.mock('expo-calendar/legacy', () => ({ deleteEventAsync: jest.fn() }));

function phoneWithCalendars() {
  const ownerAccount = Platform.select({ android: 'Duckrow' });
  const ours = { id: 'ours', title: 'Duckrow', ownerAccount, delete: jest.fn() };
  const work = { id: 'work', title: 'Work', delete: jest.fn() };
  getCalendars.mockResolvedValue([work, ours]);
  return { ours, work };
}

async function eventWrittenFor(when) {
  const createEvent = jest.fn(async () => ({ id: 'event' }));
  ExpoCalendar.get.mockResolvedValue({ createEvent });
  await deviceCalendar.createEvent('ours', { title: 'Half term', when });
  return createEvent.mock.lastCall[0];
}

test.each(['requestAccess', 'hasAccess'])('%s reports a refusal', async (method) => {
  expect(await deviceCalendar[method]()).toBe(false);
});

test("only the app's own calendars are listed", async () => {
  phoneWithCalendars();

  expect(await deviceCalendar.listOwnCalendars()).toEqual(['ours']);
});

test('listing calendars leaves Reminders alone', async () => {
  phoneWithCalendars();

  await deviceCalendar.listOwnCalendars();

  expect(getCalendars).toHaveBeenLastCalledWith('event');
});

test("the app's own calendar can be deleted", async () => {
  const { ours } = phoneWithCalendars();

  await deviceCalendar.deleteCalendar('ours');

  expect(ours.delete).toHaveBeenCalled();
});

test('another calendar is never deleted', async () => {
  const { work } = phoneWithCalendars();

  await deviceCalendar.deleteCalendar('work');

  expect(work.delete).not.toHaveBeenCalled();
});

test('a new calendar has what its platform requires', async () => {
  await deviceCalendar.createCalendar();

  expect(createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Duckrow', entityType: 'event' },
      android: {
        title: 'Duckrow',
        ownerAccount: 'Duckrow',
        accessLevel: 'owner',
        source: { isLocalAccount: true, name: 'Duckrow' },
      },
    }),
  );
});

if (Platform.OS === 'ios') {
  const gmail = { id: 'gmail', name: 'Gmail', type: 'caldav' };
  const local = { id: 'local', name: 'Default', type: 'local' };
  const iCloud = { id: 'icloud', name: 'iCloud', type: 'caldav' };

  test.each([
    ['icloud', [gmail, local, iCloud]],
    ['local', [gmail, local]],
  ])('a calendar that the default account refuses goes to the %s one', async (sourceId, sources) => {
    createCalendar.mockRejectedValueOnce(new Error('That account does not allow calendars to be added.'));
    getSourcesSync.mockReturnValue(sources);

    await deviceCalendar.createCalendar();

    expect(createCalendar.mock.lastCall[0].sourceId).toBe(sourceId);
  });
}

test('an event with a time is written at its instants', async () => {
  const event = await eventWrittenFor({
    startsAt: '2027-03-04T15:00:00.000Z',
    endsAt: '2027-03-04T15:30:00.000Z',
  });

  expect(event).toEqual({
    title: 'Half term',
    startDate: new Date('2027-03-04T15:00Z'),
    endDate: new Date('2027-03-04T15:30Z'),
  });
});

test('whole days are local days on iOS, and run between UTC midnights on Android', async () => {
  const event = await eventWrittenFor({ firstDay: '2027-02-22', lastDay: '2027-02-28' });

  expect(event).toMatchObject(
    Platform.select({
      ios: { allDay: true, startDate: new Date(2027, 1, 22, 12), endDate: new Date(2027, 1, 28, 12) },
      android: {
        allDay: true,
        startDate: new Date('2027-02-22T00:00Z'),
        endDate: new Date('2027-03-01T00:00Z'),
        timeZone: 'UTC',
      },
    }),
  );
});

test('an event that the user has deleted already is no error', async () => {
  deleteEventAsync.mockRejectedValueOnce(
    Object.assign(new Error('Not deleted'), { code: 'E_EVENT_NOT_DELETED' }),
  );

  await expect(deviceCalendar.deleteEvent('event')).resolves.toBeUndefined();
});

test('deleting an event without access is an error', async () => {
  deleteEventAsync.mockRejectedValueOnce(new Error('No permission'));

  await expect(deviceCalendar.deleteEvent('event')).rejects.toThrow('No permission');
});
