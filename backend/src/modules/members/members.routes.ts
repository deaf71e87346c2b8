import { Router } from 'express';
import { memberRoute } from '../../middleware/handlers';
import { listVisible } from '../sync/sync.source';
import { memberSource } from './members.repository';

export const memberRoutes = Router();

memberRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, memberSource)),
);
