import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/feedback/Menu';

const EDITORS = [
  { screen: 'TaskEditor', icon: 'checkbox', tone: 'purple' },
  { screen: 'JobEditor', icon: 'repeat', tone: 'blue' },
  { screen: 'ReminderEditor', icon: 'alarm', tone: 'purple' },
  { screen: 'DeadlineEditor', icon: 'school', tone: 'amber' },
  { screen: 'CountdownEditor', icon: 'balloon', tone: 'rose' },
  { screen: 'CompetitionEditor', icon: 'trophy', tone: 'amber' },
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
