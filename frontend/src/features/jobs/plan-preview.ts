import { applyJobEdit, buildJob } from '@duckrow/domain/jobs/edits';
import type { Job, JobTiming, JobWeek } from '@duckrow/domain/jobs/jobs';
import { weekAt } from '@duckrow/domain/jobs/mondays';
import { labelOfWeek } from '@duckrow/domain/jobs/progress';
import { buildRota, comingTurns, findWeek, findWeekByJobId, type Rota } from '@duckrow/domain/jobs/rota';
import { needsWarning } from '@duckrow/domain/jobs/warnings';
import type { Origin } from '@duckrow/domain/records';
import type { Instant } from '@duckrow/domain/time/instants';

interface TurnChoices {
  childIds: string[];
  /** The child whom the parent has put first, if any. */
  childId?: string;
}

export interface PlanPreview {
  /** The first week that the choice of who goes first decides. */
  firstTurn: JobWeek | undefined;
  /** The next week that is due with a warning. */
  warnedWeek: JobWeek | undefined;
  /** Its warning time has passed without a warning, so the server will send one at once. */
  ringsAtOnce: boolean;
  becomesOverdue: boolean;
}

/** The child who was put first, unless they have been taken out of the turns since. */
export function chosenFirst({ childIds, childId }: TurnChoices): string | undefined {
  return childIds.find((id) => id === childId);
}

function isOverdue(rota: Rota, job: Job, now: Instant): boolean {
  const week = findWeek(rota, job, weekAt(now, rota.zone));
  return week !== undefined && labelOfWeek(week, now, rota.zone) === 'overdue';
}

function keepsItsWarning(rota: Rota, week: JobWeek): boolean {
  const before = findWeekByJobId(rota, week.jobId, week.weekOf);
  return before?.warnAt === week.warnAt && before.childId === week.childId;
}

/** What saving the editor would do, by the rules that the server will apply. Null until a child is picked. */
export function previewPlan(
  rota: Rota,
  before: Job | undefined,
  choices: JobTiming & TurnChoices,
  origin: Origin,
): PlanPreview | null {
  const { now } = origin;
  const [firstPicked] = choices.childIds;
  if (!firstPicked) return null;

  const childId = chosenFirst(choices);
  const { job, weeks } = before
    ? applyJobEdit(rota, before, { ...choices, childId }, now)
    : {
        job: buildJob({ ...choices, id: '', title: '', childId: childId ?? firstPicked }, origin),
        weeks: [],
      };
  const untouched = [...rota.stored.values()]
    .flat()
    .filter(({ id }) => !weeks.some((week) => week.id === id));
  const after = buildRota([job], [...untouched, ...weeks], rota.zone);
  const turns = comingTurns(after, job, weekAt(now, rota.zone));
  const warnedWeek = turns.find((week) => needsWarning(week) && week.dueAt >= now);

  return {
    firstTurn: turns.find((week) => week.weekOf >= job.planFrom),
    warnedWeek,
    ringsAtOnce: warnedWeek !== undefined && warnedWeek.warnAt <= now && !keepsItsWarning(rota, warnedWeek),
    becomesOverdue: before !== undefined && !isOverdue(rota, before, now) && isOverdue(after, job, now),
  };
}
