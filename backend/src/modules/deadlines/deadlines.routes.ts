import { deadlineEditSchema, newDeadlineSchema } from '@duckrow/domain/deadlines';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { deadlineSource } from './deadlines.repository';
import { createDeadline, deleteDeadline, editDeadline } from './deadlines.service';

export const deadlineRoutes = Router();

deadlineRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, deadlineSource)),
);
deadlineRoutes.post('/', createRoute(deadlineSource, newDeadlineSchema, createDeadline));
deadlineRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editDeadline(context, idOf(request), deadlineEditSchema.parse(request.body)),
  ),
);
deadlineRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteDeadline(context, idOf(request))),
);
