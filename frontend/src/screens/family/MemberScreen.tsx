import { mayEditProfile, mayRemove } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import { useNow } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/stack';
import { useMe } from '../../providers/membership-context';
import { ChildDevices } from './ChildDevices';
import { MemberPortrait } from './MemberPortrait';
import { NameAndLanguage } from './NameAndLanguage';
import { RemoveMemberButton } from './RemoveMemberButton';

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const member = useRecord('members', route.params.id);

  if (!member) return <GoneScreen title={t('member.title')} />;
  return (
    <Screen title={t('member.title')}>
      <MemberPortrait member={member} />
      <Card hasRows>
        <Row
          title={t('member.points')}
          detail={t('points.count', { count: member.points })}
          leading={<IconWell icon="star" tone="gold" />}
          onPress={() => navigation.navigate('Points', { memberId: member.id })}
        />
      </Card>
      {mayEditProfile(me, member) && <NameAndLanguage member={member} />}
      {me.role === 'parent' && member.role === 'child' && <ChildDevices childId={member.id} />}
      {mayRemove(me, member, now) && <RemoveMemberButton member={member} />}
    </Screen>
  );
}
