import type { Services } from '../../services/services';
import { clientOf } from '../client';

/** What a closed app does when the phone lets it run: sync, and top up the scheduled notifications. */
export async function syncInBackground(services: Services): Promise<void> {
  const client = clientOf(services);
  await client.open();
  await client.catchUp();
}
