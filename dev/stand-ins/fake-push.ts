import type { PushAlert, PushMessage } from '@duckrow/backend/modules/push/push.sender';
import type { ItemLink, PushAddress } from '@duckrow/domain/notifications';
import type { PushService } from '@duckrow/frontend/src/services/push';
import { Listeners } from './listeners';

/** A phone's end of push: it replays what the server's recording sender has kept into the app's handlers. */
export class FakePush implements PushService {
  readonly received: PushAlert[] = [];
  isBroken = false;
  readonly token: string;
  private readonly arrivals = new Listeners();
  private readonly taps = new Listeners<ItemLink>();
  readonly onReceive = this.arrivals.add;
  readonly onOpen = this.taps.add;
  readonly onNewAddress = new Listeners<PushAddress>().add;

  constructor(token: string) {
    this.token = token;
  }

  async register(): Promise<PushAddress> {
    if (this.isBroken) throw new Error('The gateway gave no token');
    return { token: this.token, gateway: 'fcm' };
  }

  replay({ alert }: PushMessage): void {
    if (alert) this.received.push(alert);
    this.arrivals.tell();
  }

  tap(link: ItemLink): void {
    this.taps.tell(link);
  }
}
