import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterThisTest } from '../clean-up';

/** An empty folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'duckrow-test-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}
