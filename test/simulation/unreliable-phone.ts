import { Client } from '../../frontend/src/features/client';
import { saveSession } from '../../frontend/src/features/session/stored-session';
import { listRecords } from '../../frontend/src/store/records';
import { selectMe } from '../../frontend/src/store/store';
import { makePhone } from '../phone/fake-phone';
import { unreliableDisk } from './unreliable-disk';
import { unreliableNetwork } from './unreliable-network';

export class DiskFault extends Error {}

const forever = () => new Promise(() => undefined);

/** A phone whose app can be killed at any moment: from then on, nothing that it does reaches the disk or the network. */
export function unreliablePhone(world, owner) {
  const { services } = makePhone(world.server);

  function launch() {
    const isKilled = () => phone.client !== client;
    const send = unreliableNetwork(world, phone);
    const client = new Client({
      ...services,
      server: { url: world.server.url, adapter: (request) => (isKilled() ? forever() : send(request)) },
      crashReports: { ...services.crashReports, record: world.noteError },
      ...unreliableDisk(services, async () => {
        if (world.mishap(0.05)) await world.turns.wait();
        if (!isKilled() && world.mishap(0.01)) phone.kill();
        if (isKilled()) await forever();
        if (phone.isDiskFull || world.mishap(0.02)) throw new DiskFault();
      }),
    });
    return client;
  }

  const phone = {
    owner,
    disk: services,
    client: null,
    isOpen: false,
    /** Opening, signing in or signing out. */
    isBusy: false,
    isOffline: false,
    isDiskFull: false,
    askedToDelete: [],
    state: () => phone.client.store.getState(),
    me: () => (phone.isOpen ? selectMe(phone.state()) : undefined),
    shown: (collection) => listRecords(phone.state().records, collection),

    storeSession: () => saveSession(services, { token: owner.token, memberId: owner.id }),

    kill() {
      phone.client = null;
      phone.isOpen = false;
    },

    async open() {
      phone.kill();
      const client = (phone.client = launch());
      await client.open();
      if (phone.client !== client) return;
      phone.isOpen = true;
      await client.setOnScreen(true);
    },
  };
  return phone;
}
