import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoreWell } from '../../../components/design/ChoreWell';
import { Row } from '../../../components/design/Row';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../../components/feedback/NoChildrenYet';
import { STARTER_JOBS, STARTER_NAMES } from '../../../features/jobs/starter-jobs';
import { useChildren } from '../../../hooks/useRecords';
import { dotted } from '../../../i18n/formats';
import { useFormats } from '../../../providers/FormatsProvider';
import { useIsParent } from '../../../providers/membership-context';
import { BoardGroup } from './BoardGroup';

export function NoJobsYet({ childId }: { childId?: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const children = useChildren();
  if (!isParent) return <EmptyState message={t('jobs.board.empty.child')} />;
  if (children.length === 0) return <NoChildrenYet />;

  return (
    <>
      <EmptyState message={t('jobs.board.empty.parent')} />
      <BoardGroup heading={t('jobs.starters.heading')}>
        {STARTER_NAMES.map((starter) => {
          const { icon, weekday, dueTime } = STARTER_JOBS[starter];
          return (
            <Row
              key={starter}
              leading={<ChoreWell icon={icon} />}
              title={t(`jobs.starters.${starter}`)}
              detail={dotted(formats.weekday(weekday), formats.time(dueTime))}
              onPress={() => navigation.navigate('JobEditor', { childId, starter })}
            />
          );
        })}
      </BoardGroup>
    </>
  );
}
