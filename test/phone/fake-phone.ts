import { randomUUID } from 'node:crypto';
import { FakeCalendar } from '../../dev/stand-ins/fake-calendar';
import { FakeNotifications } from '../../dev/stand-ins/fake-notifications';
import { FakePush } from '../../dev/stand-ins/fake-push';
import { Listeners } from '../../dev/stand-ins/listeners';
import { clientOf } from '../../frontend/src/features/client';
import { keepPhoto } from '../../frontend/src/features/media/keep';
import { signIn } from '../../frontend/src/features/session/enter';
import { listRecords } from '../../frontend/src/store/records';
import { afterThisTest } from '../clean-up';
import { PASSWORD } from '../server/people';
import { makeClip, makePhoto } from '../server/photos';
import { memoryFiles, memoryStorage, memoryTokenStorage } from './memory-disk';
import { fakeNetwork } from './network';

function writeTemporary(files, bytes) {
  const uri = `file:///temporary/${randomUUID()}`;
  files.temporary.set(uri, bytes);
  return uri;
}

function fakeCamera(files) {
  const picture = { uri: 'file:///temporary/picture.heic', width: 4032, height: 3024 };
  return {
    requestPermission: async () => true,
    take: async () => picture,
    pickFromGallery: async () => picture,
    recoverInterrupted: async () => picture,
    toJpeg: async () => writeTemporary(files, await makePhoto()),
  };
}

function fakeAudio(files) {
  const played = [];
  return {
    played,
    requestMicrophone: async () => true,
    record: async () => ({ finish: async () => writeTemporary(files, makeClip()) }),
    play: async (uri) => {
      played.push(uri);
      return { stop: () => undefined };
    },
  };
}

function fakeSystem() {
  const [activeChanges, connectionChanges, backPresses] = [new Listeners(), new Listeners(), new Listeners()];
  const nothing = async () => undefined;
  return {
    activeChanges,
    connectionChanges,
    backPresses,
    newId: randomUUID,
    preferredLanguages: () => ['en'],
    timeZone: () => 'Europe/London',
    uses24HourClock: () => true,
    isActive: () => true,
    onActiveChange: activeChanges.add,
    onConnectionChange: connectionChanges.add,
    onBackPress: backPresses.add,
    tapHaptic: nothing,
    share: nothing,
    openSettings: nothing,
    restart: nothing,
  };
}

/** A phone with the app installed and not yet opened. It shares the server's clock; any service can be replaced by name. */
export function makePhone(server, replaced = {}) {
  const network = fakeNetwork();
  const files = memoryFiles();
  const phone = {
    network,
    crashes: [],
    directions: [],
    services: {
      server: { url: server.url, adapter: network.adapter },
      audio: fakeAudio(files),
      calendar: new FakeCalendar(),
      camera: fakeCamera(files),
      clock: { now: server.now },
      crashReports: { identify: () => undefined, record: (error) => phone.crashes.push(error) },
      DatePicker: () => null,
      files,
      layoutDirection: { apply: async (direction) => void phone.directions.push(direction) },
      notifications: new FakeNotifications(),
      push: new FakePush(randomUUID()),
      storage: memoryStorage(),
      system: fakeSystem(),
      tokenStorage: memoryTokenStorage(),
      ...replaced,
    },

    get client() {
      return clientOf(phone.services);
    },
    state: () => phone.client.store.getState(),
    /** What the screens would show of a collection. */
    shown: (collection) => listRecords(phone.state().records, collection),
    takePhoto: async () => keepPhoto(phone.services, await phone.services.camera.take()),

    /** Kills the app and opens it again, with only what it had stored. */
    async restart() {
      await phone.client.close();
      phone.services = { ...phone.services };
      await phone.client.open();
    },
  };
  afterThisTest(() => phone.client.close());
  return phone;
}

/** A phone on which `person` has signed in and synced. It syncs again on `client.catchUp()`, or by itself once on screen. */
export async function phoneOf(person, replaced = {}) {
  const phone = makePhone(person.server, replaced);
  await phone.client.open();
  await signIn(phone.client, { email: person.email, password: PASSWORD });
  return phone;
}
