import { isErrorCode } from '@duckrow/domain/errors';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { ApiError, InvalidError, isFullDisk, MissingError } from '../errors';

// Express, its body parser and its file sender mark what the request did wrong with a status.
const requestFault = z.object({ status: z.number().min(400).max(499) });

function describeInvalidInput({ issues }: z.ZodError): ApiError {
  const [first] = issues;
  const code: unknown = first?.code === 'custom' ? first.params?.code : undefined;
  if (isErrorCode(code)) return new InvalidError(code);
  return new InvalidError('invalid', `${first?.path.join('.') || 'body'}: ${first?.message}`);
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return describeInvalidInput(error);
  if (isFullDisk(error)) return new ApiError(507, 'disk-full');

  const status = requestFault.safeParse(error).data?.status;
  if (status === 413) return new ApiError(413, 'body-too-large');
  if (status === 404) return new MissingError();
  return status ? new InvalidError('invalid') : new ApiError(500, 'server-fault');
}

export const answerWithError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, code, message } = toApiError(error);
  if (status >= 500) request.app.locals.runtime.logger.error({ err: error }, 'A request failed');
  // A file that failed to send has already set its own type and lifetime.
  response.type('json').set('Cache-Control', 'no-store');
  response.status(status).json({ error: { code, message } });
};
