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
import { FEATURE_LOOKS } from '../../theme/feature-looks';
import { space } from '../../theme/layout';

const SHORTCUTS = [
  { screen: 'Tasks', ...FEATURE_LOOKS.tasks },
  { screen: 'Jobs', ...FEATURE_LOOKS.jobs },
  { screen: 'Rewards', ...FEATURE_LOOKS.rewards },
  { screen: 'Deadlines', ...FEATURE_LOOKS.deadlines },
  { screen: 'Timetable', ...FEATURE_LOOKS.bag },
  { screen: 'Reminders', ...FEATURE_LOOKS.reminders },
  { screen: 'Countdowns', ...FEATURE_LOOKS.countdowns },
  { screen: 'WorkHistory', ...FEATURE_LOOKS.approvedWork },
  { screen: 'Queue', ...FEATURE_LOOKS.photos },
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
