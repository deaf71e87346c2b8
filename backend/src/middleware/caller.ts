import type { Request } from 'express';
import { transact, type AccountContext, type FamilyContext } from '../context';
import { NoRightError } from '../errors';
import { identifyCaller, type Caller } from '../modules/sessions/sessions.service';
import { settleFamily } from '../scheduled/settle';

/** Who sent a request. Throws 401 for anyone who is not signed in. */
export function callerOf(request: Request): Caller {
  const { db, clock } = request.app.locals.runtime;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return identifyCaller(db, token, clock.now());
}

/** Runs work for whoever is signed in, in one transaction. */
export function asAccount<Result>(request: Request, work: (context: AccountContext) => Result): Result {
  const { runtime } = request.app.locals;
  const { session, member, family, settleAt } = callerOf(request);

  // What time alone changes, such as a new week, happens first and stays even if this request is refused.
  if (family && settleAt && settleAt <= runtime.clock.now()) settleFamily(runtime, family);

  return transact(runtime, (context) => work({ ...context, session, member, family }));
}

/** Runs work for a member of a family, in one transaction. */
export function asMember<Result>(request: Request, work: (context: FamilyContext) => Result): Result {
  return asAccount(request, (context) => {
    const { member, family } = context;
    if (!member || !family) throw new NoRightError('no-family');
    return work({ ...context, member, family });
  });
}
