import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  TIME_TO_RESET_PASSWORD,
  type CodeSessionGrant,
} from '@duckrow/domain/accounts';
import type { OneTimeCode } from '@duckrow/domain/families';
import { addTime, MINUTE } from '@duckrow/domain/time/instants';
import { transact, type Context } from '../../context';
import { MissingError } from '../../errors';
import type { Judge } from '../../middleware/guess-limits';
import type { Runtime } from '../../runtime';
import { randomCode } from '../families/families.invites';
import { hashSecret, startSession } from '../sessions/sessions.service';
import { deleteSignInCode, findAccount, findSignInCode, saveSignInCode } from './accounts.repository';
import type { Account } from './accounts.table';

/** Makes a single-use code that signs a device in to an account. It cancels the account's last one. */
export function issueSignInCode({ db, now }: Pick<Context, 'db' | 'now'>, accountId: string): OneTimeCode {
  const code = randomCode(SIGN_IN_CODE_LENGTH);
  const expiresAt = addTime(now, SIGN_IN_CODE_MINUTES * MINUTE);
  saveSignInCode(db, { id: accountId, codeHash: hashSecret(code), expiresAt });
  return { code, expiresAt };
}

function findAccountByCode({ db, now }: Context, code: string): Account | undefined {
  const issued = findSignInCode(db, hashSecret(code));
  return issued && now < issued.expiresAt ? findAccount(db, issued.id) : undefined;
}

function redeemSignInCode(context: Context, code: string): CodeSessionGrant {
  const account = findAccountByCode(context, code);
  if (!account) throw new MissingError('wrong-code');
  deleteSignInCode(context.db, account.id);

  const mayResetPassword = account.email !== null;
  const mayResetUntil = mayResetPassword ? addTime(context.now, TIME_TO_RESET_PASSWORD) : null;
  return { ...startSession(context, account.id, mayResetUntil), mayResetPassword };
}

export async function signInByCode(runtime: Runtime, code: string, judge: Judge): Promise<CodeSessionGrant> {
  await judge(() => transact(runtime, (context) => findAccountByCode(context, code) !== undefined));
  return transact(runtime, (context) => redeemSignInCode(context, code));
}
