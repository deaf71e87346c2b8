import { ERROR_MESSAGES, type ErrorCode } from '@duckrow/domain/errors';
import { z } from 'zod';

const fullDisk = z.object({ code: z.enum(['ENOSPC', 'EDQUOT', 'SQLITE_FULL']) });

export function isFullDisk(error: unknown): boolean {
  return fullDisk.safeParse(error).success;
}

export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode, message: string = ERROR_MESSAGES[code]) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export class InvalidError extends ApiError {
  constructor(code: ErrorCode, message?: string) {
    super(400, code, message);
  }
}

export class NoRightError extends ApiError {
  constructor(code: ErrorCode = 'forbidden') {
    super(403, code);
  }
}

export class MissingError extends ApiError {
  constructor(code: ErrorCode = 'not-found') {
    super(404, code);
  }
}

/** The request is well formed and the caller's to make, but one of the product's rules forbids it. */
export class RuleError extends ApiError {
  constructor(code: ErrorCode, message?: string) {
    super(409, code, message);
  }
}
