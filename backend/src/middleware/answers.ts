import compression from 'compression';
import type { Response } from 'express';

const compress = compression();

export function answer(response: Response, result: unknown, status = 200): void {
  response.setHeader('Cache-Control', 'no-store');
  if (result === undefined) response.status(204).end();
  // Not `json()`, which parses and rebuilds the content type for every answer.
  else
    response
      .status(status)
      .setHeader('Content-Type', 'application/json; charset=utf-8')
      .end(JSON.stringify(result));
}

/** For lists of records. Other answers are too short to repay the setting up of compression. */
export function answerCompressed(response: Response, result: unknown): void {
  void compress(response.req, response, () => answer(response, result));
}
