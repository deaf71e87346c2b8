import { MINUTE } from '@duckrow/domain/time/instants';
import { useEffect } from 'react';
import { useClient } from '../providers/client-context';

/** Tells the client when the app is on screen, when the connection returns and when a minute has passed. */
export function useLiveClient(): void {
  const client = useClient();

  useEffect(() => {
    const { system, crashReports } = client.services;
    const setOnScreen = (isOnScreen: boolean): void =>
      void client.setOnScreen(isOnScreen).catch(crashReports.record);

    setOnScreen(system.isActive());
    const ticker = setInterval(() => client.readClock(), MINUTE);
    const stopWatchingScreen = system.onActiveChange(setOnScreen);
    const stopWatchingConnection = system.onConnectionChange(
      () => void client.catchUp().catch(crashReports.record),
    );

    return () => {
      clearInterval(ticker);
      stopWatchingScreen();
      stopWatchingConnection();
      setOnScreen(false);
    };
  }, [client]);
}
