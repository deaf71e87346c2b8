import { mayChangeDeadline, type Deadline } from '@duckrow/domain/deadlines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Screen } from '../../components/design/Screen';
import { EditOrDeleteMenu } from '../../components/feedback/EditOrDeleteMenu';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { Notice } from '../../components/feedback/Notice';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';
import { useMe } from '../../providers/membership-context';
import { DeadlineCard } from './DeadlineCard';
import { RingingNotice } from './RingingNotice';

function DoneButton({ deadline: { id, done } }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useClient();
  const toggle = useAction(() => outbox.add('editDeadline', { id, changes: { done: !done } }));
  if (done)
    return (
      <Button look="outline" icon="arrow-undo" label={t('deadlines.markNotDone')} onPress={toggle.run} />
    );
  return <Button tone="green" icon="checkmark" label={t('deadlines.markDone')} onPress={toggle.run} />;
}

export function DeadlineScreen({ route, navigation }: ScreenProps<'Deadline'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const me = useMe();
  const deadline = useRecord('deadlines', id);
  if (!deadline) return <GoneScreen title={t('deadlines.either')} />;

  const mayChange = mayChangeDeadline(me, deadline);
  return (
    <Screen
      title={t(`deadlines.type.${deadline.type}`)}
      control={
        mayChange && (
          <EditOrDeleteMenu
            deletion={{ route: '/deadlines', id, name: deadline.title }}
            onEdit={() => navigation.navigate('DeadlineEditor', { id })}
          />
        )
      }
      footer={<DoneButton deadline={deadline} />}
    >
      <DeadlineCard deadline={deadline} />
      <RingingNotice deadline={deadline} />
      <ZoneNotice />
      {!mayChange && <Notice tone="plain" icon="person" message={t('deadlines.setByParent')} />}
    </Screen>
  );
}
