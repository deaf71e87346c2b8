import { Router } from 'express';

export const competitionRoutes = Router();
