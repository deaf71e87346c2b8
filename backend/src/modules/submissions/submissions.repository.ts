import type { ProofSubject, Submission } from '@duckrow/domain/submissions';
import { HISTORY_PAGE_SIZE, type HistoryQuery } from '@duckrow/domain/sync';
import { and, desc, eq, getTableColumns, gt, inArray, isNull, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { FamilyScope } from '../../context';
import type { Db } from '../../db/connection';
import { olderThanPage } from '../../db/history';
import { deleteFrom, prepared, selectAllBy, selectOneBy, upsertInto } from '../../db/statements';
import { media, type Upload } from '../media/media.table';
import { logChange, logRemoval } from '../sync/sync.repository';
import type { Visibility } from '../sync/sync.source';
import { nudgedPhotos, submissions } from './submissions.table';

export const findSubmission = selectOneBy(submissions, submissions.id);
export const listSubmissionsOfItem = selectAllBy(submissions, submissions.itemId);
export const listSubmissionsOfChild = selectAllBy(submissions, submissions.childId);
export const listSubmissionsSentBy = selectAllBy(submissions, submissions.sentBy);
export const listSubmissionsReviewedBy = selectAllBy(submissions, submissions.reviewedBy);
const upsertSubmission = upsertInto(submissions, [
  'childId',
  'itemId',
  'weekOf',
  'tryNumber',
  'photoPath',
  'sentBy',
]);
const deleteById = deleteFrom(submissions);

export const submissionVisibility: Visibility<Submission> = {
  collection: 'submissions',
  audienceOf: (submission) => [submission.childId],
};

const selectTries = prepared((db) =>
  db
    .select()
    .from(submissions)
    .where(
      and(
        eq(submissions.itemId, sql.placeholder('itemId')),
        sql`${submissions.weekOf} is ${sql.placeholder('weekOf')}`,
      ),
    )
    .orderBy(submissions.tryNumber)
    .prepare(),
);

const selectSamePhoto = prepared((db) => {
  const identicalFiles = db
    .select({ id: media.id })
    .from(media)
    .where(
      and(
        eq(media.familyId, sql.placeholder('familyId')),
        eq(media.fingerprint, sql.placeholder('fingerprint')),
      ),
    );
  return db
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(
        eq(submissions.childId, sql.placeholder('childId')),
        inArray(submissions.photoPath, identicalFiles),
      ),
    )
    .prepare();
});

const selectWaitingWithoutNudge = prepared((db) =>
  db
    .select(getTableColumns(submissions))
    .from(submissions)
    .leftJoin(nudgedPhotos, eq(nudgedPhotos.submissionId, submissions.id))
    .where(
      and(
        eq(submissions.familyId, sql.placeholder('familyId')),
        eq(submissions.status, 'pending'),
        isNull(nudgedPhotos.submissionId),
      ),
    )
    .orderBy(submissions.receivedAt)
    .prepare(),
);

/** Every try at a task, an achievement or one week of a job, oldest first. */
export function listTries(db: Db, { itemId, weekOf = null }: ProofSubject): Submission[] {
  return selectTries(db).all({ itemId, weekOf });
}

export function hasSentSamePhoto(db: Db, childId: string, { familyId, fingerprint }: Upload): boolean {
  return selectSamePhoto(db).get({ childId, familyId, fingerprint }) !== undefined;
}

/** The waiting photos that no nudge has covered, oldest first. */
export function listWaitingWithoutNudge({ db, family }: FamilyScope): Submission[] {
  return selectWaitingWithoutNudge(db).all({ familyId: family.id });
}

export function markNudged(db: Db, submissionId: string): void {
  db.insert(nudgedPhotos).values({ submissionId }).run();
}

/** An edited achievement goes back for approval, so an approved try is not always its item's last. */
function isLatestTry(db: Db): SQL {
  const later = alias(submissions, 'later');
  const isLaterTry = and(
    eq(later.itemId, submissions.itemId),
    sql`${later.weekOf} is ${submissions.weekOf}`,
    gt(later.tryNumber, submissions.tryNumber),
  );
  return notExists(db.select({ id: later.id }).from(later).where(isLaterTry));
}

/** A page of approved work, of one child or of all. */
export function listApproved(
  { db, family }: FamilyScope,
  childId: string | undefined,
  page: HistoryQuery,
): Submission[] {
  return db
    .select()
    .from(submissions)
    .where(
      and(
        eq(submissions.familyId, family.id),
        eq(submissions.status, 'approved'),
        isLatestTry(db),
        childId ? eq(submissions.childId, childId) : undefined,
        olderThanPage(submissions.reviewedAt, submissions.id, page),
      ),
    )
    .orderBy(desc(submissions.reviewedAt), desc(submissions.id))
    .limit(HISTORY_PAGE_SIZE)
    .all();
}

export function saveSubmission(scope: FamilyScope, submission: Submission): Submission {
  upsertSubmission(scope.db, submission);
  logChange(scope, submissionVisibility, submission);
  return submission;
}

export function deleteSubmissionRow(scope: FamilyScope, id: string): void {
  deleteById(scope.db, id);
  logRemoval(scope, 'submissions', id);
}
