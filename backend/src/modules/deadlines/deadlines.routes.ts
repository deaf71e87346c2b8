import { Router } from 'express';

export const deadlineRoutes = Router();
