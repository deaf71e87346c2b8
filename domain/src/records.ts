import type { Achievement } from './achievements';
import type { Book } from './books';
import type { Competition, PointEntry } from './competitions/competitions';
import type { Countdown } from './countdowns';
import type { Deadline } from './deadlines';
import type { Family } from './families';
import type { Job, JobWeek } from './jobs/jobs';
import type { Member } from './members';
import type { TermPeriod } from './periods';
import type { Reminder } from './reminders';
import type { Submission } from './submissions';
import type { Task } from './tasks';
import type { Instant } from './time/instants';
import type { TimetableDay } from './timetable';

export interface FamilyRecord {
  id: string;
  familyId: string;
}

/** Who makes a record, and when. The server and a phone that is offline build the same record from it. */
export interface Origin {
  family: Family;
  member: Member;
  now: Instant;
}

/** The record that each collection of the change feed holds. */
export interface RecordTypes {
  families: Family;
  members: Member;
  tasks: Task;
  submissions: Submission;
  jobs: Job;
  jobWeeks: JobWeek;
  competitions: Competition;
  pointEntries: PointEntry;
  termPeriods: TermPeriod;
  reminders: Reminder;
  timetableDays: TimetableDay;
  deadlines: Deadline;
  books: Book;
  achievements: Achievement;
  countdowns: Countdown;
}

export const COLLECTION_NAMES = [
  'families',
  'members',
  'tasks',
  'submissions',
  'jobs',
  'jobWeeks',
  'competitions',
  'pointEntries',
  'termPeriods',
  'reminders',
  'timetableDays',
  'deadlines',
  'books',
  'achievements',
  'countdowns',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };
