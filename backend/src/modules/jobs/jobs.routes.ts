import { jobEditSchema, jobWeekEditSchema, newJobSchema, weekOfField } from '@duckrow/domain/jobs/jobs';
import { Router } from 'express';
import { asMember } from '../../middleware/caller';
import { idOf, memberRoute } from '../../middleware/handlers';
import { editJobWeek } from '../job-weeks/job-weeks.service';
import { findEarlierCreate } from '../sync/sync.repeats';
import { listVisible } from '../sync/sync.source';
import { deleteJob } from './jobs.removal';
import { jobSource } from './jobs.repository';
import { withCurrentWeek } from './jobs.rota';
import { createJob, editJob } from './jobs.service';

const withId = newJobSchema.pick({ id: true });

export const jobRoutes = Router();

jobRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, jobSource).map((job) => withCurrentWeek(context, job))),
);
// Not `createRoute`, which would answer a repeat with the bare job and not its current week.
jobRoutes.post('/', (request, response) => {
  const { answer, status } = asMember(request, (context) => {
    const earlier = findEarlierCreate(context, jobSource, withId.parse(request.body).id);
    const job = earlier ? earlier.record : createJob(context, newJobSchema.parse(request.body));
    if (!job) return { status: 204 };
    return { answer: withCurrentWeek(context, job), status: earlier ? 200 : 201 };
  });
  response.set('Cache-Control', 'no-store').status(status).json(answer);
});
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
