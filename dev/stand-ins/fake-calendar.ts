import type { DeviceCalendar, DeviceEvent } from '@duckrow/frontend/src/services/device-calendar';

const PERSONAL_CALENDAR_ID = 'personal';

/** A phone's calendars in memory: the user's personal one, and those that the app makes. */
export class FakeCalendar implements DeviceCalendar {
  isDenied = false;
  private readonly calendars = new Map([[PERSONAL_CALENDAR_ID, new Map<string, DeviceEvent>()]]);
  private lastId = 0;

  /** What the phone's calendar app would show. */
  listEvents(): DeviceEvent[] {
    return [...this.calendars.values()].flatMap((events) => [...events.values()]);
  }

  addPersonalEvent(event: DeviceEvent): Promise<string> {
    return this.createEvent(PERSONAL_CALENDAR_ID, event);
  }

  requestAccess(): Promise<boolean> {
    return this.hasAccess();
  }

  async hasAccess(): Promise<boolean> {
    return !this.isDenied;
  }

  async listOwnCalendars(): Promise<string[]> {
    return [...this.calendars.keys()].filter((id) => id !== PERSONAL_CALENDAR_ID);
  }

  async createCalendar(): Promise<string> {
    const id = this.newId();
    this.calendars.set(id, new Map());
    return id;
  }

  async deleteCalendar(calendarId: string): Promise<void> {
    this.calendars.delete(calendarId);
  }

  async createEvent(calendarId: string, event: DeviceEvent): Promise<string> {
    const events = this.calendars.get(calendarId);
    if (!events) throw new Error('There is no such calendar');
    const id = this.newId();
    events.set(id, event);
    return id;
  }

  async deleteEvent(eventId: string): Promise<void> {
    for (const events of this.calendars.values()) events.delete(eventId);
  }

  private newId(): string {
    this.lastId += 1;
    return String(this.lastId);
  }
}
