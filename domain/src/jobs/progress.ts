import { proofStateOf, wantsProof, type Submission } from '../submissions';
import type { Instant } from '../time/instants';
import type { JobWeek } from './jobs';
import { shiftWeek, weekAt } from './mondays';
import { listWeeks, type Rota } from './rota';

export type WeekLabel =
  | 'toDo'
  | 'overdue'
  | 'missed'
  | 'sent'
  | 'sentLate'
  | 'approved'
  | 'approvedLate'
  | 'declined'
  | 'excused'
  | 'paused';

/** Goes by the first photo, so a slow upload, a slow review or a second try never makes a week late. */
export function wasLate({ firstPhotoAt, dueAt }: JobWeek): boolean {
  return firstPhotoAt !== null && firstPhotoAt > dueAt;
}

export function labelOfWeek(week: JobWeek, now: Instant, zone: string): WeekLabel {
  if (week.status === 'approved') return wasLate(week) ? 'approvedLate' : 'approved';
  if (week.status === 'submitted') return wasLate(week) ? 'sentLate' : 'sent';
  if (week.paused) return 'paused';
  if (week.excused) return 'excused';

  const thisWeek = weekAt(now, zone);
  if (week.status === 'declined') return week.weekOf < shiftWeek(thisWeek, -1) ? 'missed' : 'declined';
  if (now <= week.dueAt) return 'toDo';
  return week.weekOf < thisWeek ? 'missed' : 'overdue';
}

/** The weeks that the app asks a photo for: last week's, this week's, and next week's from their warning on. */
export function weeksOpenForProof(rota: Rota, now: Instant): JobWeek[] {
  const thisWeek = weekAt(now, rota.zone);
  return listWeeks(rota, shiftWeek(thisWeek, -1), shiftWeek(thisWeek, 1))
    .filter((week) => wantsProof(week.status) && !week.paused && !week.excused)
    .filter((week) => week.weekOf <= thisWeek || week.warnAt <= now);
}

/** The week once it shows its latest try. */
export function applyTryToWeek(week: JobWeek, submission: Submission): JobWeek {
  const { takenAt, receivedAt, reviewedAt } = submission;
  // A phone's clock can run fast, but no photo was taken after it arrived.
  const photoAt = takenAt < receivedAt ? takenAt : receivedAt;
  return {
    ...week,
    ...proofStateOf(submission),
    firstPhotoAt: week.firstPhotoAt ?? photoAt,
    finishedAt: reviewedAt !== null && reviewedAt < week.dueAt ? week.dueAt : reviewedAt,
  };
}
