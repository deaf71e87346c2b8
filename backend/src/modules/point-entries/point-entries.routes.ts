import { Router } from 'express';

export const pointEntryRoutes = Router();
