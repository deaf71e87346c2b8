import { weekOfField, type JobWeek } from '@duckrow/domain/jobs/jobs';
import { applyTryToWeek } from '@duckrow/domain/jobs/progress';
import { wantsProof, type ProofSubject } from '@duckrow/domain/submissions';
import type { FamilyScope } from '../../context';
import { MissingError, NoRightError } from '../../errors';
import { jobWeekSource, saveJobWeek } from '../job-weeks/job-weeks.repository';
import { askToReschedule } from '../push/push.reschedule';
import type { ProofOpener, Reviewable } from '../submissions/submissions.reviewable';
import { findChange } from '../sync/sync.repository';
import { isInAudience } from '../sync/sync.source';
import { findJob } from './jobs.repository';
import { requireWeek } from './jobs.rota';

function weekOfProof(scope: FamilyScope, { itemId, weekOf }: ProofSubject): JobWeek {
  const job = findJob(scope.db, itemId);
  if (!job) throw new MissingError();
  if (job.familyId !== scope.family.id) throw new NoRightError();
  return requireWeek(scope, job, weekOfField.parse(weekOf));
}

/** A photo may have waited in an outbox, so its week takes it even if it is long past, excused or paused. */
export const openJobProof: ProofOpener = (context, proof) => {
  // A child who has left the turns keeps their earlier weeks, so all who ever took part get this far.
  const everTookPart = findChange(context.db, proof.itemId)?.seenBy;
  if (everTookPart && !isInAudience(context.member, everTookPart)) throw new NoRightError();

  const week = weekOfProof(context, proof);
  if (!isInAudience(context.member, jobWeekSource.audienceOf(week))) throw new NoRightError('not-your-turn');
  if ('childId' in proof && proof.childId !== week.childId) throw new NoRightError('not-your-turn');
  return { childId: week.childId, isWanted: wantsProof(week.status) };
};

export const reviewableJob: Reviewable = {
  titleOf: (scope, submission) => weekOfProof(scope, submission).title,

  follow(scope, submission) {
    const week = weekOfProof(scope, submission);
    saveJobWeek(scope, applyTryToWeek(week, submission));
    const cancelsWarning = week.status === 'open' && week.warnAt > scope.now;
    if (cancelsWarning) askToReschedule(scope, [week.childId]);
  },

  listCurrent: (scope) =>
    jobWeekSource
      .listCurrent(scope)
      .filter((week) => week.status !== 'open')
      .map((week) => ({ kind: 'job', itemId: week.jobId, weekOf: week.weekOf })),
};
