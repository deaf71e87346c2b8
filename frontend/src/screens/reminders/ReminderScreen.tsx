import type { Reminder } from '@duckrow/domain/reminders';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Card } from '../../components/design/Card';
import { IconButton } from '../../components/design/IconButton';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { ZoneNotice } from '../../components/feedback/ZoneNotice';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../providers/client-context';
import { useIsParent } from '../../providers/membership-context';
import { PlayButton } from './PlayButton';
import { ReminderStatus } from './ReminderStatus';
import { ReminderWell } from './ReminderWell';
import { useClipPlayer } from './useClipPlayer';
import { useWeekdayNames } from './useWeekdayNames';

function ReminderDetails({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const target = useRecord('members', reminder.targetMemberId);
  const days = useWeekdayNames(reminder.weekdays);
  return (
    <Card hasRows>
      <Row
        leading={<ReminderWell reminder={reminder} />}
        title={reminder.title}
        trailing={<ReminderStatus reminder={reminder} />}
      />
      <Row
        leading={<IconWell icon="calendar" tone="blue" />}
        title={days}
        detail={t(`reminders.scope.${reminder.scope}`)}
      />
      {isParent && target && (
        <Row
          leading={<Avatar color={target.avatarColor} />}
          title={target.displayName}
          detail={t('reminders.target')}
        />
      )}
    </Card>
  );
}

export function ReminderScreen({ route, navigation }: ScreenProps<'Reminder'>): ReactNode {
  const { id, playsAtOnce } = route.params;
  const { t } = useTranslation();
  const { push } = useServices();
  const isParent = useIsParent();
  const reminder = useRecord('reminders', id);
  const player = useClipPlayer(reminder?.audioPath);
  const hasClip = Boolean(reminder?.audioPath);
  const play = useEffectEvent(player.play);

  useEffect(() => {
    if (!playsAtOnce || !hasClip) return undefined;
    play();
    // This screen may still be open when the same reminder is tapped on another day.
    return push.onOpen((link) => {
      if (link.id === id) play();
    });
  }, [playsAtOnce, hasClip, push, id]);

  if (!reminder) return <GoneScreen title={t('reminders.reminder')} />;

  // The editor takes this screen's place, since a deletion there would leave nothing to come back to.
  const edit = (): void => navigation.replace('ReminderEditor', { id });

  return (
    <Screen
      title={t('reminders.reminder')}
      control={isParent && <IconButton icon="pencil" label={t('common.edit')} onPress={edit} />}
      footer={hasClip && <PlayButton player={player} />}
    >
      <ReminderDetails reminder={reminder} />
      <ZoneNotice />
    </Screen>
  );
}
