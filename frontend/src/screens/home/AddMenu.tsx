import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/feedback/Menu';
import { FEATURE_LOOKS } from '../../theme/feature-looks';

const EDITORS = [
  { screen: 'TaskEditor', ...FEATURE_LOOKS.tasks },
  { screen: 'JobEditor', ...FEATURE_LOOKS.jobs },
  { screen: 'ReminderEditor', ...FEATURE_LOOKS.reminders },
  { screen: 'DeadlineEditor', ...FEATURE_LOOKS.deadlines },
  { screen: 'CountdownEditor', ...FEATURE_LOOKS.countdowns },
  { screen: 'CompetitionEditor', ...FEATURE_LOOKS.competitions },
] as const;

export function AddMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = EDITORS.map(({ screen, ...look }) => ({
    ...look,
    label: t(`add.${screen}`),
    onPress: () => navigation.navigate(screen),
  }));
  return <Menu adds label={t('add.title')} items={items} />;
}
