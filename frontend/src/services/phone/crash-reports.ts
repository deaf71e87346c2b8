import type * as Firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReports } from '../crash-reports';

const NO_REPORTS: CrashReports = { identify: () => undefined, record: () => undefined };

/** From this call on, Crashlytics also receives uncaught errors. */
export function startCrashReports(): CrashReports {
  // A build without the Firebase files leaves the native module out, and the library throws without it.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return NO_REPORTS;

  // eslint-disable-next-line @typescript-eslint/no-require-imports, @typescript-eslint/no-unsafe-assignment
  const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return {
    identify: (memberId) => void firebase.setUserId(crashlytics, memberId ?? ''),
    record: (error) => firebase.recordError(crashlytics, error),
  };
}
