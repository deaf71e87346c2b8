import type { Reminder } from '@duckrow/domain/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/design/Pill';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { keptFileName } from '../../features/media/kept-path';
import { useIsWaiting } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';

/** A reminder's time, and whether it is switched off or unsent. */
export function ReminderStatus({ reminder }: { reminder: Reminder }): ReactNode {
  const { id, audioPath, active, time } = reminder;
  const { t } = useTranslation();
  const formats = useFormats();
  const isWaiting = useIsWaiting(id);
  return (
    <>
      {active ? (
        <Pill icon="alarm" tone="purple" label={formats.time(time)} />
      ) : (
        <Pill icon="notifications-off" tone="plain" label={dotted(formats.time(time), t('reminders.off'))} />
      )}
      {isWaiting && <WaitingPill hasFile={audioPath !== null && keptFileName(audioPath) !== null} />}
    </>
  );
}
