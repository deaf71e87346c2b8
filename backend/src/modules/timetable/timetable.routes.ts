import { newTimetableDaySchema, timetableDayEditSchema } from '@duckrow/domain/timetable';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { timetableSource } from './timetable.repository';
import { createTimetableDay, deleteTimetableDay, editTimetableDay } from './timetable.service';

export const timetableRoutes = Router();

timetableRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, timetableSource)),
);
timetableRoutes.post('/', createRoute(timetableSource, newTimetableDaySchema, createTimetableDay));
timetableRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editTimetableDay(context, idOf(request), timetableDayEditSchema.parse(request.body)),
  ),
);
timetableRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteTimetableDay(context, idOf(request))),
);
