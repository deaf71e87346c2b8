import { SECOND } from '@duckrow/domain/time/instants';
import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { FcmCredentials } from '../../config/push-credentials';
import type { PushAlert, PushOutcome, PushSender } from './push.sender';

const SILENT = { data: { body: '{}' }, android: { priority: 'HIGH' } };

/** expo-notifications parses `data.body` and hands it to the app as the notification's data. */
function visible({ title, body, link }: PushAlert): object {
  return {
    notification: { title, body },
    data: { body: JSON.stringify(link) },
    android: { priority: 'HIGH', notification: { channel_id: 'updates' } },
  };
}

const failureSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function reasonIn(answer: unknown): string | undefined {
  return failureSchema.safeParse(answer).data?.error.details.find((detail) => detail.errorCode)?.errorCode;
}

/** A bare 404 can mean a wrong project, so only FCM's own word drops a token. */
function outcomeOf(status: number, reason: string | undefined): PushOutcome {
  if (reason === 'UNREGISTERED') return 'dead-token';
  return status === 400 || reason === 'SENDER_ID_MISMATCH' ? 'refused' : 'retry';
}

export function createFcmSender(
  account: FcmCredentials,
  logger: Logger,
  fetchImplementation: typeof fetch,
): PushSender {
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: { fetchImplementation, timeout: 10 * SECOND },
  });

  return {
    async send({ address, alert }) {
      const { status, data } = await client.request<unknown>({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
        data: { message: { token: address.token, ...(alert ? visible(alert) : SILENT) } },
        validateStatus: () => true,
      });
      if (status === 200) return 'sent';

      const reason = reasonIn(data);
      logger.warn({ gateway: address.gateway, status, reason }, 'FCM did not take a push');
      return outcomeOf(status, reason);
    },
  };
}
