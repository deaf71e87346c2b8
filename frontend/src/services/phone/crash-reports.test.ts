import { readFileSync } from 'node:fs';

const LIBRARY = '@react-native-firebase/crashlytics';

function launch({ hasFirebase = true } = {}) {
  const firebase = {
    getCrashlytics: jest.fn(() => 'crashlytics'),
    recordError: jest.fn(),
    setUserId: jest.fn(),
  };
  const loadLibrary = jest.fn(() => firebase);
  const findNativeModule = jest.fn(() => (hasFirebase ? {} : null));

  jest.resetModules();
  jest.doMock(LIBRARY, loadLibrary);
  jest.doMock('react-native', () => ({ TurboModuleRegistry: { get: findNativeModule } }));
  const reports = jest.requireActual('./crash-reports').startCrashReports();
  return { reports, firebase, loadLibrary, findNativeModule };
}

test('a build without Firebase never loads the library', () => {
  const { reports, loadLibrary } = launch({ hasFirebase: false });

  reports.record(new Error('Oops'));

  expect(loadLibrary).not.toHaveBeenCalled();
});

test('Crashlytics starts at once, so that it catches an error during launch', () => {
  expect(launch().firebase.getCrashlytics).toHaveBeenCalled();
});

test('reports carry the member id', () => {
  const { reports, firebase } = launch();

  reports.identify('member-1');

  expect(firebase.setUserId).toHaveBeenCalledWith('crashlytics', 'member-1');
});

test('signing out blanks the member id', () => {
  const { reports, firebase } = launch();

  reports.identify(null);

  expect(firebase.setUserId).toHaveBeenCalledWith('crashlytics', '');
});

test('an error is recorded', () => {
  const { reports, firebase } = launch();

  reports.record(new Error('Oops'));

  expect(firebase.recordError).toHaveBeenCalledWith('crashlytics', new Error('Oops'));
});

test('the installed library still has the native module that is looked for', () => {
  const [moduleName] = launch().findNativeModule.mock.lastCall;

  expect(readFileSync(require.resolve(LIBRARY), 'utf8')).toContain(`'${moduleName}'`);
});
