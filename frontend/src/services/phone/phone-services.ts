import { systemClock } from '@duckrow/domain/time/instants';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { audio } from './audio';
import { camera } from './camera';
import { startCrashReports } from './crash-reports';
import { deviceCalendar } from './device-calendar';
import { keptFiles } from './kept-files';
import { layoutDirection } from './layout-direction';
import { localNotifications } from './local-notifications';
import { push } from './push';
import { serverUrl } from './server-url';
import { system } from './system';
import { tokenStorage } from './token-storage';

export const phoneServices: Services = {
  // Expo's `fetch` cannot send a file by its address, as an upload does.
  server: { url: serverUrl, adapter: 'xhr' },
  audio,
  calendar: deviceCalendar,
  camera,
  clock: systemClock,
  crashReports: startCrashReports(),
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  files: keptFiles,
  layoutDirection,
  notifications: localNotifications,
  push,
  storage: AsyncStorage,
  system,
  tokenStorage,
};
