import type { z } from 'zod';
import type { Instant } from '../time/instants';
import { isRunning, type Activity, type Competition, type PointEntry } from './competitions';
import { isStanding, newestFirst, newPointEntrySchema } from './point-entries';

/** An entry that comes with an approval. It is for the child whose photo that is. */
export const approvalPointsSchema = newPointEntrySchema.pick({
  id: true,
  competitionId: true,
  activityId: true,
});

export type ApprovalPoints = z.output<typeof approvalPointsSchema>;

/** The activities of every running competition that a child takes part in. */
export function activitiesOpenTo(childId: string, competitions: Competition[], now: Instant): Activity[] {
  return competitions
    .filter((competition) => isRunning(competition, now) && competition.participantIds.includes(childId))
    .flatMap((competition) => competition.activities);
}

/** The open activity that was last logged with an approval of a weekly job or, after a rematch, its namesake. */
export function lastActivityForJob(
  jobId: string,
  entries: PointEntry[],
  open: Activity[],
): Activity | undefined {
  const [last] = newestFirst(entries.filter((entry) => entry.jobId === jobId && isStanding(entry)));
  if (!last) return undefined;
  return (
    open.find(({ id, competitionId }) => id === last.activityId && competitionId === last.competitionId) ??
    open.find(({ name }) => name === last.activityName)
  );
}
