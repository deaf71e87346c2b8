import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { Section } from '../../components/design/Section';
import { cityOfZone } from '../../features/family/zone-search';
import type { ScreenProps } from '../../navigation/stack';
import { useFamily, useMe } from '../../providers/membership-context';
import { CalendarSyncRow } from '../calendar/CalendarSyncRow';
import { NameAndLanguage } from '../family/NameAndLanguage';
import { SignOutButton } from '../welcome/SignOutButton';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const family = useFamily();

  return (
    <Screen title={t('settings.title')}>
      <NameAndLanguage member={me} />
      {me.role === 'parent' && (
        <Section title={t('family.lead')}>
          <Card hasRows>
            <Row
              title={t('settings.familyName')}
              detail={family.name}
              leading={<IconWell icon="home" tone="rose" />}
              onPress={() => navigation.navigate('FamilyName')}
            />
            <Row
              title={t('timeZone.title')}
              detail={cityOfZone(family.timezone)}
              leading={<IconWell icon="earth" tone="green" />}
              onPress={() => navigation.navigate('TimeZone')}
            />
          </Card>
        </Section>
      )}
      <NotificationSettings />
      <Section title={t('tabs.Calendar')}>
        <Card hasRows>
          <CalendarSyncRow />
        </Card>
      </Section>
      <Section title={t('settings.account')}>
        <Card hasRows>
          {me.hasEmail && (
            <Row
              title={t('password.change')}
              leading={<IconWell icon="lock-closed" tone="blue" />}
              onPress={() => navigation.navigate('Password')}
            />
          )}
          <Row
            title={t('myData.delete')}
            leading={<IconWell icon="trash" tone="red" />}
            onPress={() => navigation.navigate('DeleteMyData')}
          />
        </Card>
      </Section>
      <SignOutButton look="outline" />
    </Screen>
  );
}
