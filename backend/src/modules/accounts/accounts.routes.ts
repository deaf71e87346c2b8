import {
  codeSignInSchema,
  deletionQuerySchema,
  passwordChangeSchema,
  signInSchema,
  signUpSchema,
} from '@duckrow/domain/accounts';
import { Router } from 'express';
import { asAccount, callerOf } from '../../middleware/caller';
import { codeJudge, passwordJudge } from '../../middleware/guess-limits';
import { accountRoute } from '../../middleware/handlers';
import { deleteOwnData } from '../deletion/deletion.service';
import { describeMembership } from '../families/families.service';
import { signOut } from '../sessions/sessions.service';
import { signInByCode } from './accounts.codes';
import { applyPasswordChange, preparePasswordChange } from './accounts.password';
import { signIn, signUp } from './accounts.service';

export const authRoutes = Router();

authRoutes.post('/signup', async (request, response) => {
  response.status(201).json(await signUp(request.app.locals.runtime, signUpSchema.parse(request.body)));
});

authRoutes.post('/login', async (request, response) => {
  const credentials = signInSchema.parse(request.body);
  const judge = passwordJudge(request, credentials.email);
  response.json(await signIn(request.app.locals.runtime, credentials, judge));
});

authRoutes.post('/code', async (request, response) => {
  const { code } = codeSignInSchema.parse(request.body);
  response.json(await signInByCode(request.app.locals.runtime, code, codeJudge(request)));
});

authRoutes.post('/logout', accountRoute(signOut));

export const meRoutes = Router();

meRoutes.get('/', accountRoute(describeMembership));
meRoutes.delete(
  '/',
  accountRoute((context, { query }) => deleteOwnData(context, deletionQuerySchema.parse(query).keepFamily)),
);

meRoutes.post('/password', async (request, response) => {
  const { session } = callerOf(request);
  const change = passwordChangeSchema.parse(request.body);
  const judge = passwordJudge(request, session.accountId);
  const account = await preparePasswordChange(request.app.locals.runtime, session, change, judge);
  asAccount(request, (context) => applyPasswordChange(context, account));
  response.status(204).end();
});
