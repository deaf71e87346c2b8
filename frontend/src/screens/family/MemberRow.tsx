import type { Member } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { useRoleLine } from './useRoleLine';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roleLine = useRoleLine(member);
  const isWaiting = useIsWaiting(member.id);
  const points = member.points > 0 && (
    <Pill icon="star" tone="gold" label={t('points.count', { count: member.points })} />
  );
  return (
    <Row
      title={member.displayName}
      detail={roleLine}
      leading={<Avatar color={member.avatarColor} />}
      trailing={isWaiting ? <WaitingPill /> : points}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    />
  );
}
