import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from '../components/feedback/DialogProvider';
import { Toaster } from '../components/feedback/Toaster';
import type { Client } from '../features/client';
import { LanguageProvider } from './LanguageProvider';
import { ClientContext } from './client-context';

// A call that needs a connection fails at once without one, and no answer outlives its screen or its member.
const ASK_ONCE = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function Providers({ client, children }: { client: Client; children: ReactNode }): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: ASK_ONCE } }));
  return (
    <ClientContext value={client}>
      <I18nextProvider i18n={client.i18n}>
        <QueryClientProvider client={queries}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <LanguageProvider>
                <StatusBar style="dark" />
                <DialogProvider>{children}</DialogProvider>
                <Toaster />
              </LanguageProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ClientContext>
  );
}
