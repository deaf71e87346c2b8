import { memberEditSchema, newChildSchema } from '@duckrow/domain/members';
import { Router } from 'express';
import { createRoute, idOf, memberRoute } from '../../middleware/handlers';
import { removeMember } from '../deletion/deletion.service';
import { listVisible } from '../sync/sync.source';
import { memberSource } from './members.repository';
import { addChildWithoutEmail, editMember, issueCodeForChild, signOutChild } from './members.service';

export const memberRoutes = Router();

memberRoutes.get(
  '/',
  memberRoute((context) => listVisible(context, memberSource)),
);
memberRoutes.post('/', createRoute(memberSource, newChildSchema, addChildWithoutEmail));
memberRoutes.patch(
  '/:id',
  memberRoute((context, request) => editMember(context, idOf(request), memberEditSchema.parse(request.body))),
);
memberRoutes.delete(
  '/:id',
  memberRoute((context, request) => removeMember(context, idOf(request))),
);
memberRoutes.post(
  '/:id/sign-in-code',
  memberRoute((context, request) => issueCodeForChild(context, idOf(request)), 201),
);
memberRoutes.post(
  '/:id/sign-out',
  memberRoute((context, request) => signOutChild(context, idOf(request))),
);
