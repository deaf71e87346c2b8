import express from 'express';
import { z } from 'zod';

const positiveCount = z.coerce.number().int().min(1);

function isProxyList(text: string): boolean {
  try {
    express().set('trust proxy', text);
    return true;
  } catch {
    return false;
  }
}

const proxyList = z
  .string()
  .refine(isProxyList, 'Give the number of proxies, or their addresses or subnets with commas');

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIR: z.string().default('data'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** The proxies whose `X-Forwarded-For` is believed: how many, or their addresses or subnets with commas. */
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), proxyList]).optional(),
  SIGN_UPS_PER_HOUR: positiveCount.default(100),
  WRONG_PASSWORDS_PER_HOUR: positiveCount.default(10),
  WRONG_CODES_PER_HOUR: positiveCount.default(10),
});

export type Settings = z.output<typeof settingsSchema>;

/** Reads variables from the environment, where a blank one counts as unset, and names any that is wrong. */
export function readEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Record<string, string | undefined>,
): Values {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Check the server's settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return readEnvironment(settingsSchema, environment);
}
