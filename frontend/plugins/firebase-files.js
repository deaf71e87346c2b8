const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

// One file switches Firebase on, so a build for the platform whose file was forgotten stops and says so.
const hasFirebase = Object.values(FIREBASE_FILES).some((file) => existsSync(join(__dirname, '..', file)));

module.exports = { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase };
