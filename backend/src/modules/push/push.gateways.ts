import type { PushAddress } from '@duckrow/domain/notifications';
import type { ProviderOptions } from '@parse/node-apn';
import { limitFunction } from 'p-limit';
import type { Logger } from 'pino';
import type { PushCredentials } from '../../config/push-credentials';
import { createApnsSender } from './push.apns';
import { createFcmSender } from './push.fcm';
import type { PushSender } from './push.sender';

/** How the two libraries reach their gateways. */
interface Network {
  apns: ProviderOptions;
  fetch: typeof fetch;
}

/** Keeps a stalled gateway from using up the sockets that requests need. */
function limited(sender: PushSender): PushSender {
  return { send: limitFunction(sender.send, { concurrency: 100 }) };
}

/** Sends each push through its phone's gateway, and drops those for a gateway that has no credentials. */
export function createPushSender(
  { apns, fcm }: PushCredentials,
  logger: Logger,
  network: Network = { apns: {}, fetch },
): PushSender {
  if (!apns) logger.warn('Push to iPhones is off, as APNS_KEY_FILE is not set. An open app still updates.');
  if (!fcm)
    logger.warn('Push to Android is off, as FCM_SERVICE_ACCOUNT_FILE is not set. An open app still updates.');

  const senders: Record<PushAddress['gateway'], PushSender | undefined> = {
    apns: apns && limited(createApnsSender(apns, logger, { ...network.apns, production: true })),
    'apns-sandbox': apns && limited(createApnsSender(apns, logger, { ...network.apns, production: false })),
    fcm: fcm && limited(createFcmSender(fcm, logger, network.fetch)),
  };
  return { send: async (message) => senders[message.address.gateway]?.send(message) ?? 'refused' };
}
