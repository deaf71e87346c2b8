import { HOUR } from '@duckrow/domain/time/instants';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type MemoryStore } from 'express-rate-limit';
import type { Settings } from '../config/settings';
import { ApiError } from '../errors';

declare module 'express-serve-static-core' {
  interface Locals {
    /** The server's counts of sign-ups and wrong guesses. Each starts afresh after an hour. */
    hourlyCounts: MemoryStore;
  }
}

/** Where a request comes from. An IPv6 household holds a whole subnet, which counts as one address. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? 'unknown');
}

export function limitSignUps(settings: Settings, store: MemoryStore): RequestHandler {
  return rateLimit({
    store,
    windowMs: HOUR,
    limit: settings.SIGN_UPS_PER_HOUR,
    keyGenerator: (request) => `sign-ups from ${addressOf(request)}`,
    handler: (_request, _response, next) => next(new ApiError(429, 'too-fast')),
  });
}
