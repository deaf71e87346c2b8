import { createContext, useContext } from 'react';
import type { Client } from '../features/client';
import type { Services } from '../services/services';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient needs <App> above it');
  return client;
}

export function useServices(): Services {
  return useClient().services;
}
