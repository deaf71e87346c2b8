import ar from '../../frontend/src/i18n/locales/ar.json';
import de from '../../frontend/src/i18n/locales/de.json';
import fr from '../../frontend/src/i18n/locales/fr.json';
import { expect, test } from '../browser/fixtures';
import { addTask } from '../factories/tasks';
import { PASSWORD } from '../server/people';

async function switchToArabic(phone) {
  await phone.openTab('Family');
  await phone.tap('Settings');
  await phone.row('Language').click();
  await phone.choice('العربية').click();
}

const leftOf = async (locator) => (await locator.boundingBox()).x;

test('check 11: Arabic translates the text and lays the screen out from right to left', async ({
  parent,
  openPhone,
}) => {
  const mum = await openPhone(parent);

  await switchToArabic(mum);

  await expect(mum.text(ar.settings.title)).toBeVisible();
  await expect.poll(() => leftOf(mum.button(ar.common.back))).toBeGreaterThan(300);
});

test('going to Arabic and back keeps the sign-in and a queued photo', async ({
  parent,
  child,
  openPhone,
}) => {
  await addTask(parent, child);
  const mia = await openPhone(child);
  await mia.goOffline();
  await mia.givePhoto('Take a photo');
  await mia.tap('Send');

  // A phone restarts the app at each change of direction.
  await switchToArabic(mia);
  await expect(mia.page.locator('html')).toHaveAttribute('dir', 'rtl');
  await mia.page.reload();
  await mia.openTab(ar.tabs.Family);
  await mia.tap(ar.settings.title);
  await mia.row(ar.common.language).click();
  await mia.choice('English').click();
  await expect(mia.page.locator('html')).toHaveAttribute('dir', 'ltr');
  await mia.page.reload();
  await expect(mia.text('Waiting to upload')).toBeVisible();
  await mia.goOnline();

  await expect(mia.text('Sent')).toBeVisible();
});

test('the app starts in the phone’s language', async ({ openPhone }) => {
  const phone = await openPhone(undefined, { locale: 'de-AT' });

  await expect(phone.text(de.welcome.tagline)).toBeVisible();
});

test('a language picked on Welcome stays after signing in', async ({ parent, openPhone }) => {
  const phone = await openPhone();
  await phone.tap('English');
  await phone.choice('Français').click();

  await phone.fill({ [fr.welcome.email]: parent.email, [fr.welcome.password]: PASSWORD });
  await phone.tap(fr.welcome.signIn);

  await expect(phone.text(fr.home.firstSteps.title)).toBeVisible();
});
