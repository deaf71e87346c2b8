import { HOUR } from '@duckrow/domain/time/instants';
import { Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Settings } from '../config/settings';
import { ApiError } from '../errors';

export function rateLimits(settings: Settings): Router {
  return Router().post(
    '/auth/signup',
    rateLimit({
      windowMs: HOUR,
      limit: settings.SIGN_UPS_PER_HOUR,
      handler: (_request, _response, next) => next(new ApiError(429, 'too-fast')),
    }),
  );
}
