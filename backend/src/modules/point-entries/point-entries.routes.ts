import { newPointEntrySchema } from '@duckrow/domain/competitions/point-entries';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { entryHistoryQuerySchema, readEntryHistory } from './point-entries.history';
import { pointEntrySource } from './point-entries.repository';
import { logPoints, withdrawEntry } from './point-entries.service';

export const pointEntryRoutes = Router();

pointEntryRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, pointEntrySource)),
);
pointEntryRoutes.get(
  '/history',
  memberRoute((context, { query }) => readEntryHistory(context, entryHistoryQuerySchema.parse(query))),
);
pointEntryRoutes.post('/', createRoute(pointEntrySource, newPointEntrySchema, logPoints));
pointEntryRoutes.post(
  '/:id/withdraw',
  memberRoute((context, request) => withdrawEntry(context, idOf(request))),
);
