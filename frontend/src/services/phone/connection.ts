import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../system';
import { serverUrl } from './server-url';

type ConnectionHandler = (isConnected: boolean) => void;

const probeListeners = new Set<ConnectionHandler>();

NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  useNativeReachability: false,
  // NetInfo still passes on Android's own verdict, which is "offline" wherever Google is blocked, and
  // corrects it only when the probe's answer changes. So each answer is heard here too.
  reachabilityTest: async ({ status }) => {
    const isReachable = status === 204;
    probeListeners.forEach((listener) => listener(isReachable));
    return isReachable;
  },
});

export function onConnectionChange(handler: ConnectionHandler): Unsubscribe {
  let wasConnected: boolean | undefined;

  function report(isConnected: boolean | null): void {
    if (typeof isConnected !== 'boolean' || isConnected === wasConnected) return;
    wasConnected = isConnected;
    handler(isConnected);
  }

  probeListeners.add(report);
  const stopListening = NetInfo.addEventListener((state) => report(state.isInternetReachable));
  return () => {
    probeListeners.delete(report);
    stopListening();
  };
}
