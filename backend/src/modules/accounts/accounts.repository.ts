import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { selectOneBy, upsertInto } from '../../db/statements';
import { accounts, signInCodes } from './accounts.table';

export const findAccount = selectOneBy(accounts, accounts.id);
export const findAccountByEmail = selectOneBy(accounts, accounts.email);
export const saveAccount = upsertInto(accounts);
export const findSignInCode = selectOneBy(signInCodes, signInCodes.codeHash);
export const saveSignInCode = upsertInto(signInCodes);

/** The account's sessions, push addresses and sign-in code go with it. */
export function deleteAccountRow(db: Db, id: string): void {
  db.delete(accounts).where(eq(accounts.id, id)).run();
}

export function deleteSignInCode(db: Db, accountId: string): void {
  db.delete(signInCodes).where(eq(signInCodes.id, accountId)).run();
}
