import type { Member } from '@duckrow/domain/members';
import type { ItemLink, NotificationTopic } from '@duckrow/domain/notifications';
import { addTime, MINUTE, type Instant } from '@duckrow/domain/time/instants';
import type { Context } from '../../context';
import { insertVisiblePush, replaceSilentPush } from './push.queue';
import { listReachableDevices, noteSilentPush, type Device } from './push.repository';
import { writePush, type PushText } from './push.texts';

const SILENT_PUSH_GAP = MINUTE;

interface Announcement {
  topic: NotificationTopic;
  text: PushText;
  values: Record<string, string>;
  link: ItemLink;
}

function sendAfterCommit(context: Context, sessionId: string): void {
  context.afterCommit((runtime) => void runtime.pushDispatcher.sendDueTo(sessionId));
}

/** Saves a push, in each recipient's language, for every device of those who have not switched its topic off. */
export function queuePush(
  context: Context,
  recipients: Member[],
  { topic, text, values, link }: Announcement,
): void {
  for (const member of recipients) {
    if (member.mutedTopics.includes(topic)) continue;
    for (const { sessionId } of listReachableDevices(context.db, member.authUserId)) {
      insertVisiblePush(context, sessionId, { ...writePush(text, values, member.language), link });
      sendAfterCommit(context, sessionId);
    }
  }
}

function nextSilentPushAt({ silentPushAt }: Device, now: Instant): Instant {
  if (!silentPushAt) return now;
  const isStillWaiting = silentPushAt > now;
  if (isStillWaiting) return silentPushAt;
  const endOfGap = addTime(silentPushAt, SILENT_PUSH_GAP);
  return endOfGap > now ? endOfGap : now;
}

/**
 * Asks the recipients' closed apps to sync, so that their scheduled notifications catch up. Phones ration
 * silent pushes, so a device's first goes at once and all others in that minute go as one at its end.
 */
export function queueSilentPush(context: Context, recipients: Member[], exceptSessionId?: string): void {
  for (const device of recipients.flatMap((member) => listReachableDevices(context.db, member.authUserId))) {
    if (device.sessionId === exceptSessionId) continue;
    const dueAt = nextSilentPushAt(device, context.now);
    replaceSilentPush(context, device.sessionId, dueAt);
    noteSilentPush(context.db, device.sessionId, dueAt);
    sendAfterCommit(context, device.sessionId);
  }
}
