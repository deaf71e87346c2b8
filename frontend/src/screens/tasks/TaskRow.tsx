import type { Task } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoreWell } from '../../components/design/ChoreWell';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting, useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { ProofStatusPill } from '../proof/ProofStatusPill';

export function TaskRow({ task, namesChild = false }: { task: Task; namesChild?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWaiting = useIsWaiting(task.id);
  const child = useRecord('members', task.childId);
  const summary = dotted(namesChild && child?.displayName, task.reward);
  const reason = task.status === 'declined' && task.comment;
  return (
    <Row
      leading={<ChoreWell icon={task.icon} />}
      title={task.title}
      detail={reason ? `${summary}\n${t('common.quoted', { text: reason })}` : summary}
      trailing={
        isWaiting ? <WaitingPill /> : <ProofStatusPill status={task.status} photoPath={task.photoPath} />
      }
      onPress={() => navigation.navigate('Task', { id: task.id })}
    />
  );
}
