import { judgePrebuild } from './judge-prebuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Duckrow/Info.plist';
const CONTACTS = '<uses-permission\n android:name="android.permission.READ_CONTACTS" />';
const UNWANTED_CONTACTS = 'The Android app should not have android.permission.READ_CONTACTS';

function problemsWith({ files = {}, ...changes }) {
  return judgePrebuild({
    hasFirebase: false,
    linked: { android: [], ios: [] },
    libraryManifests: [],
    read: (path) => files[path] ?? '',
    ...changes,
  });
}

test('a manifest that allows backups fails', () => {
  const problems = problemsWith({ files: { [MANIFEST]: '<application android:allowBackup="true">' } });

  expect(problems).toContain(`${MANIFEST} lacks android:allowBackup="false"`);
});

test('an iOS app that allows plain HTTP fails', () => {
  const problems = problemsWith({ files: { [INFO_PLIST]: '<key>NSAllowsArbitraryLoads</key>\n <true/>' } });

  expect(problems).toContainEqual(expect.stringContaining('NSAllowsArbitraryLoads'));
});

test('a setting that is spread over lines is found', () => {
  const problems = problemsWith({ files: { [INFO_PLIST]: '<key>NSAllowsArbitraryLoads</key>\n <false/>' } });

  expect(problems).not.toContainEqual(expect.stringContaining('NSAllowsArbitraryLoads'));
});

test('a permission that a library brings along fails', () => {
  expect(problemsWith({ libraryManifests: [CONTACTS] })).toContain(UNWANTED_CONTACTS);
});

test("a library's permission that the app blocks passes", () => {
  const files = { [MANIFEST]: CONTACTS.replace('/>', 'tools:node="remove"/>') };

  expect(problemsWith({ files, libraryManifests: [CONTACTS] })).not.toContain(UNWANTED_CONTACTS);
});

test('blocking a permission that the app needs fails', () => {
  const blocked = '<uses-permission android:name="android.permission.RECORD_AUDIO" tools:node="remove"/>';

  expect(problemsWith({ files: { [MANIFEST]: blocked } })).toContain(
    'The Android app lacks android.permission.RECORD_AUDIO',
  );
});

test('an iOS prompt for something that the app does not use fails', () => {
  const problems = problemsWith({ files: { [INFO_PLIST]: '<key>NSFaceIDUsageDescription</key>' } });

  expect(problems).toContain(`${INFO_PLIST} should not have NSFaceIDUsageDescription`);
});

test('an iOS prompt that one language lacks fails', () => {
  const hindi = 'ios/Duckrow/Supporting/hi.lproj/InfoPlist.strings';

  const problems = problemsWith({ files: { [hindi]: 'NSCameraUsageDescription = "कैमरा";' } });

  expect(problems).toContain(`${hindi} lacks NSMicrophoneUsageDescription`);
});

test("Expo's own right-to-left setting fails", () => {
  const problems = problemsWith({ files: { [INFO_PLIST]: '<key>ExpoLocalization_supportsRTL</key>' } });

  expect(problems).toContain(`${INFO_PLIST} should not have ExpoLocalization_`);
});

test('Firebase that is linked without its files fails', () => {
  const problems = problemsWith({ linked: { android: [], ios: ['@react-native-firebase/app'] } });

  expect(problems).toContain('Autolinking for ios should not have @react-native-firebase/app');
});

test('Firebase that has its files and is never started fails', () => {
  expect(problemsWith({ hasFirebase: true })).toContain(
    'ios/Duckrow/AppDelegate.swift lacks FirebaseApp.configure()',
  );
});
