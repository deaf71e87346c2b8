import { Router } from 'express';

export const jobRoutes = Router();
