import type { PlainDate } from '../time/dates';
import type { Job, JobEdit, JobWeek } from './jobs';
import { turnIn } from './plan';

type Turns = Pick<Job, 'childIds' | 'firstTurn'>;

export function turnsStartingWith(childId: string, takers: string[]): Turns {
  const childIds = takers.includes(childId) ? takers : [childId, ...takers];
  return { childIds, firstTurn: childIds.indexOf(childId) };
}

/**
 * The turns from `planFrom` on. A named child goes first, and takes the job over if they had no part in it.
 * Otherwise the turn stays with whoever had it, or passes to the next in line who remains.
 */
export function turnsAfterEdit(
  job: Job,
  edit: Pick<JobEdit, 'childId' | 'childIds'>,
  planFrom: PlainDate,
  weekBefore: JobWeek | undefined,
): Turns {
  if (edit.childId) {
    const sharers = job.childIds.includes(edit.childId) ? job.childIds : [];
    return turnsStartingWith(edit.childId, edit.childIds ?? sharers);
  }

  const childIds = edit.childIds ?? job.childIds;
  const place = job.childIds.indexOf(turnIn(job, planFrom));
  const line = [...job.childIds.slice(place), ...job.childIds.slice(0, place)];
  const firstTurn = line.map((id) => childIds.indexOf(id)).find((index) => index >= 0) ?? 0;

  // A child who has just done the job does not go again ahead of one who joins.
  const hasNewcomer = childIds.some((id) => !job.childIds.includes(id));
  const goesAgain = weekBefore?.paused === false && weekBefore.childId === childIds[firstTurn];
  return { childIds, firstTurn: hasNewcomer && goesAgain ? (firstTurn + 1) % childIds.length : firstTurn };
}
