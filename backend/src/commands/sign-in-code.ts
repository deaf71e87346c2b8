import { existsSync } from 'node:fs';
import path from 'node:path';
import { emailField, SIGN_IN_CODE_MINUTES } from '@duckrow/domain/accounts';
import { systemClock } from '@duckrow/domain/time/instants';
import { DATABASE_FILE } from '../config/data-folder';
import { readSettings } from '../config/settings';
import { openDatabase } from '../db/connection';
import { exitWithReason } from '../exit';
import { issueSignInCode } from '../modules/accounts/accounts.codes';
import { findAccountByEmail } from '../modules/accounts/accounts.repository';

try {
  const email = emailField.safeParse(process.argv[2]).data;
  if (!email) throw new Error('Name an account: npm run sign-in-code -- someone@example.com');

  const file = path.resolve(readSettings(process.env).DATA_DIR, DATABASE_FILE);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);

  const db = openDatabase(file);
  const account = findAccountByEmail(db, email);
  if (!account) throw new Error(`No account has the address ${email}.`);
  const { code } = issueSignInCode({ db, now: systemClock.now() }, account.id);
  db.$client.close();

  console.log(`Sign-in code for ${email}: ${code}`);
  console.log(`It works once, within ${SIGN_IN_CODE_MINUTES} minutes, and lets them choose a new password.`);
} catch (error) {
  exitWithReason('No code was made.', error);
}
