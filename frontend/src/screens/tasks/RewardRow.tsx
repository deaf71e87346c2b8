import { isRewardOwed, type Task } from '@duckrow/domain/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/design/Chip';
import { IconWell } from '../../components/design/IconWell';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useClient } from '../../providers/client-context';
import { useIsParent } from '../../providers/membership-context';

/** Earned or given. A parent taps it to say which. */
function RewardState({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const isParent = useIsParent();
  const isOwed = isRewardOwed(task);
  const toggle = useAction(() => outbox.add('editTask', { id: task.id, changes: { rewardGiven: isOwed } }));

  if (isParent)
    return (
      <Chip
        role="checkbox"
        isChosen={!isOwed}
        label={t(isOwed ? 'rewards.markGiven' : 'rewards.given')}
        onPress={toggle.run}
      />
    );
  if (isOwed) return <Pill icon="star" tone="gold" label={t('rewards.earned')} />;
  return <Pill icon="checkmark" tone="green" label={t('rewards.given')} />;
}

export function RewardRow({ task, detail }: { task: Task; detail: string }): ReactNode {
  return (
    <Row
      leading={<IconWell icon="gift" tone="gold" />}
      title={task.reward}
      detail={detail}
      trailing={task.status === 'approved' && <RewardState task={task} />}
    />
  );
}

/** A reward in a list, with who earned it and for what. */
export function EarnedRewardRow({ task }: { task: Task }): ReactNode {
  const isParent = useIsParent();
  const child = useRecord('members', task.childId);
  return <RewardRow task={task} detail={dotted(isParent && child?.displayName, task.title)} />;
}
