import compression from 'compression';
import type { Response } from 'express';

const compress = compression();

export function answer(response: Response, result: unknown, status = 200): void {
  response.setHeader('Cache-Control', 'no-store');
  if (result === undefined) response.status(204).end();
  else response.status(status).json(result);
}

/** For lists of records. Other answers are too short to repay the setting up of compression. */
export function answerCompressed(response: Response, result: unknown): void {
  void compress(response.req, response, () => answer(response, result));
}
