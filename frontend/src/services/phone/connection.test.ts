import NetInfo from '@react-native-community/netinfo';
import { onConnectionChange } from './connection';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('./server-url', () => ({ serverUrl: 'https://duckrow.example' }));

const [configuration] = NetInfo.configure.mock.lastCall;

const netInfoSays = (isInternetReachable) =>
  NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });
const probeGets = (status) => configuration.reachabilityTest({ status });

function listen() {
  const heard = [];
  return { heard, unsubscribe: onConnectionChange((isConnected) => heard.push(isConnected)) };
}

test('the probe goes to our own server', () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://duckrow.example/health',
    useNativeReachability: false,
  });
});

test('only a settled change is announced', () => {
  const { heard } = listen();

  [null, true, true, false, null, true].forEach(netInfoSays);

  expect(heard).toEqual([true, false, true]);
});

test("our server's answer overrules Android's verdict", async () => {
  const { heard } = listen();
  netInfoSays(false);

  await probeGets(204);

  expect(heard).toEqual([false, true]);
});

test("a hotel's sign-in page is not a connection", async () => {
  expect(await probeGets(200)).toBe(false);
});

test('nothing is announced after unsubscribing', async () => {
  const { heard, unsubscribe } = listen();

  unsubscribe();
  await probeGets(204);

  expect(heard).toEqual([]);
});
