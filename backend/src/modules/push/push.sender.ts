import type { ItemLink, PushAddress } from '@duckrow/domain/notifications';

export interface PushAlert {
  title: string;
  body: string;
  link: ItemLink;
}

export interface PushMessage {
  address: PushAddress;
  /** Null for a silent push, which only asks the app to sync. */
  alert: PushAlert | null;
}

/** `retry` is a passing failure; `refused` will never succeed; `dead-token` means that the app has gone from the phone. */
export type PushOutcome = 'sent' | 'retry' | 'refused' | 'dead-token';

export interface PushSender {
  /** A rejection counts as `retry`. */
  send: (message: PushMessage) => Promise<PushOutcome>;
}
