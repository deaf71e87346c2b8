import type { Clock } from '@duckrow/domain/time/instants';
import type { AxiosRequestConfig } from 'axios';
import type { Audio } from './audio';
import type { Camera } from './camera';
import type { CrashReports } from './crash-reports';
import type { DatePicker } from './date-picker';
import type { DeviceCalendar } from './device-calendar';
import type { KeptFiles } from './kept-files';
import type { LayoutDirection } from './layout-direction';
import type { LocalNotifications } from './local-notifications';
import type { PushService } from './push';
import type { Storage, TokenStorage } from './storage';
import type { System } from './system';

/** All that the app asks of the device that it runs on. An entry point hands these to `<App>`. */
export interface Services {
  server: { url: string; adapter: AxiosRequestConfig['adapter'] };
  audio: Audio;
  calendar: DeviceCalendar;
  camera: Camera;
  clock: Clock;
  crashReports: CrashReports;
  DatePicker: DatePicker;
  files: KeptFiles;
  layoutDirection: LayoutDirection;
  notifications: LocalNotifications;
  push: PushService;
  storage: Storage;
  system: System;
  tokenStorage: TokenStorage;
}
