import type { ChoreIcon } from '../icons';
import type { FamilyRecord } from '../records';
import type { ProofState } from '../submissions';
import type { PlainDate, TimeOfDay } from '../time/dates';
import type { Instant } from '../time/instants';

export const jobErrors = {};

export interface Job extends FamilyRecord {
  title: string;
  icon: ChoreIcon;
  doneMeans: string | null;
  /** The children who take turns, in order. */
  childIds: string[];
  weekday: number;
  dueTime: TimeOfDay;
  warnHours: number;
}

export interface JobWeek extends FamilyRecord, ProofState {
  jobId: string;
  weekOf: PlainDate;
  childId: string;
  dueAt: Instant;
  warnAt: Instant;
}
