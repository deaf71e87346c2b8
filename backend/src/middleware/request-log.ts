import type { RequestHandler } from 'express';

/** Logs the method, path and status alone: headers, queries and bodies hold tokens and the family's words. */
export const logRequest: RequestHandler = (request, response, next) => {
  const { method, path } = request;
  const { logger } = request.app.locals.runtime;
  response.on('finish', () => {
    // Our own paths hold only ids. One that reached no route could hold anything, so only its start is kept.
    const safePath = request.route ? path : path.split('/', 2).join('/');
    logger.info({ method, path: safePath, status: response.statusCode });
  });
  next();
};
