import express, { type Express } from 'express';
import { MemoryStore } from 'express-rate-limit';
import { MissingError } from './errors';
import { answerWithError } from './middleware/errors';
import { limitSignUps } from './middleware/rate-limits';
import { logRequest } from './middleware/request-log';
import { securityHeaders } from './middleware/security-headers';
import { ROUTERS } from './modules/routers';
import type { Runtime } from './runtime';

declare module 'express-serve-static-core' {
  interface Locals {
    runtime: Runtime;
  }
}

export function createApp(runtime: Runtime): Express {
  const app = express();
  app.locals.runtime = runtime;
  app.locals.hourlyCounts = new MemoryStore();
  app.set('trust proxy', runtime.settings.TRUST_PROXY ?? false);
  app.disable('x-powered-by');
  // Phones follow the change feed, so nothing would ever send an ETag back.
  app.set('etag', false);

  app.use(logRequest, securityHeaders, express.json({ limit: '100kb' }));
  app.use('/auth/signup', limitSignUps(runtime.settings, app.locals.hourlyCounts));
  for (const [prefix, router] of Object.entries(ROUTERS)) app.use(prefix, router);
  app.use(() => {
    throw new MissingError();
  });
  app.use(answerWithError);
  return app;
}
