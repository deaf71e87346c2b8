import { LANGUAGES } from '@duckrow/domain/languages';
import { FIREBASE_PACKAGES } from '../../plugins/firebase-files';

export interface Prebuild {
  hasFirebase: boolean;
  /** The npm packages whose native code goes into each app. */
  linked: { android: string[]; ios: string[] };
  /** Gradle merges these into the app's own manifest. */
  libraryManifests: string[];
  /** The text of a file that the prebuild wrote, or '' if it wrote none. */
  read: (path: string) => string;
}

interface Setting {
  file: string;
  text: string;
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Duckrow/Info.plist';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
  // The camera needs it on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const IOS_PROMPTS = ['Calendars', 'CalendarsFullAccess', 'Camera', 'Microphone', 'PhotoLibrary'].map(
  (name) => `NS${name}UsageDescription`,
);

// The development client adds this prompt, and a build step that takes it out of a release.
const DEVELOPMENT_PROMPT = 'NSLocalNetworkUsageDescription';

const SETTINGS: Setting[] = [
  { file: MANIFEST, text: 'android:allowBackup="false"' },
  { file: MANIFEST, text: 'android:dataExtractionRules="@xml/nothing_leaves"' },
  { file: MANIFEST, text: 'android:usesCleartextTraffic="false"' },
  { file: MANIFEST, text: 'android:supportsRtl="true"' },
  { file: MANIFEST, text: '"expo.modules.updates.ENABLED" android:value="false"' },
  { file: MANIFEST, text: '@drawable/notification_icon' },
  { file: `${RESOURCES}/xml/nothing_leaves.xml`, text: '<device-transfer><exclude' },
  { file: `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`, text: '<monochrome' },
  { file: `${RESOURCES}/values/styles.xml`, text: '"AppTheme" parent="Theme.AppCompat.Light' },
  { file: 'android/gradle.properties', text: 'AsyncStorage_db_size_in_MB=' },
  { file: INFO_PLIST, text: '<key>NSAllowsArbitraryLoads</key><false/>' },
  { file: INFO_PLIST, text: '<key>UIUserInterfaceStyle</key><string>Light</string>' },
  { file: INFO_PLIST, text: '<string>remote-notification</string>' },
  { file: INFO_PLIST, text: '<string>processing</string>' },
  { file: 'ios/Duckrow/Duckrow.entitlements', text: 'aps-environment' },
];

const FIREBASE_SETTINGS: Setting[] = [
  { file: 'android/app/build.gradle', text: 'com.google.gms.google-services' },
  { file: 'android/app/build.gradle', text: 'com.google.firebase.crashlytics' },
  { file: 'ios/Duckrow/AppDelegate.swift', text: 'FirebaseApp.configure()' },
  { file: 'ios/Podfile.properties.json', text: '"ios.useFrameworks": "dynamic"' },
];

function compareLists(place: string, found: string[], wanted: string[]): string[] {
  return [
    ...wanted.filter((item) => !found.includes(item)).map((item) => `${place} lacks ${item}`),
    ...found.filter((item) => !wanted.includes(item)).map((item) => `${place} should not have ${item}`),
  ];
}

function compareSetting({ read }: Prebuild, { file, text }: Setting, isWanted = true): string[] {
  const isThere = read(file).replace(/>\s+</g, '><').includes(text);
  return compareLists(file, isThere ? [text] : [], isWanted ? [text] : []);
}

function judgeAndroidPermissions({ read, libraryManifests }: Prebuild): string[] {
  const tags: string[] =
    [read(MANIFEST), ...libraryManifests].join('').match(/<uses-permission[^>]*>/g) ?? [];
  const nameIn = (tag: string): string => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;

  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  const requested = [...new Set(tags.map(nameIn))].filter((name) => !blocked.includes(name));
  return compareLists('The Android app', requested, ANDROID_PERMISSIONS);
}

function judgeIosPrompts({ read }: Prebuild, file: string): string[] {
  const prompts: string[] = read(file).match(/NS\w+UsageDescription/g) ?? [];
  return compareLists(
    file,
    prompts.filter((prompt) => prompt !== DEVELOPMENT_PROMPT),
    IOS_PROMPTS,
  );
}

function judgeLanguage(prebuild: Prebuild, language: string): string[] {
  const iosLocale = language === 'zh' ? 'zh-Hans' : language;
  return [
    ...judgeIosPrompts(prebuild, `ios/Duckrow/Supporting/${iosLocale}.lproj/InfoPlist.strings`),
    ...compareSetting(prebuild, { file: INFO_PLIST, text: `<string>${iosLocale}</string>` }),
    ...compareSetting(prebuild, { file: `${RESOURCES}/xml/locales_config.xml`, text: `name="${language}` }),
  ];
}

function judgeFirebase(prebuild: Prebuild): string[] {
  const { hasFirebase, linked } = prebuild;
  return [
    ...FIREBASE_SETTINGS.flatMap((setting) => compareSetting(prebuild, setting, hasFirebase)),
    ...Object.entries(linked).flatMap(([platform, packages]) =>
      compareLists(
        `Autolinking for ${platform}`,
        packages.filter((name) => name.includes('firebase')),
        hasFirebase ? FIREBASE_PACKAGES : [],
      ),
    ),
  ];
}

/** What is wrong with the two native projects, a line each. */
export function judgePrebuild(prebuild: Prebuild): string[] {
  return [
    ...SETTINGS.flatMap((setting) => compareSetting(prebuild, setting)),
    // Expo's right-to-left settings would overrule the app's own language at every start.
    ...compareSetting(prebuild, { file: INFO_PLIST, text: 'ExpoLocalization_' }, false),
    ...judgeAndroidPermissions(prebuild),
    ...judgeIosPrompts(prebuild, INFO_PLIST),
    ...LANGUAGES.flatMap((language) => judgeLanguage(prebuild, language)),
    ...judgeFirebase(prebuild),
  ];
}
