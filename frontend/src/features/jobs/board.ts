import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import { shiftWeek, weekAt } from '@duckrow/domain/jobs/mondays';
import { startingWeek, turnIn } from '@duckrow/domain/jobs/plan';
import { weeksOpenForProof } from '@duckrow/domain/jobs/progress';
import { comingTurns, findWeek, type Rota } from '@duckrow/domain/jobs/rota';
import { groupBy, sortBy } from '@duckrow/domain/lists';
import { wantsProof } from '@duckrow/domain/submissions';
import type { PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { dateAt } from '@duckrow/domain/time/zones';

interface BoardView {
  weekOf: PlainDate;
  /** Null stands for all the children. */
  childId: string | null;
  now: Instant;
}

export interface BoardDay {
  date: PlainDate;
  weeks: JobWeek[];
}

/** A job with nothing on the board's days, which would otherwise seem to have vanished. */
export interface LaterJob {
  nextTurn: JobWeek;
  hasStarted: boolean;
  /** The child who has the board's week, where the phone can tell. */
  takenBy: string | null;
}

export interface Board {
  days: BoardDay[];
  approvedCount: number;
  /** Leaves out the weeks that were let off by an excuse or a pause. */
  expectedCount: number;
  leftFromLastWeek: JobWeek[];
  earlyNextWeek: JobWeek[];
  laterJobs: LaterJob[];
}

function isLetOff(week: JobWeek): boolean {
  return wantsProof(week.status) && (week.excused || week.paused);
}

function describeLaterJob(rota: Rota, job: Job, { weekOf, childId }: BoardView): LaterJob | undefined {
  const turns = comingTurns(rota, job, shiftWeek(weekOf, 1));
  const nextTurn = turns.find((week) => !childId || week.childId === childId);
  if (!nextTurn) return undefined;

  // A child's phone holds no sibling's week, but the plan says whose it is.
  const plannedFor = weekOf < job.planFrom ? null : turnIn(job, weekOf);
  const takenBy = findWeek(rota, job, weekOf)?.childId ?? plannedFor;
  const hasStarted = takenBy !== null || startingWeek(job, job.createdAt, rota.zone) <= weekOf;
  return { nextTurn, hasStarted, takenBy };
}

function listLaterJobs(rota: Rota, shown: JobWeek[], view: BoardView): LaterJob[] {
  const laterJobs = rota.jobs
    .filter((job) => !view.childId || job.childIds.includes(view.childId))
    .filter((job) => !shown.some((week) => week.jobId === job.id))
    .flatMap((job) => describeLaterJob(rota, job, view) ?? []);
  return sortBy(laterJobs, ({ nextTurn }) => nextTurn.dueAt + nextTurn.title);
}

/** Lays out the `weeks` of one Monday. This week's board also has its neighbours that are open for a photo. */
export function buildBoard(rota: Rota, weeks: JobWeek[], view: BoardView): Board {
  const { weekOf, childId, now } = view;
  const thisWeek = weekAt(now, rota.zone);
  const isChosen = (week: JobWeek): boolean => !childId || week.childId === childId;

  const due = sortBy(weeks.filter(isChosen), (week) => week.dueAt + week.title);
  const byDay = groupBy(due, (week) => dateAt(week.dueAt, rota.zone));
  const open = weekOf === thisWeek ? weeksOpenForProof(rota, now).filter(isChosen) : [];
  const earlyNextWeek = open.filter((week) => week.weekOf > weekOf);

  return {
    days: Array.from(byDay, ([date, weeksOfDay]) => ({ date, weeks: weeksOfDay })),
    approvedCount: due.filter((week) => week.status === 'approved').length,
    expectedCount: due.filter((week) => !isLetOff(week)).length,
    leftFromLastWeek: open.filter((week) => week.weekOf < weekOf),
    earlyNextWeek,
    laterJobs: weekOf < thisWeek ? [] : listLaterJobs(rota, [...due, ...earlyNextWeek], view),
  };
}
