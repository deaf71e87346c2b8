import type { Submission } from '@duckrow/domain/submissions';
import type { RecordSource } from '../sync/sync.source';
import { REVIEWABLES } from './submissions.kinds';
import { findSubmission, listTries, submissionVisibility } from './submissions.repository';

export const submissionSource: RecordSource<Submission> = {
  ...submissionVisibility,
  find: findSubmission,
  listCurrent: (scope) =>
    Object.values(REVIEWABLES)
      .flatMap((reviewable) => reviewable.listCurrent(scope))
      .flatMap((subject) => listTries(scope.db, subject)),
};
