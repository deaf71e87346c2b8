import type { Storage } from '../../services/storage';
import { readJson, storageKey, writeJson } from '../../store/stored-json';
import type { Client } from '../client';

const STOP_REASON_KEY = storageKey('calendar-stop-reason');

export type StopReason = 'denied' | 'calendar-refused' | 'calendar-gone';

/** Why the sync turned itself off, if it did. */
export function readStopReason(storage: Storage): Promise<StopReason | null> {
  return readJson<StopReason>(storage, STOP_REASON_KEY);
}

export function forgetStopReason(storage: Storage): Promise<void> {
  return storage.removeItem(STOP_REASON_KEY);
}

export async function stopCalendarSync(client: Client, reason: StopReason): Promise<void> {
  await writeJson(client.services.storage, STOP_REASON_KEY, reason);
  await client.note({ syncsCalendar: false });
}

/** The member's own choice. Turning it on asks for access, and without that it stays off. */
export async function switchCalendarSync(client: Client, isOn: boolean): Promise<void> {
  const { calendar, storage } = client.services;
  if (isOn && !(await calendar.requestAccess())) return stopCalendarSync(client, 'denied');
  await forgetStopReason(storage);
  await client.note({ syncsCalendar: isOn });
}
