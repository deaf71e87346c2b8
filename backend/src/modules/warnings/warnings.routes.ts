import { scheduleReportSchema } from '@duckrow/domain/jobs/warnings';
import { Router } from 'express';
import { memberRoute } from '../../middleware/handlers';
import { noteSchedule } from './warnings.service';

export const scheduleReportRoutes = Router();

scheduleReportRoutes.put(
  '/',
  memberRoute((context, { body }) => noteSchedule(context, scheduleReportSchema.parse(body))),
);
