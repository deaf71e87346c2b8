import { deadlineAlerts, type Deadline } from '@duckrow/domain/deadlines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useNow } from '../../hooks/useTime';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';

/** When the alerts that are still to come will ring. Nothing if none will. */
export function RingingNotice({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const alerts = deadlineAlerts(deadline, useNow());
  if (alerts.length === 0) return null;
  const times = dotted(...alerts.map(formats.moment));
  return <Notice icon="notifications" message={t('deadlineAlerts.ringing', { times })} />;
}
