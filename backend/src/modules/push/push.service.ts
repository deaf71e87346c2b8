import type { Member } from '@duckrow/domain/members';
import type { ItemLink, NotificationTopic } from '@duckrow/domain/notifications';
import type { Context } from '../../context';
import { insertPush, listReachableSessionIds } from './push.repository';
import type { PushAlert } from './push.sender';
import { writePush, type PushText } from './push.texts';

export interface Announcement {
  topic: NotificationTopic;
  text: PushText;
  values: Record<string, string>;
  link: ItemLink;
}

function queueForDevices(context: Context, member: Member, alert: PushAlert | null): void {
  for (const sessionId of listReachableSessionIds(context.db, member.authUserId)) {
    insertPush(context.db, sessionId, alert);
    context.afterCommit((runtime) => void runtime.pushDispatcher.sendDue());
  }
}

/** Saves a push, in each recipient's language, for every device of those who have not switched its topic off. */
export function queuePush(
  context: Context,
  recipients: Member[],
  { topic, text, values, link }: Announcement,
): void {
  for (const member of recipients) {
    if (member.mutedTopics.includes(topic)) continue;
    queueForDevices(context, member, { ...writePush(text, values, member.language), link });
  }
}

/** Asks the recipients' closed apps to sync, so that their scheduled notifications catch up. */
export function queueSilentPush(context: Context, recipients: Member[]): void {
  for (const member of recipients) queueForDevices(context, member, null);
}
