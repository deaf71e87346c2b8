import { familyEditSchema, joinFamilySchema, newFamilySchema } from '@duckrow/domain/families';
import { Router, type RequestHandler } from 'express';
import { asAccount, callerOf } from '../../middleware/caller';
import { codeJudge } from '../../middleware/guess-limits';
import { accountRoute, idOf, memberRoute } from '../../middleware/handlers';
import { findInvitation, inviteParent, renewFamilyCode } from './families.invites';
import { createFamily, editFamily, joinFamily } from './families.service';

const limitInviteGuesses: RequestHandler = async (request, _response, next) => {
  const judge = codeJudge(request, callerOf(request).session.accountId);
  const { inviteCode } = joinFamilySchema.parse(request.body);
  await judge(() => asAccount(request, (context) => findInvitation(context, inviteCode) !== undefined));
  next();
};

export const familyRoutes = Router();

familyRoutes.post(
  '/',
  accountRoute((context, { body }) => createFamily(context, newFamilySchema.parse(body)), 201),
);
familyRoutes.post(
  '/join',
  limitInviteGuesses,
  accountRoute((context, { body }) => joinFamily(context, joinFamilySchema.parse(body)), 201),
);
familyRoutes.post('/parent-invites', memberRoute(inviteParent, 201));
familyRoutes.post('/invite-code', memberRoute(renewFamilyCode));
familyRoutes.patch(
  '/:id',
  memberRoute((context, request) => editFamily(context, idOf(request), familyEditSchema.parse(request.body))),
);
