import { competitionEditSchema, newCompetitionSchema } from '@duckrow/domain/competitions/competitions';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { competitionSource } from './competitions.repository';
import { createCompetition, deleteCompetition, editCompetition } from './competitions.service';

export const competitionRoutes = Router();

competitionRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, competitionSource)),
);
competitionRoutes.post('/', createRoute(competitionSource, newCompetitionSchema, createCompetition));
competitionRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editCompetition(context, idOf(request), competitionEditSchema.parse(request.body)),
  ),
);
competitionRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteCompetition(context, idOf(request))),
);
