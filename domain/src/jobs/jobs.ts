import { z } from 'zod';
import {
  dateField,
  idField,
  noteField,
  refusal,
  timeField,
  titleField,
  weekdayField,
  wholeNumber,
} from '../fields';
import { choreIconField, type ChoreIcon } from '../icons';
import { MAX_MEMBERS } from '../members';
import type { FamilyRecord } from '../records';
import type { ProofState, ProofStatus } from '../submissions';
import { weekdayOf, type PlainDate, type TimeOfDay } from '../time/dates';
import type { Instant } from '../time/instants';

export const MIN_WARN_HOURS = 1;
export const MAX_WARN_HOURS = 72;

export const jobErrors = {
  'not-a-monday': 'A week is named by its Monday.',
  'no-such-week': 'The job does not have that week, or not yet.',
  'not-your-turn': 'That week of the job belongs to another child.',
};

interface JobWording {
  title: string;
  icon: ChoreIcon;
  doneMeans: string | null;
}

export interface JobTiming {
  weekday: number;
  dueTime: TimeOfDay;
  warnHours: number;
}

/** The standing plan, from which every week from `planFrom` on can be worked out. */
export interface Job extends FamilyRecord, JobWording, JobTiming {
  /** The children who take turns, in order. */
  childIds: string[];
  /** The day on which the job is back. A week that is due before it is paused. */
  pausedUntil: PlainDate | null;
  /** The first week that follows the plan as it now stands. Earlier ones exist only as stored weeks. */
  planFrom: PlainDate;
  /** The place in `childIds` of the child who has the plan's first week that is not paused. */
  firstTurn: number;
  createdAt: Instant;
}

/** One week of a job. It holds all that shows of it, so later edits of the job leave it as it was. */
export interface JobWeek extends FamilyRecord, JobWording, ProofState {
  jobId: string;
  weekOf: PlainDate;
  childId: string;
  dueAt: Instant;
  warnAt: Instant;
  paused: boolean;
  excused: boolean;
  /** When the photo of the first try was taken. */
  firstPhotoAt: Instant | null;
  /** The due time or the verdict, whichever is later. Null while a photo waits, which keeps the week cached. */
  finishedAt: Instant | null;
}

/** A job as its routes answer it. The week's status, photo and comment are null for a sibling. */
export interface JobWithWeek extends Job, Pick<JobWeek, 'weekOf' | 'childId' | 'photoPath' | 'comment'> {
  status: ProofStatus | null;
}

export const weekOfField = dateField.refine((date) => weekdayOf(date) === 1, refusal('not-a-monday'));

const childIdsField = z
  .array(idField)
  .min(1)
  .max(MAX_MEMBERS)
  .overwrite((ids) => [...new Set(ids)]);

export const jobDetailsSchema = z.object({
  title: titleField,
  icon: choreIconField.optional(),
  doneMeans: noteField.optional(),
  childIds: childIdsField,
  weekday: weekdayField,
  dueTime: timeField,
  warnHours: wholeNumber(MIN_WARN_HOURS, MAX_WARN_HOURS),
});

/** `childId` has the first turn, in a new job and in an edit. */
export const newJobSchema = jobDetailsSchema
  .partial({ childIds: true })
  .extend({ id: idField, childId: idField });

export const jobEditSchema = jobDetailsSchema
  .extend({ childId: idField, pausedUntil: dateField.nullable() })
  .partial();

export const jobWeekEditSchema = z.object({ excused: z.boolean() });

export type NewJob = z.output<typeof newJobSchema>;
export type JobEdit = z.output<typeof jobEditSchema>;
export type JobWeekEdit = z.output<typeof jobWeekEditSchema>;
