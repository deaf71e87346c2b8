import type { Job, JobWeek } from '@duckrow/domain/jobs/jobs';
import { weeksOpenForProof } from '@duckrow/domain/jobs/progress';
import type { Rota } from '@duckrow/domain/jobs/rota';
import type { PlainDate } from '@duckrow/domain/time/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/design/Screen';
import { EditOrDeleteMenu } from '../../../components/feedback/EditOrDeleteMenu';
import { ZoneNotice } from '../../../components/feedback/ZoneNotice';
import { useNow } from '../../../hooks/useTime';
import { useIsParent } from '../../../providers/membership-context';
import { DoneMeans } from '../../proof/DoneMeans';
import { ProofButtons } from '../../proof/ProofButtons';
import { RecentWeeks } from './RecentWeeks';
import { TimeOffCard } from './TimeOffCard';
import { WeekCard } from './WeekCard';
import { PauseNotice, WeekNotice } from './WeekNotices';
import { WeekProof } from './WeekProof';

function JobMenu({ job }: { job: Job }): ReactNode {
  const { id, title } = job;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EditOrDeleteMenu
      deletion={{ route: '/jobs', id, name: title, consequence: t('jobs.week.deleteWeeks') }}
      onEdit={() => navigation.navigate('JobEditor', { id })}
    />
  );
}

interface Props {
  rota: Rota;
  /** A child who has left the turns keeps their weeks, but not the job. */
  job: Job | undefined;
  week: JobWeek;
  onOpenWeek: (weekOf: PlainDate) => void;
}

export function WeekDetails({ rota, job, week, onOpenWeek }: Props): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const isOpenForProof = weeksOpenForProof(rota, useNow()).some(({ id }) => id === week.id);

  return (
    <Screen
      title={t('jobs.job')}
      control={isParent && job && <JobMenu job={job} />}
      footer={isOpenForProof && <ProofButtons item={week} />}
    >
      <WeekCard rota={rota} job={job} week={week} />
      <ZoneNotice />
      <PauseNotice jobId={week.jobId} />
      <WeekNotice week={week} isOpenForProof={isOpenForProof} />
      <DoneMeans text={week.doneMeans} />
      <WeekProof week={week} />
      {isParent && job && <TimeOffCard job={job} week={week} />}
      {job && <RecentWeeks rota={rota} job={job} shownWeek={week.weekOf} onOpenWeek={onOpenWeek} />}
    </Screen>
  );
}
