import type { CollectionName } from '@duckrow/domain/records';
import { achievementSource } from './achievements/achievements.repository';
import { bookSource } from './books/books.repository';
import { competitionSource } from './competitions/competitions.repository';
import { countdownSource } from './countdowns/countdowns.repository';
import { deadlineSource } from './deadlines/deadlines.repository';
import { familySource } from './families/families.repository';
import { jobWeekSource } from './job-weeks/job-weeks.repository';
import { jobSource } from './jobs/jobs.repository';
import { memberSource } from './members/members.repository';
import { pointEntrySource } from './point-entries/point-entries.repository';
import { reminderSource } from './reminders/reminders.repository';
import { submissionSource } from './submissions/submissions.source';
import type { Identified, RecordSource } from './sync/sync.source';
import { taskSource } from './tasks/tasks.repository';
import { termPeriodSource } from './term-periods/term-periods.repository';
import { timetableSource } from './timetable/timetable.repository';

export const SOURCES: Record<CollectionName, RecordSource<Identified>> = {
  families: familySource,
  members: memberSource,
  tasks: taskSource,
  submissions: submissionSource,
  jobs: jobSource,
  jobWeeks: jobWeekSource,
  competitions: competitionSource,
  pointEntries: pointEntrySource,
  termPeriods: termPeriodSource,
  reminders: reminderSource,
  timetableDays: timetableSource,
  deadlines: deadlineSource,
  books: bookSource,
  achievements: achievementSource,
  countdowns: countdownSource,
};
