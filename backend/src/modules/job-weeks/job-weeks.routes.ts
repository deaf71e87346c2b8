import { Router } from 'express';

export const jobWeekRoutes = Router();
