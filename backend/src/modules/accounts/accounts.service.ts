import { randomUUID } from 'node:crypto';
import type { Credentials, SessionGrant } from '@duckrow/domain/accounts';
import { hash, verify } from '@node-rs/argon2';
import { transact } from '../../context';
import { ApiError, RuleError } from '../../errors';
import type { Judge } from '../../middleware/guess-limits';
import type { Runtime } from '../../runtime';
import { startSession } from '../sessions/sessions.service';
import { findAccountByEmail, saveAccount } from './accounts.repository';

export async function signUp(runtime: Runtime, { email, password }: Credentials): Promise<SessionGrant> {
  const passwordHash = await hash(password);
  return transact(runtime, (context) => {
    if (findAccountByEmail(context.db, email)) throw new RuleError('email-taken');
    const account = { id: randomUUID(), email, passwordHash, createdAt: context.now };
    saveAccount(context.db, account);
    return startSession(context, account.id);
  });
}

async function isRightPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // An unknown address takes as long as a wrong password, so the time does not tell them apart.
  await hash(password);
  return false;
}

export async function signIn(
  runtime: Runtime,
  { email, password }: Credentials,
  judge: Judge,
): Promise<SessionGrant> {
  const checkedHash = findAccountByEmail(runtime.db, email)?.passwordHash;
  const isRight = await judge(() => isRightPassword(checkedHash, password));
  return transact(runtime, (context) => {
    // The password may have been changed, or the account deleted, during the check.
    const account = findAccountByEmail(context.db, email);
    if (!isRight || !account || account.passwordHash !== checkedHash)
      throw new ApiError(401, 'wrong-credentials');
    return startSession(context, account.id);
  });
}
