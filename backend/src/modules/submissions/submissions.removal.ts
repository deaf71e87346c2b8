import type { Submission } from '@duckrow/domain/submissions';
import type { FamilyScope } from '../../context';
import { releaseMedia } from '../media/media.service';
import {
  deleteSubmissionRow,
  listSubmissionsOfChild,
  listSubmissionsOfItem,
  listSubmissionsReviewedBy,
  listSubmissionsSentBy,
  saveSubmission,
} from './submissions.repository';

function deleteWithPhotos(scope: FamilyScope, tries: Submission[]): void {
  for (const { id } of tries) {
    releaseMedia(scope, id);
    deleteSubmissionRow(scope, id);
  }
}

export function deleteTriesOfItem(scope: FamilyScope, itemId: string): void {
  deleteWithPhotos(scope, listSubmissionsOfItem(scope.db, itemId));
}

export function forgetMemberInSubmissions(scope: FamilyScope, memberId: string): void {
  deleteWithPhotos(scope, listSubmissionsOfChild(scope.db, memberId));
  for (const sent of listSubmissionsSentBy(scope.db, memberId))
    saveSubmission(scope, { ...sent, sentBy: null });
  for (const reviewed of listSubmissionsReviewedBy(scope.db, memberId))
    saveSubmission(scope, { ...reviewed, reviewedBy: null });
}
