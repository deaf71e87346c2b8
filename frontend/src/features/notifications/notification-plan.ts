import { sortBy } from '@duckrow/domain/lists';
import { addTime, DAY, MINUTE, SECOND, type Instant } from '@duckrow/domain/time/instants';
import type { LocalNotification } from '../../services/local-notifications';
import { findRecord } from '../../store/records';
import type { Viewpoint } from '../mirrors/viewpoint';
import { wordsOfAlert } from './alert-words';
import { listAlerts, type Alert } from './alerts';

const PLANNED_DAYS = 14;

export interface NotificationPlan {
  /** Soonest first. */
  notifications: LocalNotification[];
  /** Nothing that should ring up to this instant is missing. */
  until: Instant;
}

function isWanted({ topic, memberId }: Alert, { me, records }: Viewpoint): boolean {
  if (me.mutedTopics.includes(topic)) return false;
  if (memberId === me.id) return true;
  return (
    me.role === 'parent' && me.hearsChildren && findRecord(records, 'members', memberId)?.role === 'child'
  );
}

/** Starts with the time, so that ids sort soonest first and alerts that ring together keep their order. */
function idOf({ fireAt, link }: Alert): string {
  return `${fireAt}:${link.kind}:${link.id}`;
}

function toNotification(alert: Alert, viewpoint: Viewpoint): LocalNotification {
  return { id: idOf(alert), fireAt: alert.fireAt, link: alert.link, ...wordsOfAlert(alert, viewpoint) };
}

function openAppNotice(after: LocalNotification, { t }: Viewpoint): LocalNotification {
  return {
    id: 'open-app',
    fireAt: addTime(after.fireAt, MINUTE),
    title: t('alerts.openAppTitle'),
    body: t('alerts.openAppBody'),
    link: null,
  };
}

/** What the member's phone should ring in the next 14 days. When that does not all fit, one more notice says so. */
export function planNotifications(viewpoint: Viewpoint, capacity: number): NotificationPlan {
  const { records, zone, now } = viewpoint;
  const until = addTime(now, PLANNED_DAYS * DAY);
  const wanted = listAlerts(records, { zone, from: now, until }).filter((alert) =>
    isWanted(alert, viewpoint),
  );
  const alerts = sortBy(wanted, idOf);
  const notifications = alerts.slice(0, capacity).map((alert) => toNotification(alert, viewpoint));

  const lastKept = notifications.at(-1);
  const firstDropped = alerts[capacity];
  if (!lastKept || !firstDropped) return { notifications, until };
  return {
    notifications: [...notifications, openAppNotice(lastKept, viewpoint)],
    until: addTime(firstDropped.fireAt, -SECOND),
  };
}
