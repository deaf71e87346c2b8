import { z } from 'zod';
import { idField, instantField } from '../fields';
import { sortBy } from '../lists';
import type { Origin } from '../records';
import type { Competition, PointEntry } from './competitions';

export const newPointEntrySchema = z.object({
  id: idField,
  competitionId: idField,
  memberId: idField,
  activityId: idField,
  loggedAt: instantField.nullish(),
});

export type NewPointEntry = z.output<typeof newPointEntrySchema>;

/** Undefined when the activity is not, or is no longer, one of the competition's. */
export function buildPointEntry(
  { loggedAt, ...input }: NewPointEntry,
  competition: Competition,
  origin: Origin,
): PointEntry | undefined {
  const activity = competition.activities.find(({ id }) => id === input.activityId);
  if (!activity) return undefined;
  return {
    ...input,
    familyId: origin.family.id,
    activityName: activity.name,
    points: activity.points,
    entryNumber: competition.entryCount + 1,
    // A phone whose clock runs fast must not show an entry from the future.
    loggedAt: loggedAt && loggedAt < origin.now ? loggedAt : origin.now,
    receivedAt: origin.now,
    loggedBy: origin.member.id,
    withdrawnAt: null,
    submissionId: null,
    jobId: null,
  };
}

/** A standing entry counts; a withdrawn one only stays in the list. */
export function isStanding(entry: PointEntry): boolean {
  return entry.withdrawnAt === null;
}

/** By arrival. The entry number parts those that arrived in the same millisecond. */
export function newestFirst(entries: PointEntry[]): PointEntry[] {
  const byNumber = sortBy(entries, (entry) => entry.entryNumber);
  return sortBy(byNumber, (entry) => entry.receivedAt).reverse();
}
