import type { PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';

export interface DeviceEvent {
  title: string;
  /** A run of whole days includes both ends. */
  when: { startsAt: Instant; endsAt: Instant } | { firstDay: PlainDate; lastDay: PlainDate };
}

/** A calendar of the app's own among the phone's. No other calendar is read or written. */
export interface DeviceCalendar {
  requestAccess: () => Promise<boolean>;
  hasAccess: () => Promise<boolean>;
  /** The ids of the calendars that the app has made, an earlier install's included. */
  listOwnCalendars: () => Promise<string[]>;
  createCalendar: () => Promise<string>;
  deleteCalendar: (calendarId: string) => Promise<void>;
  createEvent: (calendarId: string, event: DeviceEvent) => Promise<string>;
  /** Does nothing if the user has deleted the event already. */
  deleteEvent: (eventId: string) => Promise<void>;
}
