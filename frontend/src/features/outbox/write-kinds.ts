import type { WriteKinds } from './write-kind';
import { achievementWrites, type AchievementWrites } from './writes/achievement-writes';
import { bookWrites, type BookWrites } from './writes/book-writes';
import { competitionWrites, type CompetitionWrites } from './writes/competition-writes';
import { countdownWrites, type CountdownWrites } from './writes/countdown-writes';
import { deadlineWrites, type DeadlineWrites } from './writes/deadline-writes';
import { familyWrites, type FamilyWrites } from './writes/family-writes';
import { jobWrites, type JobWrites } from './writes/job-writes';
import { periodWrites, type PeriodWrites } from './writes/period-writes';
import { proofWrites, type ProofWrites } from './writes/proof-writes';
import { reminderWrites, type ReminderWrites } from './writes/reminder-writes';
import { taskWrites, type TaskWrites } from './writes/task-writes';
import { timetableWrites, type TimetableWrites } from './writes/timetable-writes';

/** The input of each kind of write, by its name. */
export type WriteInputs = AchievementWrites &
  BookWrites &
  CompetitionWrites &
  CountdownWrites &
  DeadlineWrites &
  FamilyWrites &
  JobWrites &
  PeriodWrites &
  ProofWrites &
  ReminderWrites &
  TaskWrites &
  TimetableWrites;

export type WriteName = keyof WriteInputs;

export const WRITE_KINDS: WriteKinds<WriteInputs> = {
  ...achievementWrites,
  ...bookWrites,
  ...competitionWrites,
  ...countdownWrites,
  ...deadlineWrites,
  ...familyWrites,
  ...jobWrites,
  ...periodWrites,
  ...proofWrites,
  ...reminderWrites,
  ...taskWrites,
  ...timetableWrites,
};
