import path from 'node:path';
import { seedDemoFamily } from '../../dev/demo/seed';
import { expect, test } from '../browser/fixtures';
import { bodyOf, callerWith } from '../server/people';
import { findCrampedWords, settle } from '../tour/inspect';
import { lengthenNames } from '../tour/long-names';
import { tourFamily, tourFirstDay } from '../tour/tour';

const languages = (process.env.LANGUAGES ?? 'en').split(',');

// The small phone also gets the long names, so that it shows the worst case.
const PHONES = [
  { viewport: { width: 390, height: 844 }, hasLongNames: false },
  { viewport: { width: 320, height: 640 }, hasLongNames: true },
];

async function signedIn(server, login) {
  const { token } = await bodyOf(callerWith(server).post('/auth/login', login));
  return callerWith(server, token);
}

function photographer(page, folder) {
  return async (name) => {
    await settle(page);
    await page.screenshot({ path: path.join(__dirname, '../../screenshots', folder, `${name}.png`) });
    expect.soft(await findCrampedWords(page), `words with no room on ${name}`).toEqual([]);
  };
}

test.use({ now: '2027-01-07T17:00:00Z', contextOptions: { reducedMotion: 'reduce' } });

for (const language of languages) {
  for (const { viewport, hasLongNames } of PHONES) {
    const folder = `${language}-${viewport.width}`;

    test(`${folder}: the first day`, async ({ openPhone }) => {
      const phone = await openPhone(undefined, { viewport, locale: language });
      await tourFirstDay(phone, language, photographer(phone.page, `${folder}/first-day`));
    });

    for (const role of ['parent', 'child']) {
      test(`${folder}: a ${role}`, async ({ server, openPhone }) => {
        const { mum, mia } = await seedDemoFamily(server, 'Europe/London');
        const login = role === 'parent' ? mum : mia;
        if (hasLongNames) await lengthenNames(await signedIn(server, mum));
        const caller = await signedIn(server, login);
        await caller.patch(`/members/${(await caller.list('/me')).member.id}`, { language });

        const phone = await openPhone(login, { viewport });
        const photograph = photographer(phone.page, `${folder}/${role}`);
        await tourFamily(phone, role, language, photograph);

        const race = (await caller.list('/competitions')).find(({ name }) => name.startsWith('Bookworm cup'));
        await server.runUntil(race.endsAt);
        await phone.reopen();
        await photograph('winner');
      });
    }
  }
}
