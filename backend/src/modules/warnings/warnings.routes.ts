import { Router } from 'express';

export const scheduleReportRoutes = Router();
