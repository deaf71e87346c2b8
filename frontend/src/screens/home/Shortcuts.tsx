import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Section } from '../../components/design/Section';
import { Text } from '../../components/design/Text';
import { Touchable } from '../../components/design/Touchable';
import { useIsParent } from '../../providers/membership-context';
import { space } from '../../theme/layout';

const SHORTCUTS = [
  { screen: 'Tasks', icon: 'checkbox', tone: 'purple' },
  { screen: 'Jobs', icon: 'repeat', tone: 'blue' },
  { screen: 'Rewards', icon: 'gift', tone: 'gold' },
  { screen: 'Deadlines', icon: 'school', tone: 'amber' },
  { screen: 'Timetable', icon: 'bag-handle', tone: 'blue' },
  { screen: 'Reminders', icon: 'alarm', tone: 'purple' },
  { screen: 'Countdowns', icon: 'balloon', tone: 'rose' },
  { screen: 'WorkHistory', icon: 'albums', tone: 'green' },
  { screen: 'Queue', icon: 'images', tone: 'rose' },
] as const;

/** The way to every feature that has no tab of its own. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const width = useWindowDimensions().fontScale > 1.2 ? '50%' : '33.3%';
  const shortcuts = SHORTCUTS.filter(({ screen }) => isParent || screen !== 'Queue');

  return (
    <Section title={t('home.everything')}>
      <Card style={styles.grid}>
        {shortcuts.map(({ screen, icon, tone }) => (
          <Touchable
            key={screen}
            onPress={() => navigation.navigate(screen)}
            style={[styles.shortcut, { width }]}
          >
            <IconWell icon={icon} tone={tone} />
            <Text variant="pill" isCentred>
              {t(`shortcuts.${screen}`)}
            </Text>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  shortcut: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
});
