import { HOUR } from '@duckrow/domain/time/instants';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';
import type { Settings } from '../config/settings';
import { ApiError } from '../errors';

declare module 'express-serve-static-core' {
  interface Request {
    /** The server's counts of sign-ups and wrong guesses. Each starts afresh after an hour. */
    hourlyCounts: MemoryStore;
  }
}

// Express matches a route in any letter case, and with a trailing slash.
const SIGN_UP_PATH = /^\/auth\/signup/i;

/** Where a request comes from. An IPv6 household holds a whole subnet, which counts as one address. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? 'unknown');
}

export function rateLimits(settings: Settings): RequestHandler {
  const store = new MemoryStore();
  const limitSignUps = rateLimit({
    store,
    windowMs: HOUR,
    limit: settings.SIGN_UPS_PER_HOUR,
    keyGenerator: (request) => `sign-ups from ${addressOf(request)}`,
    handler: (_request, _response, next) => next(new ApiError(429, 'too-fast')),
  });

  // Not a Router, because falling through one would cost every request a turn of the event loop.
  return (request, response, next) => {
    request.hourlyCounts = store;
    const isSignUp = request.method === 'POST' && SIGN_UP_PATH.test(request.path);
    return isSignUp ? limitSignUps(request, response, next) : next();
  };
}
