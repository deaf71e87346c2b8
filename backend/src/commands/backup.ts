import path from 'node:path';
import { backUp } from '../backup';
import { readSettings } from '../config/settings';
import { exitWithReason } from '../exit';

try {
  const [target] = process.argv.slice(2);
  if (!target) throw new Error('Name a folder for it: npm run backup -- <folder>');

  const lost = backUp(readSettings(process.env).DATA_DIR, target);
  console.log(`Backed up to ${path.resolve(target)}`);
  if (lost.length > 0) {
    console.error(
      `These files are missing from the server's disk, and so from the backup:\n${lost.join('\n')}`,
    );
    process.exitCode = 2;
  }
} catch (error) {
  exitWithReason('The backup failed.', error);
}
