import { randomUUID } from 'node:crypto';
import { bodyOf, familyOfFour, familyOfTwo } from '../server/people';
import { BINS } from './rotas';
import { sendProof } from './tasks';

/** Due on Saturdays at 18:00, with a warning at 15:00. */
export function addJob(parent, child, fields = {}) {
  return parent.post('/jobs', { id: randomUUID(), childId: child.id, ...BINS, ...fields });
}

export const editJob = (parent, job, edit) => parent.patch(`/jobs/${job.id}`, edit);

export const excuse = (parent, job, weekOf = job.weekOf, excused = true) =>
  parent.patch(`/jobs/${job.id}/weeks/${weekOf}`, { excused });

/** Sends a photo for the week that the job had when it was made, or for the `weekOf` in `fields`. */
export const sendJobProof = (sender, job, fields = {}) =>
  sendProof(sender, job, { kind: 'job', weekOf: job.weekOf, ...fields });

/** The phone syncs, and says that it has scheduled its notifications up to an instant. */
export async function reportSchedule(phone, until = '2027-01-21T09:00:00Z') {
  const { cursor } = await phone.sync();
  await bodyOf(phone.put('/schedule-report', { cursor, until }));
}

export async function childWithJob(fields = {}, options = {}) {
  const family = await familyOfTwo(options);
  return { ...family, job: await bodyOf(addJob(family.parent, family.child, fields)) };
}

/** The child has this week, and the sibling the next. */
export async function childrenSharingJob(fields = {}, options = {}) {
  const family = await familyOfFour(options);
  const childIds = [family.child.id, family.sibling.id];
  return { ...family, job: await bodyOf(addJob(family.parent, family.child, { childIds, ...fields })) };
}

/** The status of each current week of a family's only job, by its Monday. */
export async function statusByWeek(viewer) {
  const weeks = await viewer.list('/job-weeks');
  return Object.fromEntries(weeks.map((week) => [week.weekOf, week.status]));
}

export const moveFamily = (parent, timezone) =>
  bodyOf(parent.patch(`/families/${parent.family.id}`, { timezone }));
