import { Router } from 'express';

export const reminderRoutes = Router();
