import { readSettings } from './settings';

test.each(['true', 'nginx', '-1', '10.0.0.0/99'])('TRUST_PROXY=%s is refused by name', (TRUST_PROXY) => {
  expect(() => readSettings({ TRUST_PROXY })).toThrow('TRUST_PROXY');
});

test('TRUST_PROXY takes a list of names, addresses and subnets', () => {
  const TRUST_PROXY = 'loopback, 192.0.2.7, 2001:db8::/32';

  expect(readSettings({ TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});
