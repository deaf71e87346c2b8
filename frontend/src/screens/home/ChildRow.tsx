import type { Member } from '@duckrow/domain/members';
import { wantsProof } from '@duckrow/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { dotted } from '../../i18n/formats';
import { useTodayOf } from './useTodayOf';

/** What a child still has to do, and what they are owed, in one line for a parent. */
export function ChildRow({ child }: { child: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTodayOf([child]);
  const jobs = today.jobWeeks.length;
  const tasks = today.tasks.filter((task) => wantsProof(task.status)).length;
  const rewards = today.rewardsOwed.length;
  const toDo = dotted(
    jobs > 0 && t('home.jobCount', { count: jobs }),
    tasks > 0 && t('home.taskCount', { count: tasks }),
  );

  return (
    <Row
      leading={<Avatar color={child.avatarColor} />}
      title={child.displayName}
      detail={toDo || t('home.nothingToDo')}
      trailing={rewards > 0 && <Pill icon="gift" tone="gold" label={t('home.toGive', { number: rewards })} />}
      onPress={() => navigation.navigate('ChildDay', { id: child.id })}
    />
  );
}
