import type { Client } from '../client';
import type { Mirror } from '../mirrors/mirror';
import { viewpointOf } from '../mirrors/viewpoint';
import { openLinkedCalendar, removeLinkedCalendar, writeEvents } from './calendar-link';
import { forgetStopReason, stopCalendarSync } from './calendar-switch';
import { planEvents } from './device-events';

export function createCalendarMirror(client: Client): Mirror {
  const { services, store } = client;

  async function update(): Promise<void> {
    if (!store.getState().notes.syncsCalendar) return removeLinkedCalendar(services);
    if (!(await services.calendar.hasAccess())) return stopCalendarSync(client, 'denied');

    const opened = await openLinkedCalendar(services);
    if (typeof opened === 'string') return stopCalendarSync(client, opened);
    await writeEvents(services, opened, planEvents(viewpointOf(client)));
  }

  async function clear(): Promise<void> {
    await forgetStopReason(services.storage);
    await removeLinkedCalendar(services);
  }

  return { update, clear };
}
