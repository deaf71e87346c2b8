import { newReminderSchema, reminderEditSchema } from '@duckrow/domain/reminders';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { reminderSource } from './reminders.repository';
import { createReminder, deleteReminder, editReminder } from './reminders.service';

export const reminderRoutes = Router();

reminderRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, reminderSource)),
);
reminderRoutes.post('/', createRoute(reminderSource, newReminderSchema, createReminder));
reminderRoutes.patch(
  '/:id',
  memberRoute((context, request) =>
    editReminder(context, idOf(request), reminderEditSchema.parse(request.body)),
  ),
);
reminderRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteReminder(context, idOf(request))),
);
