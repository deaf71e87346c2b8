import { DEMO_LOGINS, foundHousehold } from './household';
import { planCompetitions } from './story/competitions';
import { planJobs } from './story/jobs';
import { planRemindersAndCountdowns } from './story/planner';
import { planRecords } from './story/records';
import { planSchool } from './story/school';
import { planTasks } from './story/tasks';
import { FIRST_WEEK, Timeline, type MovableServer } from './timeline';

const STORY = [planJobs, planTasks, planCompetitions, planRecords, planSchool, planRemindersAndCountdowns];

/** Lives through the Parkers' last eight weeks on a new server, and leaves its clock where it was. */
export async function seedDemoFamily(server: MovableServer, timezone: string): Promise<typeof DEMO_LOGINS> {
  const timeline = new Timeline(server.now(), timezone);
  await server.runUntil(timeline.inWeek(FIRST_WEEK - 1, 6, '10:00'));
  const household = await foundHousehold(server, timezone);

  for (const plan of STORY) plan(timeline, household);
  timeline.at(timeline.onDay(-1, '19:00'), () => household.mum.phone.post('/families/invite-code'));
  await timeline.playOn(server);
  return DEMO_LOGINS;
}
