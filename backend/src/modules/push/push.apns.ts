import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import type { Logger } from 'pino';
import type { ApnsCredentials } from '../../config/push-credentials';
import type { PushAlert, PushOutcome, PushSender } from './push.sender';

const SILENT = {
  pushType: 'background',
  priority: 5,
  rawPayload: { aps: { 'content-available': 1 }, body: {} },
};

/** expo-notifications hands the app the top-level `body` as the notification's data. */
function visible({ title, body, link }: PushAlert): object {
  return {
    pushType: 'alert',
    priority: 10,
    rawPayload: { aps: { alert: { title, body }, sound: 'default' }, body: link },
  };
}

/** Refused credentials (403) count as passing, so that the pushes go once the operator has put them right. */
function outcomeOf({ status, response }: ResponseFailure): PushOutcome {
  if (status === 410 || response?.reason === 'BadDeviceToken') return 'dead-token';
  if (response?.reason === 'IdleTimeout') return 'retry';
  return status === 400 || status === 413 ? 'refused' : 'retry';
}

export function createApnsSender(
  { bundleId, ...token }: ApnsCredentials,
  logger: Logger,
  connection: ProviderOptions,
): PushSender {
  // The library would retry at once, where the dispatcher backs off.
  const provider = new apn.Provider({ token, connectionRetryLimit: 0, ...connection });

  return {
    async send({ address, alert }) {
      const notification = new apn.Notification({ topic: bundleId, ...(alert ? visible(alert) : SILENT) });
      const [failure] = (await provider.send(notification, address.token)).failed;
      if (!failure) return 'sent';

      const reason = failure.response?.reason ?? failure.error?.message;
      logger.warn({ gateway: address.gateway, status: failure.status, reason }, 'APNs did not take a push');
      return outcomeOf(failure);
    },
  };
}
