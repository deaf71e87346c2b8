import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Bundle } from './judge-bundle';
import { FRONTEND, runExpo } from './run-expo';

const filesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const metadataSchema = z.object({ fileMetadata: z.object({ android: filesSchema, ios: filesSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

// Hermes ships no compiler for Linux on Arm, so there the bundles stay JavaScript.
const FORMAT = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Bundles the app from its real entry, as a release build does. */
export function exportBundles(folder: string): Bundle[] {
  runExpo('cli', ['export', '--source-maps', '--output-dir', folder, ...FORMAT], FRONTEND);

  const readJson = (file: string): unknown => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const sizeOf = (file: string): number => statSync(join(folder, file)).size;

  const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytes: sizeOf(bundle),
    assetBytes: assets.reduce((total, { path }) => total + sizeOf(path), 0),
    sources: sourceMapSchema.parse(readJson(`${bundle}.map`)).sources,
  }));
}
