import { signInSchema, signUpSchema } from '@duckrow/domain/accounts';
import { Router } from 'express';
import { accountRoute } from '../../middleware/handlers';
import { describeMembership } from '../families/families.service';
import { deleteSession } from '../sessions/sessions.repository';
import { signIn, signUp } from './accounts.service';

export const authRoutes = Router();

authRoutes.post('/signup', async (request, response) => {
  response.status(201).json(await signUp(request.app.locals.runtime, signUpSchema.parse(request.body)));
});

authRoutes.post('/login', async (request, response) => {
  response.json(await signIn(request.app.locals.runtime, signInSchema.parse(request.body)));
});

authRoutes.post(
  '/logout',
  accountRoute(({ db, session }) => deleteSession(db, session.id)),
);

export const meRoutes = Router();

meRoutes.get('/', accountRoute(describeMembership));
