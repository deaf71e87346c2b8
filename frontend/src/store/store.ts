import type { Family } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import type { Instant } from '@duckrow/domain/time/instants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QueuedWrite } from '../features/outbox/queued-write';
import { EMPTY_SNAPSHOT, type Snapshot } from './cache';
import { NO_NOTES, type PhoneNotes } from './notes';
import { findRecord, type Records } from './records';

export interface Session {
  token: string;
  /** Null until the account has created or joined a family. */
  memberId: string | null;
}

export interface AppState extends Snapshot {
  session: Session | null;
  /** What screens show: the confirmed records with the outbox laid over them. */
  records: Records;
  /** The signed-in member's writes, oldest first. */
  outbox: QueuedWrite[];
  /** Writes that wait for someone who is no longer signed in on this phone. */
  strandedWrites: QueuedWrite[];
  notes: PhoneNotes;
  isOffline: boolean;
  /** The last try at sending the outbox failed, and the next is waiting. */
  isSendingStalled: boolean;
  notificationTrouble: 'denied' | 'push-failed' | null;
  /** The time that screens show things by. It is at most a minute old. */
  now: Instant;
}

export type Store = StoreApi<AppState>;

export const SIGNED_OUT: Omit<AppState, 'now' | 'strandedWrites'> = {
  ...EMPTY_SNAPSHOT,
  session: null,
  records: {},
  outbox: [],
  notes: NO_NOTES,
  isOffline: false,
  isSendingStalled: false,
  notificationTrouble: null,
};

export function createAppStore(now: Instant): Store {
  return createStore<AppState>(() => ({ ...SIGNED_OUT, strandedWrites: [], now }));
}

export function selectMe({ records, session }: AppState): Member | undefined {
  return findRecord(records, 'members', session?.memberId);
}

export function selectFamily(state: AppState): Family | undefined {
  return findRecord(state.records, 'families', selectMe(state)?.familyId);
}

export function selectMayResetPassword({ notes, now }: AppState): boolean {
  return notes.mayResetPasswordUntil !== null && now < notes.mayResetPasswordUntil;
}
