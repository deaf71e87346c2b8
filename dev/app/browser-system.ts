import type { System, Unsubscribe } from '@duckrow/frontend/src/services/system';
import { showBanner } from './banners';

function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  handler: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  const subscription = new AbortController();
  for (const name of names) window.addEventListener(name, handler, { signal: subscription.signal });
  return () => subscription.abort();
}

const localFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const browserSystem: System = {
  newId: () => crypto.randomUUID(),
  preferredLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
  timeZone: () => localFormat.timeZone,
  uses24HourClock: () => !localFormat.hour12,
  isActive: () => !document.hidden,
  onActiveChange: (handler) => {
    const tell = (): void => handler(!document.hidden);
    document.addEventListener('visibilitychange', tell);
    return () => document.removeEventListener('visibilitychange', tell);
  },
  onConnectionChange: (handler) => listen(['online', 'offline'], () => handler(navigator.onLine)),
  onBackPress: (handler) => listen(['keydown'], ({ key }) => key === 'Escape' && handler()),
  tapHaptic: () => undefined,
  share: async (text) => showBanner({ title: 'A phone would offer to share this', body: text }),
  openSettings: async () =>
    showBanner({ title: 'A phone would open its settings', body: 'Here, take “deny” out of the address.' }),
  restart: async () => location.reload(),
};
