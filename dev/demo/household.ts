import { randomUUID } from 'node:crypto';
import type { Credentials, SessionGrant } from '@duckrow/domain/accounts';
import type { Membership, OneTimeCode } from '@duckrow/domain/families';
import type { Profile } from '@duckrow/domain/members';
import { addTime, MINUTE } from '@duckrow/domain/time/instants';
import { duckColors } from '@duckrow/frontend/src/theme/colors';
import { Caller } from './caller';
import type { MovableServer } from './timeline';

const password = 'quackquack';

export const DEMO_LOGINS = {
  mum: { email: 'mum@example.com', password },
  dad: { email: 'dad@example.com', password },
  mia: { email: 'mia@example.com', password },
  leo: { email: 'leo@example.com', password },
};

export interface Person {
  id: string;
  /** Ava has no phone, so hers is Mum's. */
  phone: Caller;
}

export type ChildName = 'mia' | 'leo' | 'ava';
export type Household = Record<'mum' | 'dad' | ChildName, Person>;

function profile(displayName: string, avatarColor: string): Profile {
  return { displayName, avatarColor, language: 'en' };
}

export async function foundHousehold(server: MovableServer, timezone: string): Promise<Household> {
  const stranger = new Caller(server.url, null);

  async function enter(login: Credentials, url: string, details: object): Promise<Person & Membership> {
    const { token } = await stranger.post<SessionGrant>('/auth/signup', login);
    const phone = new Caller(server.url, token);
    const membership = await phone.post<Membership>(url, details);
    // Members are listed in the order that they joined.
    await server.runUntil(addTime(server.now(), MINUTE));
    return { ...membership, id: membership.member.id, phone };
  }

  const mum = await enter(DEMO_LOGINS.mum, '/families', {
    name: 'The Parkers',
    timezone,
    ...profile('Mum', duckColors.pink),
  });
  const { inviteCode } = mum.family;
  const { code } = await mum.phone.post<OneTimeCode>('/families/parent-invites');
  const dad = await enter(DEMO_LOGINS.dad, '/families/join', {
    inviteCode: code,
    ...profile('Dad', duckColors.green),
  });
  const mia = await enter(DEMO_LOGINS.mia, '/families/join', {
    inviteCode,
    ...profile('Mia', duckColors.yellow),
  });
  const leo = await enter(DEMO_LOGINS.leo, '/families/join', {
    inviteCode,
    ...profile('Leo', duckColors.blue),
  });
  const ava = { id: randomUUID(), phone: mum.phone };
  await mum.phone.post('/members', { id: ava.id, ...profile('Ava', duckColors.purple) });
  return { mum, dad, mia, leo, ava };
}
