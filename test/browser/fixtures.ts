import { test as base, expect } from '@playwright/test';
import { withPreviewRoutes } from '../../dev/server/preview-routes';
import { afterThisTest, cleanUp } from '../clean-up';
import { foundFamily, joinAsChild, PASSWORD } from '../server/people';
import { startServer, TEST_START } from '../server/test-server';
import { Phone } from './phone';

export { expect };

/** Each test has a server of its own. Naming `parent` or `child` puts Mum or Mia on it, through the API. */
export const test = base.extend({
  now: [TEST_START, { option: true }],

  server: async ({ now }, provide) => {
    await provide(
      await startServer({ now, wrap: (app, runtime) => withPreviewRoutes(app, runtime.pushSender) }),
    );
    await cleanUp();
  },
  parent: async ({ server }, provide) => provide(await foundFamily(server)),
  child: async ({ parent }, provide) => provide(await joinAsChild(parent)),

  /** Opens the app on a new phone, and signs `person` in if one is given. A script error there fails the test. */
  openPhone: async ({ browser, server }, provide) => {
    const scriptErrors = [];

    await provide(async (person?, { deny = '', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      afterThisTest(() => context.close());
      const page = await context.newPage();
      page.on('pageerror', (error) => scriptErrors.push(error.stack ?? error.message));
      await page.goto(
        `/?${new URLSearchParams({ api: server.url, now: server.now(), banners: 'off', deny })}`,
      );

      const phone = new Phone(page, server);
      if (person) await phone.signIn(person.email, person.password ?? PASSWORD);
      return phone;
    });

    expect(scriptErrors).toEqual([]);
  },
});
