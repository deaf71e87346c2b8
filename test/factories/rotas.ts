import { applyJobEdit, buildJob } from '@duckrow/domain/jobs/edits';
import { shiftWeek } from '@duckrow/domain/jobs/mondays';
import { applyTryToWeek } from '@duckrow/domain/jobs/progress';
import { buildRota, findWeek, listWeeks } from '@duckrow/domain/jobs/rota';

export const LONDON = 'Europe/London';
export const THURSDAY = '2027-01-07T09:00:00.000Z';
export const THIS_WEEK = '2027-01-04';
export const NEXT_WEEK = '2027-01-11';
export const BINS = { title: 'Put the bins out', weekday: 6, dueTime: '18:00', warnHours: 3 };

export const at = (text) => new Date(text).toISOString();

/** A rota of one job, Mia's, with no stored weeks. */
export function makeRota({ now = THURSDAY, zone = LONDON, ...fields } = {}) {
  const family = { id: 'family', timezone: zone };
  return buildRota([buildJob({ id: 'bins', childId: 'mia', ...BINS, ...fields }, { family, now })], [], zone);
}

export const sharedRota = (fields = {}) => makeRota({ childIds: ['mia', 'leo'], ...fields });

const storedWeeks = (rota) => [...rota.stored.values()].flat();

export const weekIn = (rota, weekOf = THIS_WEEK) => findWeek(rota, rota.jobs[0], weekOf);

export function withChange(rota, { job = rota.jobs[0], weeks }) {
  const untouched = storedWeeks(rota).filter((week) => !weeks.some(({ id }) => id === week.id));
  return buildRota([job], [...untouched, ...weeks], rota.zone);
}

export const withEdit = (rota, edit, now = THURSDAY) =>
  withChange(rota, applyJobEdit(rota, rota.jobs[0], edit, at(now)));

export const withExcuse = (rota, weekOf = THIS_WEEK) =>
  withChange(rota, { weeks: [{ ...weekIn(rota, weekOf), excused: true }] });

export function withTry(
  rota,
  { weekOf = THIS_WEEK, takenAt = THURSDAY, receivedAt = takenAt, status = 'pending' } = {},
) {
  const submission = {
    status,
    photoPath: 'photo.jpg',
    comment: null,
    takenAt: at(takenAt),
    receivedAt: at(receivedAt),
    reviewedAt: status === 'pending' ? null : at(receivedAt),
  };
  return withChange(rota, { weeks: [applyTryToWeek(weekIn(rota, weekOf), submission)] });
}

/** What a child's phone holds of a rota. */
export function asSeenBy(rota, childId) {
  const jobs = rota.jobs.filter((job) => job.childIds.includes(childId));
  const weeks = storedWeeks(rota).filter((week) => week.childId === childId);
  return buildRota(jobs, weeks, rota.zone, { id: childId, role: 'child' });
}

/** Who has each of the four weeks from this one on. */
export const turnsOf = (rota) =>
  listWeeks(rota, THIS_WEEK, shiftWeek(THIS_WEEK, 3)).map((week) => (week.paused ? 'paused' : week.childId));
