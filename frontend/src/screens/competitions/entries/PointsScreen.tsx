import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import type { Member } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/design/Avatar';
import { Card } from '../../../components/design/Card';
import { IconWell } from '../../../components/design/IconWell';
import { Row } from '../../../components/design/Row';
import { Section } from '../../../components/design/Section';
import { Text } from '../../../components/design/Text';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/stack';
import { useMe } from '../../../providers/membership-context';
import { tones } from '../../../theme/colors';
import { space } from '../../../theme/layout';
import { PagedEntryList } from './EntryList';
import { EntryRow } from './EntryRow';

function Summary({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const maySeeRewards = member.role === 'child' && (me.role === 'parent' || me.id === member.id);
  return (
    <>
      <Card hasRows>
        <View style={styles.total}>
          <Avatar color={member.avatarColor} size={72} />
          <View style={styles.words}>
            <Text variant="name">{member.displayName}</Text>
            <Text variant="title" color={tones.gold.ink}>
              {t('points.count', { count: member.points })}
            </Text>
          </View>
        </View>
        {maySeeRewards && (
          <Row
            leading={<IconWell icon="gift" tone="gold" />}
            title={t('rewards.title')}
            onPress={() => navigation.navigate('Rewards', { childId: member.id })}
          />
        )}
      </Card>
      {member.points > 0 && <Section title={t('points.sources')} />}
    </>
  );
}

function SourceRow({ entry }: { entry: PointEntry }): ReactNode {
  const navigation = useNavigation();
  const competition = useRecord('competitions', entry.competitionId);
  return (
    <EntryRow
      entry={entry}
      context={competition?.name}
      leading={<IconWell icon="trophy" tone="amber" />}
      onPress={() => navigation.navigate('Competition', { id: entry.competitionId })}
    />
  );
}

export function PointsScreen({ route }: ScreenProps<'Points'>): ReactNode {
  const { t } = useTranslation();
  const member = useRecord('members', route.params.memberId);
  if (!member) return <GoneScreen title={t('points.title')} />;
  return (
    <PagedEntryList
      owner="memberId"
      id={member.id}
      title={t('points.title')}
      above={<Summary member={member} />}
      renderRow={(entry) => <SourceRow entry={entry} />}
    />
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  words: { flex: 1 },
});
