import { refusedWith, trySignUp } from '../../../test/factories/accounts';
import { BEHIND_PROXY, fromHouse, sendTogether } from '../../../test/factories/limits';
import { callerWith } from '../../../test/server/people';
import { startServer } from '../../../test/server/test-server';

const serverAllowingOne = (environment = {}) =>
  startServer({ environment: { SIGN_UPS_PER_HOUR: '1', ...environment } });

describe('sign-ups', () => {
  test('thirty at once from one address all succeed', async () => {
    const server = await startServer();

    expect(await sendTogether(30, () => trySignUp(server))).toEqual({ 201: 30 });
  });

  test.each(['/auth/signup', '/AUTH/SignUp/'])(
    'one past the operator’s limit is refused at %s',
    async (path) => {
      const server = await serverAllowingOne();
      await trySignUp(server);

      expect(await callerWith(server).post(path)).toMatchObject(refusedWith(429, 'too-fast'));
    },
  );
});

describe('a caller’s address', () => {
  test.each(['loopback', '10.0.0.0/8, 127.0.0.1', '1'])(
    'with TRUST_PROXY=%s each household has its own',
    async (TRUST_PROXY) => {
      const server = await serverAllowingOne({ TRUST_PROXY });

      expect(await sendTogether(3, (house) => fromHouse(house, trySignUp(server)))).toEqual({ 201: 3 });
    },
  );

  test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
    const server = await serverAllowingOne();

    expect(await sendTogether(3, (house) => fromHouse(house, trySignUp(server)))).toEqual({ 201: 1, 429: 2 });
  });

  test('what the caller wrote before the proxy’s own entry is ignored', async () => {
    const server = await serverAllowingOne(BEHIND_PROXY);

    const answers = await sendTogether(3, (index) =>
      trySignUp(server).set('X-Forwarded-For', `198.51.100.${index}, 192.0.2.1`),
    );

    expect(answers).toEqual({ 201: 1, 429: 2 });
  });

  test('the addresses of one IPv6 household count as one', async () => {
    const server = await serverAllowingOne(BEHIND_PROXY);

    const answers = await sendTogether(3, (index) =>
      trySignUp(server).set('X-Forwarded-For', `2001:db8::${index}`),
    );

    expect(answers).toEqual({ 201: 1, 429: 2 });
  });
});
