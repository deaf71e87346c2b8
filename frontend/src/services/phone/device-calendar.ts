import { shiftDate, toLocalNoon } from '@duckrow/domain/time/dates';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { deleteEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { tones } from '../../theme/colors';
import type { DeviceCalendar, DeviceEvent } from '../device-calendar';

const NAME = 'Duckrow';
const COLOR = tones.rose.solid;

type EventTimes = Parameters<ExpoCalendar['createEvent']>[0];

async function findOwnCalendars(): Promise<ExpoCalendar[]> {
  // Without the type, iOS would demand access to Reminders too.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // On Android ours are under an account of our own. iOS keeps no mark of who made a calendar.
  return calendars.filter(
    (calendar) => (Platform.OS === 'ios' ? calendar.title : calendar.ownerAccount) === NAME,
  );
}

function createOnAndroid(): Promise<ExpoCalendar> {
  return createCalendar({
    title: NAME,
    name: NAME,
    color: COLOR,
    ownerAccount: NAME,
    accessLevel: CalendarAccessLevel.OWNER,
    source: { isLocalAccount: true, name: NAME, type: SourceType.LOCAL },
  });
}

async function createOnIos(): Promise<ExpoCalendar> {
  const details = { title: NAME, color: COLOR, entityType: EntityTypes.EVENT };
  try {
    return await createCalendar(details);
  } catch (error) {
    // The default calendar's account may take no new calendars.
    const sources = getSourcesSync();
    const source =
      sources.find(({ name }) => name === 'iCloud') ?? sources.find(({ type }) => type === 'local');
    if (!source) throw error;
    return createCalendar({ ...details, sourceId: source.id });
  }
}

function toEventTimes(when: DeviceEvent['when']): EventTimes {
  if ('startsAt' in when) return { startDate: new Date(when.startsAt), endDate: new Date(when.endsAt) };
  if (Platform.OS === 'ios') {
    return { allDay: true, startDate: toLocalNoon(when.firstDay), endDate: toLocalNoon(when.lastDay) };
  }
  // Android's whole days run from midnight to midnight in UTC, whatever the phone's zone.
  return {
    allDay: true,
    startDate: new Date(`${when.firstDay}T00:00:00Z`),
    endDate: new Date(`${shiftDate(when.lastDay, 1)}T00:00:00Z`),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

/** Android rejects when there was no event to delete. */
function isAlreadyDeleted(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'E_EVENT_NOT_DELETED';
}

export const deviceCalendar: DeviceCalendar = {
  requestAccess: async () => (await requestCalendarPermissions()).granted,
  hasAccess: async () => (await getCalendarPermissions()).granted,
  listOwnCalendars: async () => (await findOwnCalendars()).map(({ id }) => id),
  createCalendar: async () => (await (Platform.OS === 'ios' ? createOnIos() : createOnAndroid())).id,

  async deleteCalendar(calendarId) {
    const calendars = await findOwnCalendars();
    await calendars.find(({ id }) => id === calendarId)?.delete();
  },

  async createEvent(calendarId, { title, when }) {
    const calendar = await ExpoCalendar.get(calendarId);
    return (await calendar.createEvent({ title, ...toEventTimes(when) })).id;
  },

  async deleteEvent(eventId) {
    try {
      // On iOS an event's `id` is its calendar item identifier, which only the legacy call looks up by.
      await deleteEventAsync(eventId);
    } catch (error) {
      if (!isAlreadyDeleted(error)) throw error;
    }
  },
};
