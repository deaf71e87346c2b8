import { createApi, type Api } from '../../api/api';
import { codeOf, Failure } from '../../api/failure';
import type { Client } from '../client';

function isSignedOut(error: unknown): boolean {
  return codeOf(error) === 'signed-out';
}

async function deleteAccount(api: Api, keepFamily: boolean): Promise<void> {
  try {
    await api({ method: 'DELETE', url: '/me', params: { keepFamily } });
  } catch (error) {
    if (isSignedOut(error)) throw error;
    // If only the answer was lost, the server no longer knows the account.
    const isGone = await api({ method: 'GET', url: '/me' }).then(() => false, isSignedOut);
    if (!isGone) throw error;
  }
}

/** Deletes the member on the server, and all of theirs on this phone. Rejects without a connection. */
export async function deleteMyData(client: Client, { withFamily } = { withFamily: false }): Promise<void> {
  const { services, store, outbox } = client;
  const { session } = store.getState();
  if (!session) throw new Failure('signed-out');

  // Not through the session's connection: the feed may hear of the deletion first, which cuts off its calls.
  await deleteAccount(createApi(services.server, session.token), !withFamily);

  await client.session.signOut();
  // A session that the feed ended has kept its unsent writes for the member's return.
  await outbox.remove(store.getState().strandedWrites.filter((write) => write.memberId === session.memberId));
}
