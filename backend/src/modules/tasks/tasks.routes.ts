import { newTaskSchema, taskEditSchema } from '@duckrow/domain/tasks';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { taskSource } from './tasks.repository';
import { createTask, deleteTask, editTask } from './tasks.service';

export const taskRoutes = Router();

taskRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, taskSource)),
);
taskRoutes.post('/', createRoute(taskSource, newTaskSchema, createTask));
taskRoutes.patch(
  '/:id',
  memberRoute((context, request) => editTask(context, idOf(request), taskEditSchema.parse(request.body))),
);
taskRoutes.delete(
  '/:id',
  memberRoute((context, request) => deleteTask(context, idOf(request))),
);
