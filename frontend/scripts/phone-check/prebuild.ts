import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { FIREBASE_FILES } from '../../plugins/firebase-files';
import type { Prebuild } from './judge-prebuild';
import { FRONTEND, NODE_MODULES, runExpo } from './run-expo';

const INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'react-native.config.js'];

const reactNativeLinksSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoLinksSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function readIfThere(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

function makeUpFirebaseFiles(folder: string): void {
  writeFileSync(join(folder, FIREBASE_FILES.android), '{}');
  writeFileSync(join(folder, FIREBASE_FILES.ios), '<plist version="1.0"><dict></dict></plist>');
}

function findLinkedPackages(folder: string, platform: 'android' | 'ios'): string[] {
  const ask = (command: string): unknown =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json'], folder));

  return [
    ...Object.keys(reactNativeLinksSchema.parse(ask('react-native-config')).dependencies),
    ...expoLinksSchema.parse(ask('resolve')).modules.map(({ packageName }) => packageName),
  ];
}

/** Writes both native projects from a copy of the app's configuration. It needs no SDK and no network. */
export function prebuild(folder: string, hasFirebase: boolean): Prebuild {
  for (const input of INPUTS) cpSync(join(FRONTEND, input), join(folder, input), { recursive: true });
  symlinkSync(NODE_MODULES, join(folder, 'node_modules'), 'junction');
  if (hasFirebase) makeUpFirebaseFiles(folder);

  runExpo('cli', ['prebuild', '--no-install'], folder);

  const linked = { android: findLinkedPackages(folder, 'android'), ios: findLinkedPackages(folder, 'ios') };
  return {
    hasFirebase,
    linked,
    libraryManifests: linked.android.map((name) =>
      readIfThere(join(NODE_MODULES, name, 'android/src/main/AndroidManifest.xml')),
    ),
    read: (path) => readIfThere(join(folder, path)),
  };
}
