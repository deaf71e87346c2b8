import type { PushAddress } from '@duckrow/domain/notifications';
import type { Client } from '../client';

/** If the server is away, the address goes at the next opening. */
export function sendPushAddress(client: Client, address: PushAddress): Promise<void> {
  return client.api({ method: 'PUT', url: '/push-address', data: address }).catch(() => undefined);
}

/** Registers for pushes where that is allowed, and notes for Home's banner what stands in the way. Never rejects. */
export async function registerForPush(client: Client, isAllowed: Promise<boolean>): Promise<void> {
  const { services, store } = client;
  try {
    if (!(await isAllowed)) return store.setState({ notificationTrouble: 'denied' });
    const address = await services.push.register();
    store.setState({ notificationTrouble: null });
    await sendPushAddress(client, address);
  } catch {
    store.setState({ notificationTrouble: 'push-failed' });
  }
}
