import type { Reminder } from '@duckrow/domain/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useIsWaiting } from '../../hooks/useRecords';
import { useFormats } from '../../providers/FormatsProvider';

/** The time that a reminder rings at, unless it is unsent or switched off. */
export function ReminderStatus({ reminder }: { reminder: Reminder }): ReactNode {
  const { id, audioPath, active, time } = reminder;
  const { t } = useTranslation();
  const formats = useFormats();
  const isWaiting = useIsWaiting(id);
  if (isWaiting) return <WaitingPill hasFile={audioPath !== null && keptFileName(audioPath) !== null} />;
  if (!active) return <Pill icon="notifications-off" tone="plain" label={t('reminders.off')} />;
  return <Pill icon="alarm" tone="purple" label={formats.time(time)} />;
}
