import type { RequestHandler } from 'express';

/** Logs the method, path and status alone: headers, queries and bodies hold tokens and the family's words. */
export const logRequest: RequestHandler = (request, response, next) => {
  const { method, path } = request;
  const { logger } = request.app.locals.runtime;
  response.on('finish', () => logger.info({ method, path, status: response.statusCode }));
  next();
};
