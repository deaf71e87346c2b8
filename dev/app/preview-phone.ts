import type { PushMessage } from '@duckrow/backend/modules/push/push.sender';
import { SECOND, systemClock, type Instant } from '@duckrow/domain/time/instants';
import { createApi } from '@duckrow/frontend/src/api/api';
import type { Services } from '@duckrow/frontend/src/services/services';
import { FakeCalendar } from '../stand-ins/fake-calendar';
import { FakeNotifications } from '../stand-ins/fake-notifications';
import { FakePush } from '../stand-ins/fake-push';
import { showBanner } from './banners';
import { previewOptions } from './preview-options';

const server: Services['server'] = { url: previewOptions.apiUrl, adapter: 'xhr' };
const push = new FakePush(crypto.randomUUID());
const notifications = new FakeNotifications();
const calendar = new FakeCalendar();
notifications.isDenied = previewOptions.denied.includes('notifications');
calendar.isDenied = previewOptions.denied.includes('calendar');

function now(): Instant {
  const stoppedAt = sessionStorage.getItem('now') ?? previewOptions.now;
  return stoppedAt ? new Date(stoppedAt).toISOString() : systemClock.now();
}

/** Stops the clock at an instant, and has the app opened again then. */
function reopenAt(instant: Instant): void {
  sessionStorage.setItem('now', instant);
  document.dispatchEvent(new Event('visibilitychange'));
}

async function collectPushes(): Promise<void> {
  const messages = await createApi(
    server,
    null,
  )<PushMessage[]>({ method: 'POST', url: `/dev/pushes/${push.token}` });
  for (const message of messages) {
    const { alert } = message;
    push.replay(message);
    if (alert) showBanner(alert, () => push.tap(alert.link));
  }
}

async function ringDueNotifications(): Promise<void> {
  const due = (await notifications.listScheduled()).filter(({ fireAt }) => fireAt <= now());
  for (const { id, link, ...words } of due) {
    await notifications.cancel(id);
    showBanner(words, () => link && push.tap(link));
  }
}

/** Does what a phone's system does in the background: delivers pushes and rings notifications. */
export function startDelivering(): void {
  setInterval(() => {
    if (navigator.onLine) collectPushes().catch(() => undefined);
    void ringDueNotifications();
  }, SECOND);
}

/** The parts of the pretend phone that lie outside the app. The browser's console and the tests reach them as `phone`. */
export const previewPhone = { server, push, notifications, calendar, clock: { now }, reopenAt };
