import { approvalSchema, newSubmissionSchema, reviewSchema } from '@duckrow/domain/submissions';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { readWorkHistory, workHistoryQuerySchema } from './submissions.history';
import { submitProof } from './submissions.service';
import { submissionSource } from './submissions.source';
import { approve, decide, undoVerdict } from './submissions.verdicts';

export const submissionRoutes = Router();

submissionRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, submissionSource)),
);
submissionRoutes.get(
  '/history',
  memberRoute((context, { query }) => readWorkHistory(context, workHistoryQuerySchema.parse(query))),
);
submissionRoutes.post('/', createRoute(submissionSource, newSubmissionSchema, submitProof));
submissionRoutes.post(
  '/:id/approve',
  memberRoute((context, request) =>
    approve(context, idOf(request), approvalSchema.parse(request.body ?? {})),
  ),
);
submissionRoutes.post(
  '/:id/decline',
  memberRoute((context, request) =>
    decide(context, idOf(request), 'declined', reviewSchema.parse(request.body ?? {})),
  ),
);
submissionRoutes.post(
  '/:id/undo',
  memberRoute((context, request) => undoVerdict(context, idOf(request))),
);
