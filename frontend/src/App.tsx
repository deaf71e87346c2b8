import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { CrashBoundary } from './components/feedback/CrashBoundary';
import { clientOf } from './features/client';
import { RootNavigator } from './navigation/RootNavigator';
import { Providers } from './providers/Providers';
import { CrashScreen } from './screens/system/CrashScreen';
import type { Services } from './services/services';
import { FONT_FILES } from './theme/fonts';

interface Props {
  services: Services;
  /** The first screen is drawn, so the splash screen can go. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props): ReactNode {
  const client = clientOf(services);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [phase, setPhase] = useState<'opening' | 'open' | 'failed'>('opening');
  const isReady = phase !== 'opening' && (hasFonts || fontError !== null);

  useEffect(() => {
    client.open().then(
      () => setPhase('open'),
      () => setPhase('failed'),
    );
  }, [client]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <Providers client={client}>
      <CrashBoundary fallback={<CrashScreen />} onCrash={services.crashReports.record}>
        {phase === 'open' ? <RootNavigator /> : <CrashScreen />}
      </CrashBoundary>
    </Providers>
  );
}
