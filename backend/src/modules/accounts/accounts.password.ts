import type { PasswordChange } from '@duckrow/domain/accounts';
import { hash, verify } from '@node-rs/argon2';
import type { AccountContext } from '../../context';
import { NoRightError, RuleError } from '../../errors';
import type { Judge } from '../../middleware/guess-limits';
import type { Runtime } from '../../runtime';
import { deleteOtherSessions, saveSession } from '../sessions/sessions.repository';
import { recheckWaitingDevices } from '../sessions/sessions.service';
import type { Session } from '../sessions/sessions.table';
import { deleteSignInCode, findAccount, saveAccount } from './accounts.repository';
import type { Account } from './accounts.table';

/** The slow half of a change, kept out of the transaction: the account as it will be, if the caller may change it. */
export async function preparePasswordChange(
  { db, clock }: Runtime,
  session: Session,
  { currentPassword = '', newPassword }: PasswordChange,
  judge: Judge,
): Promise<Account> {
  const account = findAccount(db, session.accountId);
  const currentHash = account?.passwordHash;
  if (!currentHash) throw new RuleError('no-password');

  const mayReset = session.mayResetUntil !== null && clock.now() < session.mayResetUntil;
  const isAllowed = mayReset || (await judge(() => verify(currentHash, currentPassword)));
  // Not 401, on which the phone would sign out.
  if (!isAllowed) throw new NoRightError('wrong-password');
  return { ...account, passwordHash: await hash(newPassword) };
}

/** Saves the new password, and closes every way in but this device. */
export function applyPasswordChange(context: AccountContext, account: Account): void {
  const { db, now, session } = context;
  saveAccount(db, account);
  saveSession(db, { ...session, lastUsedAt: now, mayResetUntil: null });
  deleteSignInCode(db, account.id);
  deleteOtherSessions(db, session);
  recheckWaitingDevices(context);
}
