import { CREDENTIALS } from '../../../../test/server/push-credentials';
import { sendersWithMockGateways } from '../../../../test/server/push-gateways';

const link = { kind: 'job', id: 'a-job', weekOf: '2027-01-04' };
const words = { title: 'Approved!', body: 'رتّب غرفتك 🦆' };

const visible = (gateway) => ({ address: { gateway, token: 'phone-token' }, alert: { ...words, link } });
const silent = (gateway) => ({ ...visible(gateway), alert: null });

function readJwt(jwt) {
  const [header, claims] = jwt.split('.', 2).map((part) => JSON.parse(Buffer.from(part, 'base64url')));
  return { ...header, ...claims };
}

describe('APNs', () => {
  test('gets a visible push with the link as its top-level body', async () => {
    const { sender, apns } = await sendersWithMockGateways();

    await sender.send(visible('apns'));

    const [{ path, headers, body }] = apns.requests;
    expect(path).toBe('/3/device/phone-token');
    expect(headers).toMatchObject({ 'apns-push-type': 'alert', 'apns-topic': 'com.example.duckrow' });
    expect(JSON.parse(body)).toEqual({ aps: { alert: words, sound: 'default' }, body: link });
  });

  test('gets a silent push as background work of low priority', async () => {
    const { sender, apns } = await sendersWithMockGateways();

    await sender.send(silent('apns'));

    const [{ headers, body }] = apns.requests;
    expect(headers).toMatchObject({ 'apns-push-type': 'background', 'apns-priority': '5' });
    expect(JSON.parse(body)).toEqual({ aps: { 'content-available': 1 }, body: {} });
  });

  test.each([
    ['apns', 'api.push.apple.com'],
    ['apns-sandbox', 'api.sandbox.push.apple.com'],
  ])('is addressed for the gateway %s as %s', async (gateway, host) => {
    const { sender, apns } = await sendersWithMockGateways();

    await sender.send(visible(gateway));

    expect(apns.requests[0].headers[':authority']).toBe(host);
  });

  test('is shown a token that names the operator’s key and team', async () => {
    const { sender, apns } = await sendersWithMockGateways();

    await sender.send(visible('apns'));

    const jwt = apns.requests[0].headers.authorization.replace('bearer ', '');
    expect(readJwt(jwt)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567', iss: 'TEAM123456' });
  });

  test.each([
    [200, undefined, 'sent'],
    [410, 'Unregistered', 'dead-token'],
    [400, 'BadDeviceToken', 'dead-token'],
    [400, 'DeviceTokenNotForTopic', 'refused'],
    [413, 'PayloadTooLarge', 'refused'],
    [400, 'IdleTimeout', 'retry'],
    [403, 'InvalidProviderToken', 'retry'],
    [403, 'ExpiredProviderToken', 'retry'],
    [429, 'TooManyRequests', 'retry'],
    [500, 'InternalServerError', 'retry'],
  ])('answering %i %s means %s', async (status, reason, outcome) => {
    const { sender, apns } = await sendersWithMockGateways();
    apns.answerWith(status, { reason });

    expect(await sender.send(visible('apns'))).toBe(outcome);
    expect(apns.requests).toHaveLength(1);
  });

  test('is reached again after it has hung up', async () => {
    const { sender, apns } = await sendersWithMockGateways();
    apns.hangUp();
    const first = await sender.send(visible('apns'));
    apns.answerWith(200);

    const second = await sender.send(visible('apns'));

    expect([first, second]).toEqual(['retry', 'sent']);
  });
});

describe('FCM', () => {
  const failure = (errorCode) => ({
    error: { details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }] },
  });

  test('gets a visible push for the updates channel, with the link as a JSON string', async () => {
    const { sender, fcm } = await sendersWithMockGateways();

    await sender.send(visible('fcm'));

    const [{ path, body }] = fcm.requests;
    expect(path).toBe('/v1/projects/duckrow-test/messages:send');
    expect(JSON.parse(body).message).toEqual({
      token: 'phone-token',
      notification: words,
      data: { body: JSON.stringify(link) },
      android: { priority: 'HIGH', notification: { channel_id: 'updates' } },
    });
  });

  test('gets a silent push with neither notification block', async () => {
    const { sender, fcm } = await sendersWithMockGateways();

    await sender.send(silent('fcm'));

    expect(JSON.parse(fcm.requests[0].body).message).toEqual({
      token: 'phone-token',
      data: { body: '{}' },
      android: { priority: 'HIGH' },
    });
  });

  test('is signed in to as the service account', async () => {
    const { sender, googleSignIn } = await sendersWithMockGateways();

    await sender.send(visible('fcm'));

    expect(readJwt(new URLSearchParams(googleSignIn.requests[0].body).get('assertion'))).toMatchObject({
      iss: 'push@example.com',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  test('is shown one access token for many pushes', async () => {
    const { sender, fcm, googleSignIn } = await sendersWithMockGateways();

    await sender.send(visible('fcm'));
    await sender.send(visible('fcm'));

    expect(googleSignIn.requests).toHaveLength(1);
    expect(fcm.requests[1].headers.authorization).toBe('Bearer an-access-token');
  });

  test.each([
    [200, undefined, 'sent'],
    [404, 'UNREGISTERED', 'dead-token'],
    [400, 'INVALID_ARGUMENT', 'refused'],
    [403, 'SENDER_ID_MISMATCH', 'refused'],
    [404, undefined, 'retry'],
    [401, undefined, 'retry'],
    [429, 'QUOTA_EXCEEDED', 'retry'],
    [503, 'UNAVAILABLE', 'retry'],
  ])('answering %i %s means %s', async (status, errorCode, outcome) => {
    const { sender, fcm } = await sendersWithMockGateways();
    fcm.answerWith(status, failure(errorCode));

    expect(await sender.send(visible('fcm'))).toBe(outcome);
  });

  test('hanging up is a rejection, which the dispatcher retries', async () => {
    const { sender, fcm } = await sendersWithMockGateways();
    fcm.hangUp();

    await expect(sender.send(visible('fcm'))).rejects.toThrow();
    expect(fcm.requests).toHaveLength(1);
  });
});

test.each(['apns', 'fcm'])('a failure at %s is logged without the token or the words', async (gateway) => {
  const mocks = await sendersWithMockGateways();
  mocks[gateway].answerWith(400, { reason: 'BadTopic', error: { message: 'phone-token: Approved!' } });

  await mocks.sender.send(visible(gateway));

  expect(mocks.logLines).toEqual([expect.stringContaining('"status":400')]);
  expect(mocks.logLines[0]).not.toMatch(/phone-token|Approved/);
});

test('a gateway without credentials drops its pushes and leaves the other working', async () => {
  const { sender } = await sendersWithMockGateways({ fcm: CREDENTIALS.fcm });

  expect(await sender.send(visible('apns'))).toBe('refused');
  expect(await sender.send(visible('fcm'))).toBe('sent');
});
