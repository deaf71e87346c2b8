import { weekOfField } from '@duckrow/domain/jobs/jobs';
import { Router } from 'express';
import { z } from 'zod';
import { memberRoute } from '../../middleware/handlers';
import { readJobWeeks } from './job-weeks.service';

const querySchema = z.object({ weekOf: weekOfField.optional() });

export const jobWeekRoutes = Router();

jobWeekRoutes.get(
  '/',
  memberRoute((context, { query }) => readJobWeeks(context, querySchema.parse(query).weekOf)),
);
