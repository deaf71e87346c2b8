import type { Router } from 'express';
import { authRoutes, meRoutes } from './accounts/accounts.routes';
import { achievementRoutes } from './achievements/achievements.routes';
import { bookRoutes } from './books/books.routes';
import { competitionRoutes } from './competitions/competitions.routes';
import { countdownRoutes } from './countdowns/countdowns.routes';
import { deadlineRoutes } from './deadlines/deadlines.routes';
import { familyRoutes } from './families/families.routes';
import { healthRoutes } from './health/health.routes';
import { jobWeekRoutes } from './job-weeks/job-weeks.routes';
import { jobRoutes } from './jobs/jobs.routes';
import { mediaRoutes } from './media/media.routes';
import { memberRoutes } from './members/members.routes';
import { pointEntryRoutes } from './point-entries/point-entries.routes';
import { pushAddressRoutes } from './push/push.routes';
import { reminderRoutes } from './reminders/reminders.routes';
import { submissionRoutes } from './submissions/submissions.routes';
import { syncRoutes } from './sync/sync.routes';
import { taskRoutes } from './tasks/tasks.routes';
import { termPeriodRoutes } from './term-periods/term-periods.routes';
import { timetableRoutes } from './timetable/timetable.routes';
import { scheduleReportRoutes } from './warnings/warnings.routes';

/** Every router by its prefix. Express tries them in order, so the busiest come first. */
export const ROUTERS: Record<string, Router> = {
  '/sync': syncRoutes,
  '/tasks': taskRoutes,
  '/submissions': submissionRoutes,
  '/point-entries': pointEntryRoutes,
  '/media': mediaRoutes,
  '/health': healthRoutes,
  '/auth': authRoutes,
  '/me': meRoutes,
  '/families': familyRoutes,
  '/members': memberRoutes,
  '/push-address': pushAddressRoutes,
  '/schedule-report': scheduleReportRoutes,
  '/jobs': jobRoutes,
  '/job-weeks': jobWeekRoutes,
  '/competitions': competitionRoutes,
  '/term-periods': termPeriodRoutes,
  '/reminders': reminderRoutes,
  '/timetable-days': timetableRoutes,
  '/deadlines': deadlineRoutes,
  '/books': bookRoutes,
  '/achievements': achievementRoutes,
  '/countdowns': countdownRoutes,
};
