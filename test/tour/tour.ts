import { photograph } from '../../dev/demo/pictures/photograph';
import { TIDY_BEDROOM } from '../../dev/demo/pictures/rooms';
import { createI18n } from '../../frontend/src/i18n/i18n';
import { STOPS } from './stops';

async function takeStep(phone, t, step) {
  if (typeof step === 'string') return phone.tap(t(step));
  if (step.segment)
    return phone.page
      .getByRole('tab', { name: t(step.segment), exact: true })
      .first()
      .click();
  if (step.photo) return phone.givePhoto(t(step.photo), await photograph(TIDY_BEDROOM, 0));
  return phone
    .row(t(step.row, { nsSeparator: false }))
    .first()
    .click();
}

/** Closes sheets, answers the question about leaving, and goes back until the tab bar shows. */
async function returnToTabs(phone, t) {
  const { page } = phone;
  const tabBar = page.getByRole('tab', { name: t('tabs.Family'), exact: true });
  const dialog = page.getByRole('dialog');
  const wayOutOfDialog = dialog.locator(phone.button(t('common.close')).or(phone.button(t('editor.leave'))));

  while ((await dialog.isVisible()) || !(await tabBar.isVisible())) {
    await ((await dialog.isVisible()) ? wayOutOfDialog : phone.button(t('common.back'))).click();
  }
}

/** Takes a signed-in member of the demo family to each of their screens, and calls `onStop` with its name. */
export async function tourFamily(phone, role, language, onStop) {
  const t = createI18n().getFixedT(language);
  const tabs = ['Home', 'Calendar', 'Records', 'Competitions', 'Family'];
  for (const { tab, name, steps } of STOPS[role]) {
    await phone.page.getByRole('tablist').last().getByRole('tab').nth(tabs.indexOf(tab)).click();
    for (const step of steps) await takeStep(phone, t, step);
    await onStop(name);
    await returnToTabs(phone, t);
  }
}

/** Takes a newcomer from Welcome to an empty family, and then offline with a change that cannot be sent. */
export async function tourFirstDay(phone, language, onStop) {
  const t = createI18n().getFixedT(language);
  await phone.tap(t('welcome.haveCode'));
  await onStop('code-sign-in');
  await phone.tap(t('common.back'));
  await onStop('welcome');

  await phone.fill({ [t('welcome.email')]: 'sam@example.com', [t('welcome.password')]: 'a long password' });
  await phone.tap(t('welcome.signIn'));
  await onStop('welcome-refused');
  await phone.openTab(t('welcome.signUp'));
  await phone.tap(t('welcome.signUp'));
  await phone.tap(t('entry.createButton'));
  await onStop('create-family');

  await phone.fill({ [t('entry.familyName')]: 'The Okafors', [t('entry.yourName')]: 'Sam' });
  await phone.tap(t('entry.createButton'));
  for (const tab of ['Calendar', 'Records', 'Competitions', 'Home']) {
    await phone.page
      .getByRole('tab', { name: t(`tabs.${tab}`), exact: true })
      .last()
      .click();
    await onStop(`empty-${tab.toLowerCase()}`);
  }

  await phone.goOffline();
  await phone.row(t('home.firstSteps.children.title')).click();
  await phone.fill({ [t('member.name')]: 'Ada' });
  await phone.tap(t('member.addChild'));
  await phone.text(t('outbox.open')).click();
  await onStop('outbox');
}
