import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { layoutDirection } from './layout-direction';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function applyOnPhone({ laidOut, wanted }) {
  I18nManager.isRTL = laidOut === 'rtl';
  return layoutDirection.apply(wanted);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  await AsyncStorage.clear();
});

test('Arabic forces the mirrored layout', async () => {
  await applyOnPhone({ laidOut: 'ltr', wanted: 'rtl' });

  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
});

test('English on an Arabic phone forbids the mirrored layout', async () => {
  await applyOnPhone({ laidOut: 'rtl', wanted: 'ltr' });

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
});

test('a layout that is right already needs no reload', async () => {
  await applyOnPhone({ laidOut: 'ltr', wanted: 'ltr' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that did not turn the layout is not tried again', async () => {
  await applyOnPhone({ laidOut: 'ltr', wanted: 'rtl' });
  await applyOnPhone({ laidOut: 'ltr', wanted: 'rtl' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('choosing Arabic afresh reloads afresh', async () => {
  await applyOnPhone({ laidOut: 'ltr', wanted: 'rtl' });
  await applyOnPhone({ laidOut: 'ltr', wanted: 'ltr' });
  await applyOnPhone({ laidOut: 'ltr', wanted: 'rtl' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
