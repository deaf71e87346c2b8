import type { PushMessage, PushOutcome, PushSender } from '@duckrow/backend/modules/push/push.sender';

/** Stands in for the phones' gateways: it keeps each message, so that a test or the preview can replay it. */
export class RecordingPushSender implements PushSender {
  readonly sent: PushMessage[] = [];

  async send(message: PushMessage): Promise<PushOutcome> {
    this.sent.push(message);
    return 'sent';
  }

  sentTo(token: string): PushMessage[] {
    return this.sent.filter((message) => message.address.token === token);
  }
}
