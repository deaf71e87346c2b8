import type { Family } from '@duckrow/domain/families';
import type { Member } from '@duckrow/domain/members';
import type { Instant } from '@duckrow/domain/time/instants';
import type { Db } from './db/connection';
import { prepared } from './db/statements';
import type { Session } from './modules/sessions/sessions.table';
import type { Runtime } from './runtime';

/** Work that must wait until the transaction is on disk: files, pushes and waking other phones. */
type Effect = (runtime: Runtime) => void;

export interface Context {
  db: Db;
  now: Instant;
  afterCommit: (effect: Effect) => void;
}

/** Work on one family, with or without a caller. */
export interface FamilyScope extends Context {
  family: Family;
}

/** A request from someone who is signed in and may not have joined a family yet. */
export interface AccountContext extends Context {
  session: Session;
  member: Member | null;
  family: Family | null;
}

/** A request from a member of a family. */
export interface FamilyContext extends FamilyScope {
  session: Session;
  member: Member;
}

/** Whether the write lock is taken at the start, or only if there is a write. */
type Lock = 'immediate' | 'deferred';

const transactionOf = prepared((db) => db.$client.transaction((work: () => unknown) => work()));

/** The write is committed, and must be answered as done whatever becomes of its effects. */
function runEffect(runtime: Runtime, effect: Effect): void {
  try {
    effect(runtime);
  } catch (error) {
    runtime.logger.warn({ err: error }, 'Work that follows a write failed');
  }
}

/** Runs work in one transaction, and then the effects that it asked for. */
export function transact<Result>(
  runtime: Runtime,
  work: (context: Context) => Result,
  lock: Lock = 'immediate',
): Result {
  const effects: Effect[] = [];
  const context: Context = {
    db: runtime.db,
    now: runtime.clock.now(),
    afterCommit: (effect) => effects.push(effect),
  };
  let result!: Result;
  transactionOf(runtime.db)[lock](() => (result = work(context)));
  for (const effect of effects) runEffect(runtime, effect);
  return result;
}
