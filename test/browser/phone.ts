import type { Page } from '@playwright/test';
import { makePhoto } from '../server/photos';

/** The app in a browser, used as a person would use it. */
export class Phone {
  readonly page: Page;
  private readonly server;

  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** Screens lower in the stack stay in the page, so only visible text counts. */
  text(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row that can be tapped, by any of its words. */
  row(words) {
    return this.page.getByRole('button').filter({ hasText: words });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  /** A tab of the tab bar, or a segment. */
  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  choice(name) {
    const options = { name, exact: true };
    return this.page.getByRole('radio', options).or(this.page.getByRole('checkbox', options));
  }

  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.field(label).fill(String(value));
  }

  /** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`). */
  async pick(label, value) {
    await this.page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
    const sheet = this.page.getByRole('dialog');
    await sheet.locator('input').fill(value);
    await sheet.getByRole('button', { name: 'Done' }).click();
  }

  /** Taps a button that opens the camera or the gallery, and hands it a photo. */
  async givePhoto(buttonName, photo?) {
    const opened = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (
      await opened
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo ?? (await makePhoto()) });
  }

  async signIn(email, password) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
    await this.page.getByRole('tab').nth(4).waitFor();
  }

  /** Airplane mode. The app's own code still loads, as it does from a phone's disk. */
  async goOffline() {
    await this.page
      .context()
      .route(`${new URL(this.page.url()).origin}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().unrouteAll({ behavior: 'wait' });
    await this.page.context().setOffline(false);
  }

  /** Opens the app again at the server's time, after a test has moved that. */
  reopen() {
    return this.page.evaluate((now) => window.phone.reopenAt(now), this.server.now());
  }

  pushes() {
    return this.page.evaluate(() => window.phone.push.received);
  }

  scheduledNotifications() {
    return this.page.evaluate(() => window.phone.notifications.listScheduled());
  }

  tapNotification({ link }) {
    return this.page.evaluate((tapped) => window.phone.push.tap(tapped), link);
  }

  calendarEvents() {
    return this.page.evaluate(() => window.phone.calendar.listEvents());
  }
}
