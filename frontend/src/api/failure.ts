import { isErrorCode, type ErrorCode } from '@duckrow/domain/errors';
import { z } from 'zod';

export type FailureCode = ErrorCode | 'unreachable' | 'timed-out' | 'file-lost' | 'phone-fault';

/** Something that went wrong and that the user can be told about: the app translates the code. */
export class Failure extends Error {
  readonly code: FailureCode;
  /** Null when no answer came. */
  readonly status: number | null;

  constructor(code: FailureCode, status: number | null = null) {
    super(code);
    this.code = code;
    this.status = status;
  }
}

const errorBody = z.object({ error: z.object({ code: z.custom<ErrorCode>(isErrorCode) }) });

// What a proxy means when it answers in our server's place, with a page of its own.
const CODES_BY_STATUS: Record<number, FailureCode> = {
  403: 'forbidden',
  404: 'not-found',
  408: 'timed-out',
  413: 'file-too-large',
  429: 'too-fast',
};

export function failureOfAnswer(status: number, body: unknown): Failure {
  const code = errorBody.safeParse(body).data?.error.code ?? CODES_BY_STATUS[status] ?? 'server-fault';
  return new Failure(code, status);
}

export function codeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'phone-fault';
}

/** Whether sending the same request again would only fail again. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof Failure)) return false;
  if (error.status === null) return error.code === 'file-lost';
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
