import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoreWell } from '../../../components/design/ChoreWell';
import { Row } from '../../../components/design/Row';
import { WaitingPill } from '../../../components/feedback/WaitingPill';
import type { LaterJob } from '../../../features/jobs/board';
import { useIsWaiting, useRecord } from '../../../hooks/useRecords';
import { useFormats } from '../../../providers/FormatsProvider';
import { useIsParent } from '../../../providers/membership-context';
import { useDayBack } from '../useDayBack';

function useReason({ nextTurn, hasStarted, takenBy }: LaterJob): string {
  const { t } = useTranslation();
  const sibling = useRecord('members', takenBy);
  const dayBack = useDayBack(nextTurn.jobId);
  if (dayBack) return t('jobs.label.paused');
  if (!hasStarted) return t('jobs.board.startsNextWeek');
  return sibling ? t('jobs.board.turnOf', { name: sibling.displayName }) : t('jobs.board.notThisWeek');
}

/** Says why a job is not on the board's days, and when it will be. */
export function LaterJobRow({ laterJob }: { laterJob: LaterJob }): ReactNode {
  const { jobId, weekOf, childId, title, icon, dueAt } = laterJob.nextTurn;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const isWaiting = useIsWaiting(jobId);
  const child = useRecord('members', childId);
  const reason = useReason(laterJob);
  const moment = useFormats().moment(dueAt);
  const nextTurn = isParent
    ? t('jobs.board.nextFor', { name: child?.displayName, moment })
    : t('jobs.board.yourTurn', { moment });

  return (
    <Row
      leading={<ChoreWell icon={icon} />}
      title={title}
      detail={`${reason}\n${nextTurn}`}
      trailing={isWaiting && <WaitingPill />}
      onPress={() => navigation.navigate('JobWeek', { jobId, weekOf })}
    />
  );
}
