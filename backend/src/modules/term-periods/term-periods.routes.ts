import { Router } from 'express';

export const termPeriodRoutes = Router();
