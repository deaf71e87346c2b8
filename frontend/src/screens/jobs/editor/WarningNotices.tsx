import type { JobTiming } from '@duckrow/domain/jobs/jobs';
import { comingWarningAt, fallsAtNight } from '@duckrow/domain/jobs/warnings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { eveningWarning, type Warning } from '../../../features/jobs/evening-warning';
import type { PlanPreview } from '../../../features/jobs/plan-preview';
import { useRecord } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import { useFormats } from '../../../providers/FormatsProvider';
import { useFamily } from '../../../providers/membership-context';

interface Props {
  timing: JobTiming;
  preview: PlanPreview | null;
  onChange: (warnHours: number) => void;
}

function NightNotice({ warning, onChange }: { warning: Warning } & Pick<Props, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useFamily();
  if (!fallsAtNight(warning.warnAt, timezone)) return null;

  const evening = eveningWarning(warning, timezone);
  const moveToEvening = evening && {
    label: t('jobs.editor.warnInstead', { time: formats.timeAt(evening.warnAt) }),
    onPress: () => onChange(evening.warnHours),
  };
  const message = t('jobs.editor.atNight', { time: formats.timeAt(warning.warnAt) });
  return <Notice tone="amber" icon="moon" message={message} action={moveToEvening ?? undefined} />;
}

/** When the next warning will really ring, and for whom once a child is picked. */
export function WarningNotices({ timing, preview, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useFamily();
  const now = useNow();
  const name = useRecord('members', preview?.warnedWeek?.childId)?.displayName;
  const warnAt = preview?.warnedWeek?.warnAt ?? comingWarningAt(timing, now, timezone);

  function describe(): string {
    if (preview?.ringsAtOnce) return t('jobs.editor.warningAtOnce', { name });
    const moment = formats.moment(warnAt);
    return name ? t('jobs.editor.warning', { name, moment }) : t('jobs.editor.firstWarning', { moment });
  }

  return (
    <>
      <Notice icon="notifications" message={describe()} />
      <NightNotice warning={{ warnAt, warnHours: timing.warnHours }} onChange={onChange} />
    </>
  );
}
