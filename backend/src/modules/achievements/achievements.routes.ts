import { Router } from 'express';

export const achievementRoutes = Router();
