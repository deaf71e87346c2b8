import type { DeviceEvent } from '../../services/device-calendar';
import type { Services } from '../../services/services';
import { readJson, storageKey, writeJson } from '../../store/stored-json';
import type { StopReason } from './calendar-switch';

const LINK_KEY = storageKey('calendar-link');

/** This phone's record of the calendar that it writes to. It never leaves the phone. */
interface CalendarLink {
  deviceCalendarId: string;
  /** The id of each event, by its key in the plan. */
  itemMap: Record<string, string>;
  /** False while the calendar may hold other events than the map says. */
  isTrusted: boolean;
}

function readLink({ storage }: Services): Promise<CalendarLink | null> {
  return readJson<CalendarLink>(storage, LINK_KEY);
}

function saveLink({ storage }: Services, link: CalendarLink): Promise<void> {
  return writeJson(storage, LINK_KEY, link);
}

/** Whatever an earlier install, an interrupted run or another device has left would show as duplicates. */
async function startAfresh(services: Services): Promise<CalendarLink | StopReason> {
  const { calendar } = services;
  for (const id of await calendar.listOwnCalendars()) await calendar.deleteCalendar(id);
  const deviceCalendarId = await calendar.createCalendar().catch(() => null);
  if (deviceCalendarId === null) return 'calendar-refused';

  const link = { deviceCalendarId, itemMap: {}, isTrusted: true };
  await saveLink(services, link);
  return link;
}

/**
 * The link to write through, or why there is none. A calendar that has gone is not made again unasked: another
 * device on the same iCloud account may have replaced it, and the two would go on deleting each other's.
 */
export async function openLinkedCalendar(services: Services): Promise<CalendarLink | StopReason> {
  const link = await readLink(services);
  if (!link?.isTrusted) return startAfresh(services);
  return (await services.calendar.listOwnCalendars()).includes(link.deviceCalendarId)
    ? link
    : 'calendar-gone';
}

export async function writeEvents(
  services: Services,
  link: CalendarLink,
  planned: Map<string, DeviceEvent>,
): Promise<void> {
  const itemMap = new Map(Object.entries(link.itemMap));
  const unwanted = [...itemMap].filter(([key]) => !planned.has(key));
  const missing = [...planned].filter(([key]) => !itemMap.has(key));
  if (unwanted.length + missing.length === 0) return;

  await saveLink(services, { ...link, isTrusted: false });
  for (const [key, eventId] of unwanted) {
    await services.calendar.deleteEvent(eventId);
    itemMap.delete(key);
  }
  for (const [key, event] of missing) {
    itemMap.set(key, await services.calendar.createEvent(link.deviceCalendarId, event));
  }
  await saveLink(services, { ...link, itemMap: Object.fromEntries(itemMap), isTrusted: true });
}

/** Removes this phone's calendar and no other. Without access, only its id is kept, for a later try. */
export async function removeLinkedCalendar(services: Services): Promise<void> {
  const link = await readLink(services);
  if (!link) return;
  await saveLink(services, { ...link, itemMap: {}, isTrusted: false });
  if (!(await services.calendar.hasAccess())) return;
  await services.calendar.deleteCalendar(link.deviceCalendarId);
  await services.storage.removeItem(LINK_KEY);
}
