import {
  TIME_TO_RESET_PASSWORD,
  type CodeSessionGrant,
  type Credentials,
  type SessionGrant,
} from '@duckrow/domain/accounts';
import type { JoinFamily, MembershipOrNone, NewFamily } from '@duckrow/domain/families';
import { addTime } from '@duckrow/domain/time/instants';
import { createApi } from '../../api/api';
import { codeOf, Failure } from '../../api/failure';
import type { Client } from '../client';
import { carryLanguageChoice } from '../language';

async function beginSession(client: Client, token: string): Promise<void> {
  const { member } = await createApi(
    client.services.server,
    token,
  )<MembershipOrNone>({ method: 'GET', url: '/me' });
  await client.session.begin({ token, memberId: member?.id ?? null });
  if (member) await carryLanguageChoice(client, member).catch(client.services.crashReports.record);
  await client.catchUp();
}

async function authenticate(client: Client, url: string, data: object): Promise<void> {
  const askAsStranger = createApi(client.services.server, null);
  const grant = await askAsStranger<SessionGrant | CodeSessionGrant>({ method: 'POST', url, data });
  if ('mayResetPassword' in grant && grant.mayResetPassword) {
    await client.note({
      mayResetPasswordUntil: addTime(client.services.clock.now(), TIME_TO_RESET_PASSWORD),
    });
  }
  await beginSession(client, grant.token);
}

async function enterFamily(client: Client, url: string, data: object): Promise<void> {
  const { session } = client.store.getState();
  if (!session) throw new Failure('signed-out');
  await client.api({ method: 'POST', url, data }).catch((error: unknown) => {
    // An earlier try got through and only its answer was lost.
    if (codeOf(error) !== 'already-in-family') throw error;
  });
  await beginSession(client, session.token);
}

export function signUp(client: Client, credentials: Credentials): Promise<void> {
  return authenticate(client, '/auth/signup', credentials);
}

export function signIn(client: Client, credentials: Credentials): Promise<void> {
  return authenticate(client, '/auth/login', credentials);
}

export function signInWithCode(client: Client, code: string): Promise<void> {
  return authenticate(client, '/auth/code', { code });
}

export function createFamily(client: Client, family: NewFamily): Promise<void> {
  return enterFamily(client, '/families', family);
}

export function joinFamily(client: Client, joining: JoinFamily): Promise<void> {
  return enterFamily(client, '/families/join', joining);
}
