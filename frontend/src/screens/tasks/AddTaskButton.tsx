import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Notice } from '../../components/feedback/Notice';
import { isAtTaskLimit } from '../../features/tasks/active-tasks';
import { useRecords } from '../../hooks/useRecords';

export function AddTaskButton({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = isAtTaskLimit(useRecords('tasks'), childId);
  return (
    <>
      {isFull && <Notice tone="amber" message={t('errors.task-limit')} />}
      <Button
        icon="add"
        label={t('tasks.add')}
        isDisabled={isFull}
        onPress={() => navigation.navigate('TaskEditor', { childId })}
      />
    </>
  );
}
