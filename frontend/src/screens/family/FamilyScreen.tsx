import { sortBy } from '@duckrow/domain/lists';
import { MAX_MEMBERS } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { IconButton } from '../../components/design/IconButton';
import { IconWell } from '../../components/design/IconWell';
import { Inline } from '../../components/design/Inline';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { Section } from '../../components/design/Section';
import { Notice } from '../../components/feedback/Notice';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import { useMembers } from '../../hooks/useRecords';
import { useFamily, useIsParent } from '../../providers/membership-context';
import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';

function WaysIn(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = useMembers().length >= MAX_MEMBERS;

  if (isFull) return <Notice icon="people" message={t('errors.member-limit')} />;
  return (
    <>
      <Inline>
        <Button
          grows
          look="soft"
          label={t('common.addChild')}
          onPress={() => navigation.navigate('ChildEditor')}
        />
        <Button
          grows
          look="soft"
          label={t('invite.parent')}
          onPress={() => navigation.navigate('ParentInvite')}
        />
      </Inline>
      <Section title={t('invite.title')}>
        <InviteCodeCard />
      </Section>
    </>
  );
}

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const isParent = useIsParent();
  const parentsFirst = sortBy(useMembers(), (member) => Number(member.role === 'child'));
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen scene={<SceneHeader lead={t('family.lead')} title={family.name} control={settingsButton} />}>
      <Section title={t('family.members')}>
        <Card hasRows>
          {parentsFirst.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </Card>
      </Section>
      {isParent && <WaysIn />}
      <Card hasRows>
        <Row
          title={t('family.periods')}
          detail={t('family.periodsDetail')}
          leading={<IconWell icon="school" tone="purple" />}
          onPress={() => navigation.navigate('Periods')}
        />
      </Card>
    </Screen>
  );
}
