import { codeOf } from '../api/failure';
import type { Client } from './client';
import type { QueuedWrite } from './outbox/queued-write';

/** Deletes a record on the server, along with this phone's unsent writes to it. Rejects without a connection. */
export async function deleteRecord(client: Client, route: string, id: string): Promise<void> {
  const listOwnWrites = (): QueuedWrite[] =>
    client.store.getState().outbox.filter((write) => write.input.id === id);

  // A create that is still on its way would otherwise arrive after the deletion.
  if (listOwnWrites().length > 0) await client.session.connection?.catchUp();

  await client.writeNow({ method: 'DELETE', url: `${route}/${id}` }).catch((error: unknown) => {
    if (codeOf(error) !== 'not-found') throw error;
  });
  await client.outbox.remove(listOwnWrites());
}
