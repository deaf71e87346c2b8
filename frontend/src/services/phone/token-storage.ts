import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../storage';

const TOKEN = 'session-token';
const WRITTEN_BY_THIS_INSTALL = 'phone:token-written';

// A background sync reads the token while the phone is locked, and no backup should carry it elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function clear(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN, OPTIONS);
}

export const tokenStorage: TokenStorage = {
  async read() {
    if (await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL)) return SecureStore.getItemAsync(TOKEN, OPTIONS);
    // The iOS keychain outlives an uninstall, and a fresh install must not open as whoever had the last.
    await clear();
    return null;
  },

  async write(token) {
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'true');
    await SecureStore.setItemAsync(TOKEN, token, OPTIONS);
  },

  clear,
};
