import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { ChoreWell } from '../../components/design/ChoreWell';
import { Row } from '../../components/design/Row';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';
import { JobWeekPills } from './JobWeekPills';
import { useDayBack } from './useDayBack';
import { useWarningLine } from './useWarningLine';

interface Props {
  week: JobWeek;
  /** Under a heading that names the day, the row has room for the warning instead. */
  isUnderItsDay?: boolean;
}

/** One week of a job, which opens when tapped. A parent sees whose it is. */
export function JobWeekRow({ week, isUnderItsDay = false }: Props): ReactNode {
  const { jobId, weekOf, dueAt } = week;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const child = useRecord('members', isParent ? week.childId : null);
  const dayBack = useDayBack(jobId);
  const warning = useWarningLine(week);

  const due = isUnderItsDay ? formats.timeAt(dueAt) : formats.moment(dueAt);
  const when = week.paused && dayBack ? t('jobs.backOn', { date: formats.date(dayBack, 'shortDay') }) : due;
  const reason = week.status === 'declined' && week.comment;
  const lines = [
    dotted(child?.displayName, when),
    isUnderItsDay && warning,
    reason && t('common.quoted', { text: reason }),
  ];

  return (
    <Row
      leading={child ? <Avatar color={child.avatarColor} /> : <ChoreWell icon={week.icon} />}
      title={week.title}
      detail={lines.filter(Boolean).join('\n')}
      trailing={<JobWeekPills week={week} />}
      onPress={() => navigation.navigate('JobWeek', { jobId, weekOf })}
    />
  );
}
