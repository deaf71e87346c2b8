import type { Submission } from '@duckrow/domain/submissions';
import type { FamilyScope } from '../../context';
import { releaseMedia } from '../media/media.service';
import { logChange } from '../sync/sync.repository';
import {
  deleteSubmissionRow,
  listSubmissionsOfChild,
  listSubmissionsOfItem,
  listSubmissionsReviewedBy,
  listSubmissionsSentBy,
  submissionVisibility,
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
  // The foreign keys take the member off these, and phones have to hear of it.
  const handled = [
    ...listSubmissionsSentBy(scope.db, memberId),
    ...listSubmissionsReviewedBy(scope.db, memberId),
  ];
  for (const submission of handled) logChange(scope, submissionVisibility, submission);
}
