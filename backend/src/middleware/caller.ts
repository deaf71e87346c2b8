import type { Instant } from '@duckrow/domain/time/instants';
import type { Request } from 'express';
import { transact, type AccountContext, type FamilyContext } from '../context';
import { isFullDisk, NoRightError } from '../errors';
import { identifyCaller, noteUse, type Caller } from '../modules/sessions/sessions.service';
import { settleFamily } from '../scheduled/settle';

/** Who sent a request. Throws 401 for anyone who is not signed in. */
export function callerOf(request: Request, now = request.app.locals.runtime.clock.now()): Caller {
  const { db } = request.app.locals.runtime;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return identifyCaller(db, token, now);
}

function isRead(request: Request): boolean {
  return request.method === 'GET';
}

/** What time alone changes, such as a new week, happens first and stays even if the request is refused. */
function catchUpWithTime(request: Request, { session, family, settleAt }: Caller, now: Instant): void {
  const { runtime } = request.app.locals;
  try {
    noteUse(runtime.db, session, now);
    if (family && settleAt && settleAt <= now) settleFamily(runtime, family);
  } catch (error) {
    // On a full disk a read shows what is stored. A write must not be judged by a week that is over.
    if (!isFullDisk(error) || !isRead(request)) throw error;
  }
}

/** Runs work for whoever is signed in, in one transaction. */
export function asAccount<Result>(request: Request, work: (context: AccountContext) => Result): Result {
  const { runtime } = request.app.locals;
  const arrivedAt = runtime.clock.now();
  const caller = callerOf(request, arrivedAt);
  catchUpWithTime(request, caller, arrivedAt);

  const { session, member, family } = caller;
  const lock = isRead(request) ? 'deferred' : 'immediate';
  return transact(
    runtime,
    ({ db, now, afterCommit }) => work({ db, now, afterCommit, session, member, family }),
    lock,
  );
}

/** Runs work for a member of a family, in one transaction. */
export function asMember<Result>(request: Request, work: (context: FamilyContext) => Result): Result {
  return asAccount(request, ({ db, now, afterCommit, session, member, family }) => {
    if (!member || !family) throw new NoRightError('no-family');
    return work({ db, now, afterCommit, session, member, family });
  });
}
