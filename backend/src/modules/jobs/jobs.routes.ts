import { jobEditSchema, jobWeekEditSchema, newJobSchema, weekOfField } from '@duckrow/domain/jobs/jobs';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { editJobWeek } from '../job-weeks/job-weeks.service';
import { listVisible } from '../sync/sync.source';
import { deleteJob } from './jobs.removal';
import { jobSource } from './jobs.repository';
import { withCurrentWeek } from './jobs.rota';
import { createJob, editJob } from './jobs.service';

export const jobRoutes = Router();

jobRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, jobSource).map((job) => withCurrentWeek(context, job))),
);
jobRoutes.post('/', createRoute(jobSource, newJobSchema, createJob, withCurrentWeek));
jobRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    withCurrentWeek(context, editJob(context, idOf(request), jobEditSchema.parse(request.body))),
  ),
);
jobRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteJob(context, idOf(request))),
);
jobRoutes.patch(
  '/:id/weeks/:weekOf',
  memberRoute((context, request) => {
    const weekOf = weekOfField.parse(request.params.weekOf);
    return editJobWeek(context, idOf(request), weekOf, jobWeekEditSchema.parse(request.body));
  }),
);
