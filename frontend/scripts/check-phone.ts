import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportBundles } from './phone-check/export-bundles';
import { inMegabytes, judgeBundle } from './phone-check/judge-bundle';
import { judgePrebuild } from './phone-check/judge-prebuild';
import { prebuild } from './phone-check/prebuild';

function report(subject: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const scratch = mkdtempSync(join(tmpdir(), 'duckrow-phone-'));

try {
  for (const hasFirebase of [false, true]) {
    const variant = hasFirebase ? 'with' : 'without';
    report(`prebuild ${variant} Firebase`, judgePrebuild(prebuild(join(scratch, variant), hasFirebase)));
  }
  for (const bundle of exportBundles(join(scratch, 'export'))) {
    const sizes = `${inMegabytes(bundle.bytes)}, with ${inMegabytes(bundle.assetBytes)} of assets`;
    report(`${bundle.platform} bundle: ${sizes}`, judgeBundle(bundle));
  }
} finally {
  rmSync(scratch, { recursive: true });
}
