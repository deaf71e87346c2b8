import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { ListScreen } from '../../components/design/ListScreen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useIsParent, useMe } from '../../providers/membership-context';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const isParent = useIsParent();
  const reminders = sortBy(useRecords('reminders'), ({ time, title }) => time + title);

  return (
    <ListScreen
      title={t('reminders.title')}
      items={reminders}
      keyOf={(reminder) => reminder.id}
      renderItem={(reminder) => (
        <Card hasRows>
          <ReminderRow reminder={reminder} />
        </Card>
      )}
      whenEmpty={<EmptyState message={t(`reminders.empty.${role}`)} />}
      below={reminders.length > 0 && <ZoneNotice />}
      footer={
        isParent && (
          <Button
            icon="add"
            label={t('reminders.add')}
            onPress={() => navigation.navigate('ReminderEditor')}
          />
        )
      }
    />
  );
}
