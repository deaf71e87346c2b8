import { Router } from 'express';

export const countdownRoutes = Router();
