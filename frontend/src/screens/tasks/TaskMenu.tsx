import { isRewardOwed, type Task } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/feedback/Menu';
import { useDeletion } from '../../hooks/useDeletion';

export function TaskMenu({ task }: { task: Task }): ReactNode {
  const { id, childId } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const consequence = t(isRewardOwed(task) ? 'tasks.deleteOwed' : 'tasks.deletePhotos');
  const deletion = useDeletion({ route: '/tasks', id, name: task.title, consequence });

  return (
    <Menu
      label={t('common.more')}
      items={[
        {
          label: t('common.edit'),
          icon: 'pencil',
          tone: 'blue',
          onPress: () => navigation.navigate('TaskEditor', { id }),
        },
        {
          label: t('tasks.assignAgain'),
          icon: 'repeat',
          tone: 'green',
          onPress: () => navigation.navigate('TaskEditor', { childId, copyOf: task }),
        },
        { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: deletion.run },
      ]}
    />
  );
}
