import { randomUUID } from 'node:crypto';
import { NEW_PASSWORD } from '../factories/accounts';
import { PASSWORD, profile } from '../server/people';
import { ANY_ACCOUNT, ANY_MEMBER, ANY_PARENT, ANYONE, PARENT, PARENT_OR_CHILD } from './callers';

export const ACCOUNT_ROUTES = {
  'GET /health': { allowed: ANYONE },
  'POST /auth/signup': { allowed: ANYONE, body: () => ({ email: 'sam@example.com', password: PASSWORD }) },
  'POST /auth/login': { allowed: ANYONE, body: ({ child }) => ({ email: child.email, password: PASSWORD }) },
  'POST /auth/code': { allowed: ANYONE, body: ({ signInCode }) => ({ code: signInCode }) },
  'POST /auth/logout': { allowed: ANY_ACCOUNT },
  'GET /me': { allowed: ANY_ACCOUNT },
  'DELETE /me': { allowed: ANY_ACCOUNT },
  'POST /me/password': {
    allowed: ANY_ACCOUNT,
    body: () => ({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
  },
  'PUT /push-address': { allowed: ANY_ACCOUNT, body: () => ({ token: 'push-token', gateway: 'fcm' }) },

  'POST /families': {
    allowed: ['newcomer'],
    refusedWith: 409,
    body: () => ({ name: 'The Smiths', timezone: 'Europe/Paris', ...profile('Sam') }),
  },
  'POST /families/join': {
    allowed: ['newcomer'],
    refusedWith: 409,
    body: ({ family }) => ({ inviteCode: family.inviteCode, ...profile('Sam') }),
  },
  'POST /families/parent-invites': { allowed: ANY_PARENT },
  'POST /families/invite-code': { allowed: ANY_PARENT },
  'PATCH /families/:id': {
    allowed: PARENT,
    id: 'family',
    body: () => ({ name: 'The Smiths', timezone: 'Pacific/Auckland' }),
  },

  'GET /members': { allowed: ANY_MEMBER },
  'POST /members': { allowed: ANY_PARENT, body: () => ({ id: randomUUID(), ...profile('Ava') }) },
  'PATCH /members/:id': { allowed: PARENT_OR_CHILD, id: 'child', body: () => profile('Sam') },
  'DELETE /members/:id': { allowed: PARENT, id: 'child' },
  'POST /members/:id/sign-in-code': { allowed: PARENT, id: 'child' },
  'POST /members/:id/sign-out': { allowed: PARENT, id: 'child' },

  'GET /sync': {
    allowed: ANY_MEMBER,
    query: ({ cursor }) => ({ since: cursor.replace(/\.\d+\./, '.0.'), wait: 0 }),
  },
  'PUT /schedule-report': {
    allowed: ANY_MEMBER,
    body: ({ cursor }) => ({ cursor, until: '2027-01-21T09:00:00Z' }),
  },
  'POST /media': { allowed: ANY_MEMBER, isUpload: true },
  'GET /media/:id': { allowed: PARENT_OR_CHILD, id: 'photo', query: () => ({ size: 'thumb' }) },
};
