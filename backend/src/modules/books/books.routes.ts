import { Router } from 'express';

export const bookRoutes = Router();
