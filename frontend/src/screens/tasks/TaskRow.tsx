import type { Task } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoreWell } from '../../components/design/ChoreWell';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { ProofStatusPill } from '../proof/ProofStatusPill';

export function TaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWaiting = useIsWaiting(task.id);
  const reason = task.status === 'declined' && task.comment;
  return (
    <Row
      leading={<ChoreWell icon={task.icon} />}
      title={task.title}
      detail={reason ? `${task.reward}\n${t('common.quoted', { text: reason })}` : task.reward}
      trailing={
        isWaiting ? <WaitingPill /> : <ProofStatusPill status={task.status} photoPath={task.photoPath} />
      }
      onPress={() => navigation.navigate('Task', { id: task.id })}
    />
  );
}
