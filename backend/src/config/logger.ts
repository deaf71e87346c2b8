import { destination, pino, type Logger } from 'pino';
import { z } from 'zod';
import type { Settings } from './settings';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  stack: z.string().default(''),
  code: z.union([z.string(), z.number()]).optional(),
});

/** An error's message and other fields can quote the values that it met, so only its kind and place are logged. */
function describeError(error: unknown): object {
  const { data } = errorSchema.safeParse(error);
  if (!data) return { type: typeof error };
  const frames = data.stack.replace(data.message, '').match(/(?<=^ +at ).+/gm);
  return { type: data.name, code: data.code, frames };
}

export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  const output = destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // A log that cannot be written, as on a full disk, must not take the server down.
  output.on('error', () => undefined);
  return pino({ level, serializers: { err: describeError } }, output);
}
