import { createApi } from '../../api/api';
import { codeOf } from '../../api/failure';
import type { Services } from '../../services/services';
import type { Session } from '../../store/store';
import { readJson, storageKey, writeJson } from '../../store/stored-json';

// The phone is signed in only while this row and the token both exist.
const SESSION_KEY = storageKey('session');

export async function loadSession({ storage, tokenStorage }: Services): Promise<Session | null> {
  const [stored, token] = await Promise.all([
    readJson<Pick<Session, 'memberId'>>(storage, SESSION_KEY),
    tokenStorage.read(),
  ]);
  return stored && token ? { token, memberId: stored.memberId } : null;
}

export async function saveSession(
  { storage, tokenStorage }: Services,
  { token, memberId }: Session,
): Promise<void> {
  await tokenStorage.write(token);
  await writeJson(storage, SESSION_KEY, { memberId });
}

/** Signs the phone out. The token stays until `revokeLeftoverToken` has told the server. */
export function forgetSession({ storage }: Services): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}

/** Ends on the server a session that this phone has left, which also stops its pushes. Offline, it waits for the next call. */
export async function revokeLeftoverToken({ server, tokenStorage }: Services): Promise<void> {
  const token = await tokenStorage.read();
  if (!token) return;
  const isRevoked = await createApi(
    server,
    token,
  )({ method: 'POST', url: '/auth/logout' }).then(
    () => true,
    (error: unknown) => codeOf(error) === 'signed-out',
  );
  if (isRevoked) await tokenStorage.clear();
}
