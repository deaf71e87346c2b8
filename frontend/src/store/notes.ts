import type { Instant } from '@duckrow/domain/time/instants';
import type { Storage } from '../services/storage';
import { readJson, storageKey, writeJson } from './stored-json';

const NOTES_KEY = storageKey('notes');

/** What this phone alone remembers for the member who is signed in. */
export interface PhoneNotes {
  celebratedApprovalIds: string[];
  celebratedCompetitionIds: string[];
  syncsCalendar: boolean;
  /** Set by signing in with a code, which allows a new password without the old one. */
  mayResetPasswordUntil: Instant | null;
}

export const NO_NOTES: PhoneNotes = {
  celebratedApprovalIds: [],
  celebratedCompetitionIds: [],
  syncsCalendar: false,
  mayResetPasswordUntil: null,
};

export async function loadNotes(storage: Storage): Promise<PhoneNotes> {
  return { ...NO_NOTES, ...(await readJson<PhoneNotes>(storage, NOTES_KEY)) };
}

export function saveNotes(storage: Storage, notes: PhoneNotes): Promise<void> {
  return writeJson(storage, NOTES_KEY, notes);
}

export function clearNotes(storage: Storage): Promise<void> {
  return storage.removeItem(NOTES_KEY);
}
