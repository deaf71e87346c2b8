import { randomUUID } from 'node:crypto';
import { bodyOf, callerWith, familyOfTwo, PASSWORD, profile, signUp } from '../server/people';
import { startServer } from '../server/test-server';

export const NEW_PASSWORD = 'battery staple';

/** What a response with this status and error code matches. */
export const refusedWith = (status, code) => ({ status, body: { error: { code } } });

export const trySignUp = (server, fields = {}) =>
  callerWith(server).post('/auth/signup', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    ...fields,
  });
export const signIn = (server, email, password = PASSWORD) =>
  callerWith(server).post('/auth/login', { email, password });
export const signInByCode = (server, code) => callerWith(server).post('/auth/code', { code });
export const changePassword = (person, fields = {}) =>
  person.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields });
export const resetPassword = (device) => device.post('/me/password', { newPassword: NEW_PASSWORD });
export const join = (person, inviteCode, fields = {}) =>
  person.post('/families/join', { inviteCode, ...profile('Sam'), ...fields });
export const joinAsNewcomer = async (server, inviteCode, fields = {}) =>
  join(await signUp(server), inviteCode, fields);
export const addChild = (parent, fields = {}) =>
  parent.post('/members', { id: randomUUID(), displayName: 'Ava', avatarColor: '#B9A2EE', ...fields });

export async function signInCodeFor(parent, child) {
  return (await bodyOf(parent.post(`/members/${child.id}/sign-in-code`))).code;
}

export async function parentCodeFrom(parent) {
  return (await bodyOf(parent.post('/families/parent-invites'))).code;
}

export async function secondDeviceOf({ server, email }) {
  return callerWith(server, (await bodyOf(signIn(server, email))).token);
}

/** A device that a parent has signed a child in to. */
export async function deviceByCode(parent, child) {
  const { token } = await bodyOf(signInByCode(parent.server, await signInCodeFor(parent, child)));
  return { ...callerWith(parent.server, token), id: child.id };
}

/** A new server with one account on it, which has no family yet. */
export async function newcomer(serverOptions = {}) {
  const server = await startServer(serverOptions);
  return { server, person: await signUp(server) };
}

export async function familyWithAddedChild(makeFamily = familyOfTwo) {
  const family = await makeFamily();
  return { ...family, addedChild: await bodyOf(addChild(family.parent)) };
}

export async function familyOfTwenty() {
  const family = await familyOfTwo();
  await Promise.all(Array.from({ length: 18 }, () => bodyOf(addChild(family.parent))));
  return family;
}

/** Resolves once the server is holding the device's sync. Unless it is woken, `answer` is an empty 200. */
export async function startWaitingSync(device) {
  const { waitingSyncs } = device.server.runtime;
  const { cursor } = await device.sync();
  const nextChange = waitingSyncs.nextChange.bind(waitingSyncs);
  const isHeld = new Promise((resolve) => {
    waitingSyncs.nextChange = (...wait) => {
      resolve();
      return nextChange(...wait);
    };
  });
  const answer = Promise.resolve(device.get('/sync').query({ since: cursor, wait: 30 }));
  await isHeld;
  return { answer };
}
