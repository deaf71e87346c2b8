import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import { firstCachedWeek, shiftWeek, weekAt } from '@duckrow/domain/jobs/mondays';
import { wantsProof } from '@duckrow/domain/submissions';
import { shiftDate, type PlainDate } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { IconWell } from '../../../components/design/IconWell';
import { Row } from '../../../components/design/Row';
import { SwitchRow } from '../../../components/design/SwitchRow';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNow, useToday } from '../../../hooks/useTime';
import { useClient } from '../../../providers/client-context';
import { useFamily } from '../../../providers/membership-context';
import { useDayBack } from '../useDayBack';

const LONGEST_PAUSE_IN_DAYS = 366;

/** The server takes an excuse up to next week, and the phone can show one only on a week that it holds. */
function mayBeExcused(week: JobWeek, now: Instant, zone: string): boolean {
  const isInReach =
    week.weekOf >= firstCachedWeek(now, zone) && week.weekOf <= shiftWeek(weekAt(now, zone), 1);
  return isInReach && wantsProof(week.status) && !week.paused;
}

/** A parent's ways to let a child off: for this week, or until a date. */
export function TimeOffCard({ job, week }: { job: Job; week: JobWeek }): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const { timezone } = useFamily();
  const language = useLanguage();
  const now = useNow();
  const today = useToday();
  const dayBack = useDayBack(job.id);
  const [isPicking, setIsPicking] = useState(false);

  const excuse = (excused: boolean): Promise<void> =>
    outbox.add('excuseJobWeek', { id: week.id, jobId: job.id, weekOf: week.weekOf, excused });
  const pause = useAction((pausedUntil: PlainDate | null) =>
    outbox.add('editJob', { id: job.id, changes: { pausedUntil } }),
  );

  function pauseUntil(date: PlainDate): void {
    setIsPicking(false);
    pause.run(date);
  }

  return (
    <>
      <Card hasRows>
        {mayBeExcused(week, now, timezone) && (
          <SwitchRow
            leading={<IconWell icon="sunny" tone="gold" />}
            title={t('jobs.week.excuse')}
            detail={t('jobs.week.excuseHint')}
            isOn={week.excused}
            onChange={excuse}
          />
        )}
        {dayBack !== null && (
          <Row
            leading={<IconWell icon="play" tone="green" />}
            title={t('jobs.week.resume')}
            onPress={() => pause.run(null)}
          />
        )}
        <Row
          leading={<IconWell icon="pause" tone="purple" />}
          title={t(dayBack ? 'jobs.week.changePause' : 'jobs.week.pause')}
          detail={t('jobs.week.pauseHint')}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <services.DatePicker
          mode="date"
          value={dayBack ?? shiftDate(today, 7)}
          minimum={shiftDate(today, 1)}
          maximum={shiftDate(today, LONGEST_PAUSE_IN_DAYS)}
          label={t('jobs.week.dayBack')}
          language={language}
          onPick={pauseUntil}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
