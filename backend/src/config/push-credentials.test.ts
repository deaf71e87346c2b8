import path from 'node:path';
import { scratchFolder } from '../../../test/operations/scratch-folder';
import { CREDENTIALS, fileWith, pushEnvironment } from '../../../test/server/push-credentials';
import { readPushCredentials } from './push-credentials';

test('credentials are read from the files that the environment names', () => {
  expect(readPushCredentials(pushEnvironment())).toEqual(CREDENTIALS);
});

test('blank variables leave push off', () => {
  expect(readPushCredentials({ APNS_KEY_FILE: '', FCM_SERVICE_ACCOUNT_FILE: '' })).toEqual({});
});

test.each([
  ['APNS_BUNDLE_ID', 'is left out', () => ''],
  ['APNS_KEY_FILE', 'names no file', () => path.join(scratchFolder(), 'missing.p8')],
  ['APNS_KEY_FILE', 'holds another kind of key', () => fileWith(CREDENTIALS.fcm.private_key)],
  ['FCM_SERVICE_ACCOUNT_FILE', 'is the app’s google-services.json', () => fileWith('{"project_info":{}}')],
])('%s is named when it %s', (name, _fault, value) => {
  expect(() => readPushCredentials(pushEnvironment({ [name]: value() }))).toThrow(name);
});

test('the complaint about a broken file does not quote it', () => {
  const read = () => readPushCredentials({ FCM_SERVICE_ACCOUNT_FILE: fileWith('hush') });

  expect(read).toThrow(expect.objectContaining({ message: expect.not.stringContaining('hush') }));
});
