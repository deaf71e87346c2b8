import { joinFamilySchema, newFamilySchema } from '@duckrow/domain/families';
import { Router } from 'express';
import { accountRoute, memberRoute } from '../../middleware/handlers';
import { inviteParent, renewFamilyCode } from './families.invites';
import { createFamily, joinFamily } from './families.service';

export const familyRoutes = Router();

familyRoutes.post(
  '/',
  accountRoute((context, { body }) => createFamily(context, newFamilySchema.parse(body)), 201),
);
familyRoutes.post(
  '/join',
  accountRoute((context, { body }) => joinFamily(context, joinFamilySchema.parse(body)), 201),
);
familyRoutes.post('/parent-invites', memberRoute(inviteParent, 201));
familyRoutes.post('/invite-code', memberRoute(renewFamilyCode));
