import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../operations/scratch-folder';

function newKey(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

export const CREDENTIALS = {
  apns: {
    key: newKey('ec', { namedCurve: 'P-256' }),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'com.example.duckrow',
  },
  fcm: {
    project_id: 'duckrow-test',
    client_email: 'push@example.com',
    private_key: newKey('rsa', { modulusLength: 2048 }),
  },
};

export function fileWith(content) {
  const file = path.join(scratchFolder(), 'credentials');
  writeFileSync(file, content);
  return file;
}

export function pushEnvironment(changes = {}) {
  const { apns, fcm } = CREDENTIALS;
  return {
    APNS_KEY_FILE: fileWith(apns.key),
    APNS_KEY_ID: apns.keyId,
    APNS_TEAM_ID: apns.teamId,
    APNS_BUNDLE_ID: apns.bundleId,
    FCM_SERVICE_ACCOUNT_FILE: fileWith(JSON.stringify({ type: 'service_account', ...fcm })),
    ...changes,
  };
}
