import { countdownEditSchema, newCountdownSchema } from '@duckrow/domain/countdowns';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { countdownSource } from './countdowns.repository';
import { createCountdown, deleteCountdown, editCountdown } from './countdowns.service';

export const countdownRoutes = Router();

countdownRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, countdownSource)),
);
countdownRoutes.post('/', createRoute(countdownSource, newCountdownSchema, createCountdown));
countdownRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editCountdown(context, idOf(request), countdownEditSchema.parse(request.body)),
  ),
);
countdownRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteCountdown(context, idOf(request))),
);
