import { mayChangeRecord } from '@duckrow/domain/creators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { Text } from '../../components/design/Text';
import { EditOrDeleteMenu } from '../../components/feedback/EditOrDeleteMenu';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useMe } from '../../providers/membership-context';
import { AchievementPhoto } from './AchievementPhoto';
import { AchievementPill } from './AchievementPill';

export function AchievementScreen({ route, navigation }: ScreenProps<'Achievement'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const me = useMe();
  const achievement = useRecord('achievements', id);
  const child = useRecord('members', achievement?.childId);
  if (!achievement || !child) return <GoneScreen title={t('achievements.achievement')} />;

  const { title, description, status } = achievement;
  const mayChange = mayChangeRecord(me, achievement);
  const deletion = { route: '/achievements', id, name: title, consequence: t('achievements.deleteWarning') };
  const edit = (): void => navigation.navigate('AchievementEditor', { id });

  return (
    <Screen
      title={t('achievements.achievement')}
      control={mayChange && <EditOrDeleteMenu deletion={deletion} onEdit={edit} />}
      footer={
        mayChange &&
        status === 'declined' && <Button icon="pencil" label={t('achievements.edit')} onPress={edit} />
      }
    >
      <Card hasRows>
        <Row
          leading={<Avatar color={child.avatarColor} />}
          title={title}
          detail={child.displayName}
          trailing={<AchievementPill achievement={achievement} />}
        />
      </Card>
      {description !== null && (
        <Card>
          <Text>{description}</Text>
        </Card>
      )}
      <AchievementPhoto achievement={achievement} />
    </Screen>
  );
}
