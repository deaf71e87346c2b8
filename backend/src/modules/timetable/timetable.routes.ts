import { Router } from 'express';

export const timetableRoutes = Router();
