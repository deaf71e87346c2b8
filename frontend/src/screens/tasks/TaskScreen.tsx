import { wantsProof } from '@duckrow/domain/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { ChoreWell } from '../../components/design/ChoreWell';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent } from '../../providers/membership-context';
import { DoneMeans } from '../proof/DoneMeans';
import { ProofButtons } from '../proof/ProofButtons';
import { ProofHistory } from '../proof/ProofHistory';
import { ProofStatusPill } from '../proof/ProofStatusPill';
import { RewardRow } from './RewardRow';
import { TaskMenu } from './TaskMenu';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const task = useRecord('tasks', route.params.id);
  const child = useRecord('members', task?.childId);
  if (!task) return <GoneScreen title={t('tasks.task')} />;

  return (
    <Screen
      title={t('tasks.task')}
      control={isParent && <TaskMenu task={task} />}
      footer={wantsProof(task.status) && <ProofButtons item={task} />}
    >
      <Card hasRows>
        <Row
          leading={<ChoreWell icon={task.icon} />}
          title={task.title}
          detail={isParent ? child?.displayName : null}
          trailing={<ProofStatusPill status={task.status} photoPath={task.photoPath} />}
        />
        <RewardRow task={task} detail={t('tasks.reward')} />
      </Card>
      <DoneMeans text={task.doneMeans} />
      <ProofHistory subject={{ kind: 'task', itemId: task.id }} title={task.title} />
    </Screen>
  );
}
