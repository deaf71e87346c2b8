import { dateAt } from '@duckrow/domain/time/zones';
import { createFormats, dotted, type Formats } from '../../i18n/formats';
import { nameIfOther, type Viewpoint } from '../mirrors/viewpoint';
import type { Alert } from './alerts';

interface Words {
  title: string;
  body: string;
}

/** "Today" and "tomorrow" are counted from the day on which the alert rings. */
function formatsWhenRinging({ fireAt }: Alert, { t, me, zone, uses24HourClock }: Viewpoint): Formats {
  return createFormats({ t, language: me.language, zone, today: dateAt(fireAt, zone), uses24HourClock });
}

function describeSubject(alert: Alert, viewpoint: Viewpoint): Words {
  const { t, me } = viewpoint;
  if (alert.topic === 'reminders') {
    return { title: alert.reminder.title, body: t(`alerts.reminder.${alert.reminder.kind}`) };
  }

  const formats = formatsWhenRinging(alert, viewpoint);
  if (alert.topic === 'bag') return { title: t('alerts.bag'), body: formats.list(alert.day.items) };
  if (alert.topic === 'jobs') {
    const text = alert.memberId === me.id ? 'alerts.jobWarning' : 'alerts.childJobWarning';
    return { title: alert.week.title, body: t(text, { due: formats.moment(alert.week.dueAt) }) };
  }
  const { type, subject, title, dueAt } = alert.deadline;
  return {
    title: dotted(subject, title),
    body: t(`alerts.deadline.${type}`, { due: formats.moment(dueAt) }),
  };
}

/** On a parent's phone, a child's alert carries the child's name. */
export function wordsOfAlert(alert: Alert, viewpoint: Viewpoint): Words {
  const { title, body } = describeSubject(alert, viewpoint);
  const name = nameIfOther(alert.memberId, viewpoint);
  return { title: name ? viewpoint.t('alerts.named', { name, title }) : title, body };
}
