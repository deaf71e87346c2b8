import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readEnvironment } from './settings';

/** A setting that names a file. The complaint is our own, since a parser's would quote the secret. */
function fileSetting<Content>(expected: string, parse: (text: string) => Content): z.ZodType<Content> {
  return z.string().transform((file, context) => {
    try {
      return parse(readFileSync(file, 'utf8'));
    } catch {
      context.addIssue(`${file} cannot be read as ${expected}`);
      return z.NEVER;
    }
  });
}

function privateKey(type: 'ec' | 'rsa'): z.ZodString {
  return z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === type);
}

const apnsSchema = z.object({
  APNS_KEY_FILE: fileSetting('an APNs signing key (.p8)', (text) => privateKey('ec').parse(text)),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
});

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: privateKey('rsa'),
});

const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: fileSetting('a Firebase service account key (.json)', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ).optional(),
});

export interface ApnsCredentials {
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

export type FcmCredentials = z.output<typeof serviceAccountSchema>;

export interface PushCredentials {
  apns?: ApnsCredentials;
  fcm?: FcmCredentials;
}

/** Setting any of Apple's variables asks for all four. */
function readApnsCredentials(environment: NodeJS.Dict<string>): ApnsCredentials | undefined {
  if (!Object.keys(apnsSchema.shape).some((name) => environment[name])) return undefined;
  const values = readEnvironment(apnsSchema, environment);
  return {
    key: values.APNS_KEY_FILE,
    keyId: values.APNS_KEY_ID,
    teamId: values.APNS_TEAM_ID,
    bundleId: values.APNS_BUNDLE_ID,
  };
}

export function readPushCredentials(environment: NodeJS.Dict<string>): PushCredentials {
  return {
    apns: readApnsCredentials(environment),
    fcm: readEnvironment(fcmSchema, environment).FCM_SERVICE_ACCOUNT_FILE,
  };
}
