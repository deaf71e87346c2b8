import { deleteFrom, selectOneBy, upsertInto } from '../../db/statements';
import { accounts, signInCodes } from './accounts.table';

export const findAccount = selectOneBy(accounts, accounts.id);
export const findAccountByEmail = selectOneBy(accounts, accounts.email);
export const saveAccount = upsertInto(accounts);
export const findSignInCode = selectOneBy(signInCodes, signInCodes.codeHash);
export const saveSignInCode = upsertInto(signInCodes);

/** The account's sessions, push addresses and sign-in code go with it. */
export const deleteAccountRow = deleteFrom(accounts);

export const deleteSignInCode = deleteFrom(signInCodes);
