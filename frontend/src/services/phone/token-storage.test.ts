import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './token-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

const reinstall = () => AsyncStorage.clear();

beforeEach(() => tokenStorage.write('secret'));

test('a token that was written is read back', async () => {
  expect(await tokenStorage.read()).toBe('secret');
});

test('a cleared token is gone', async () => {
  await tokenStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});

test('the token stays on this phone and can be read while it is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session-token', 'secret', {
    keychainAccessible: 'after first unlock, this device only',
  });
});

test('a reinstalled app has no token', async () => {
  await reinstall();

  expect(await tokenStorage.read()).toBeNull();
});

test("a reinstalled app takes the last install's token out of the keychain", async () => {
  await reinstall();

  await tokenStorage.read();

  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});

test('a keychain that cannot be reached is not taken for an empty one', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));

  await expect(tokenStorage.read()).rejects.toThrow('locked');
});
