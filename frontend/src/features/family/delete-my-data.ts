import { createApi } from '../../api/api';
import { Failure } from '../../api/failure';
import type { Client } from '../client';

/** Deletes the member on the server, and all of theirs on this phone. Rejects without a connection. */
export async function deleteMyData(client: Client): Promise<void> {
  const { services, store, outbox } = client;
  const { session } = store.getState();
  if (!session) throw new Failure('signed-out');

  // The feed may hear of the deletion first. That ends the session and cuts off its calls, so this is not one of them.
  const api = createApi(services.server, session.token);
  await api({ method: 'DELETE', url: '/me' });

  await client.session.signOut();
  // A session that the feed ended has kept its unsent writes for the member's return.
  await outbox.remove(store.getState().strandedWrites.filter((write) => write.memberId === session.memberId));
}
