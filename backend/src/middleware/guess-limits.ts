import type { Request } from 'express';
import type { MemoryStore } from 'express-rate-limit';
import { ApiError } from '../errors';
import { addressOf } from './rate-limits';

// How many people's allowances of wrong passwords it takes to close a whole address, or an account everywhere.
const ALLOWANCES_BEFORE_CLOSING = 5;

/** Checks a password or code and says whether it is right. After too many wrong ones it throws 429 instead. */
export type Judge = (check: () => boolean | Promise<boolean>) => Promise<boolean>;

interface Allowance {
  key: string;
  limit: number;
}

async function requireTriesLeft(counts: MemoryStore, allowances: Allowance[]): Promise<void> {
  for (const { key, limit } of allowances) {
    const count = await counts.get(key);
    if (count && count.totalHits >= limit) throw new ApiError(429, 'too-fast');
  }
}

/** Stops at the first allowance that is spent, so that one guesser cannot use up the wider ones after it. */
async function countWrongGuess(counts: MemoryStore, allowances: Allowance[]): Promise<void> {
  for (const { key, limit } of allowances) {
    const count = await counts.increment(key);
    if (count.totalHits > limit) throw new ApiError(429, 'too-fast');
  }
}

// The library's middleware counts a request until it has succeeded, and so refuses right answers sent together.
function judgeWithin(counts: MemoryStore, allowances: Allowance[]): Judge {
  return async (check) => {
    await requireTriesLeft(counts, allowances);
    const isRight = await check();
    // Guesses sent together all pass the first look, so even a right one needs a second.
    if (isRight) await requireTriesLeft(counts, allowances);
    else await countWrongGuess(counts, allowances);
    return isRight;
  };
}

/** The tight limit is for one account at one address, so neither a sibling nor a stranger locks anyone else out. */
export function passwordJudge(request: Request, account: string): Judge {
  const limit = request.app.locals.runtime.settings.WRONG_PASSWORDS_PER_HOUR;
  const address = addressOf(request);
  return judgeWithin(request.app.locals.hourlyCounts, [
    { key: `passwords from ${address} for ${account}`, limit },
    { key: `passwords from ${address}`, limit: limit * ALLOWANCES_BEFORE_CLOSING },
    { key: `passwords for ${account}`, limit: limit * ALLOWANCES_BEFORE_CLOSING },
  ]);
}

/** Invite and sign-in codes share one count. Someone who tries a sign-in code has no account to count by. */
export function codeJudge(request: Request, accountId?: string): Judge {
  const limit = request.app.locals.runtime.settings.WRONG_CODES_PER_HOUR;
  const allowances = [{ key: `codes from ${addressOf(request)}`, limit }];
  if (accountId) allowances.push({ key: `codes by ${accountId}`, limit });
  return judgeWithin(request.app.locals.hourlyCounts, allowances);
}
