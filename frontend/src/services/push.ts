import type { ItemLink, PushAddress } from '@duckrow/domain/notifications';
import type { Unsubscribe } from './system';

export interface PushService {
  /** This phone's token and the gateway that it is for. Rejects when the phone cannot get one. */
  register: () => Promise<PushAddress>;
  /** The gateway has replaced the token. */
  onNewAddress: (handler: (address: PushAddress) => void) => Unsubscribe;
  /** A push has arrived while the app is open. */
  onReceive: (handler: () => void) => Unsubscribe;
  /** A push or a local notification has been tapped, including the tap that launched the app. */
  onOpen: (handler: (link: ItemLink) => void) => Unsubscribe;
}
