import { codeOf, Failure } from '../api/failure';
import type { Client } from './client';
import { kindOf, withoutHeldUp } from './outbox/queued-write';

function isCreateOnItsWay({ store }: Client, id: string): boolean {
  return withoutHeldUp(store.getState().outbox).some(
    (write) => write.input.id === id && write.state === 'waiting' && kindOf(write).creates,
  );
}

/** Deletes a record on the server, along with this phone's unsent writes to it. Rejects without a connection. */
export async function deleteRecord(client: Client, route: string, id: string): Promise<void> {
  const { store, session, outbox } = client;

  // Until the server has answered the create, a copy of it could still arrive after the deletion.
  if (isCreateOnItsWay(client, id)) await session.connection?.catchUp();
  if (isCreateOnItsWay(client, id)) throw new Failure('unreachable');

  await client.writeNow({ method: 'DELETE', url: `${route}/${id}` }).catch((error: unknown) => {
    if (codeOf(error) !== 'not-found') throw error;
  });
  await outbox.remove(store.getState().outbox.filter((write) => write.input.id === id));
}
