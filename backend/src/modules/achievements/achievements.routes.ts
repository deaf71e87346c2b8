import { achievementEditSchema, newAchievementSchema } from '@duckrow/domain/achievements';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { achievementSource } from './achievements.repository';
import { createAchievement, deleteAchievement, editAchievement } from './achievements.service';

export const achievementRoutes = Router();

achievementRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, achievementSource)),
);
achievementRoutes.post('/', createRoute(achievementSource, newAchievementSchema, createAchievement));
achievementRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editAchievement(context, idOf(request), achievementEditSchema.parse(request.body)),
  ),
);
achievementRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteAchievement(context, idOf(request))),
);
