import { isRewardOwed, type Task } from '@duckrow/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditOrDeleteMenu } from '../../components/feedback/EditOrDeleteMenu';

export function TaskMenu({ task }: { task: Task }): ReactNode {
  const { id, childId } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const consequence = t(isRewardOwed(task) ? 'tasks.deleteOwed' : 'tasks.deletePhotos');
  const assignAgain = (): void => navigation.navigate('TaskEditor', { childId, copyOf: task });

  return (
    <EditOrDeleteMenu
      onEdit={() => navigation.navigate('TaskEditor', { id })}
      others={[{ label: t('tasks.assignAgain'), icon: 'repeat', tone: 'green', onPress: assignAgain }]}
      deletion={{ route: '/tasks', id, name: task.title, consequence }}
    />
  );
}
