import { selectOneBy, upsertInto } from '../../db/statements';
import { accounts } from './accounts.table';

export const findAccountByEmail = selectOneBy(accounts, accounts.email);
export const saveAccount = upsertInto(accounts);
