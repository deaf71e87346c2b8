import { newPeriodSchema, periodEditSchema } from '@duckrow/domain/periods';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { termPeriodSource } from './term-periods.repository';
import { createPeriod, deletePeriod, editPeriod } from './term-periods.service';

export const termPeriodRoutes = Router();

termPeriodRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, termPeriodSource)),
);
termPeriodRoutes.post('/', createRoute(termPeriodSource, newPeriodSchema, createPeriod));
termPeriodRoutes.patch(
  '/:id',
  memberRoute((context, request) => editPeriod(context, idOf(request), periodEditSchema.parse(request.body))),
);
termPeriodRoutes.delete(
  '/:id',
  memberRoute((context, request) => deletePeriod(context, idOf(request))),
);
