import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Share } from 'react-native';
import type { System } from '../system';
import { onConnectionChange } from './connection';

export const system: System = {
  newId: randomUUID,
  preferredLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,

  isActive: () => AppState.currentState !== 'background',

  onActiveChange(handler) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a permission prompt or the control centre, with the app still in front.
      if (state !== 'inactive') handler(state === 'active');
    });
    return () => subscription.remove();
  },

  onConnectionChange,

  onBackPress(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },

  tapHaptic() {
    // A phone that cannot vibrate goes without.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },

  async share(text) {
    await Share.share({ message: text });
  },

  openSettings: () => Linking.openSettings(),
  restart: () => reloadAppAsync(),
};
