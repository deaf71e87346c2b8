import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import type { Rota } from '@duckrow/domain/jobs/rota';
import { dateAt } from '@duckrow/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { ChoreWell } from '../../../components/design/ChoreWell';
import { IconWell } from '../../../components/design/IconWell';
import { Row } from '../../../components/design/Row';
import { useChildren, useRecord } from '../../../hooks/useRecords';
import { useFormats } from '../../../providers/FormatsProvider';
import { useIsParent } from '../../../providers/membership-context';
import { JobWeekPills } from '../JobWeekPills';
import { useTurnsLine } from '../useTurnsLine';
import { useWarningLine } from '../useWarningLine';

function TurnsRow({ rota, job }: { rota: Rota; job: Job }): ReactNode {
  const formats = useFormats();
  const children = useChildren();
  const turns = useTurnsLine(rota, job);
  const names = job.childIds.flatMap((id) => children.find((child) => child.id === id)?.displayName ?? []);
  return (
    <Row leading={<IconWell icon="people" tone="purple" />} title={formats.list(names)} detail={turns} />
  );
}

interface Props {
  rota: Rota;
  job: Job | undefined;
  week: JobWeek;
}

/** What the job is, when this week of it is due, and who takes turns at it. */
export function WeekCard({ rota, job, week }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isParent = useIsParent();
  const child = useRecord('members', week.childId);
  const warning = useWarningLine(week);
  const due = t('jobs.week.dueAt', { time: formats.timeAt(week.dueAt) });

  return (
    <Card hasRows>
      <Row
        leading={<ChoreWell icon={week.icon} />}
        title={week.title}
        detail={isParent ? child?.displayName : null}
        trailing={<JobWeekPills week={week} />}
      />
      <Row
        leading={<IconWell icon="alarm" tone="amber" />}
        title={formats.date(dateAt(week.dueAt, rota.zone), 'weekdayAndDay')}
        detail={warning ? `${due}\n${warning}` : due}
      />
      {job && job.childIds.length > 1 && <TurnsRow rota={rota} job={job} />}
    </Card>
  );
}
