import { seedDemoFamily } from '../../dev/demo/seed';
import { expect, test } from '../browser/fixtures';
import { findAccessFaults, settle } from '../tour/inspect';
import { tourFamily, tourFirstDay } from '../tour/tour';

function inspector(page) {
  return async (name) => {
    await settle(page);
    expect.soft(await findAccessFaults(page), `faults on ${name}`).toEqual([]);
  };
}

test.describe.configure({ timeout: 600_000 });

test('axe finds no fault on a newcomer’s screens', async ({ openPhone }) => {
  const phone = await openPhone();

  await tourFirstDay(phone, 'en', inspector(phone.page));
});

for (const [role, name] of [
  ['parent', 'mum'],
  ['child', 'mia'],
]) {
  test(`axe finds no fault on a ${role}’s screens`, async ({ server, openPhone }) => {
    const logins = await seedDemoFamily(server, 'Europe/London');
    const phone = await openPhone(logins[name], { reducedMotion: 'reduce' });

    await tourFamily(phone, role, 'en', inspector(phone.page));
  });
}
