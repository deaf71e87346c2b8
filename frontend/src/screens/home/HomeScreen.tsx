import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import { useToday } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { useMe } from '../../providers/membership-context';
import { HomeNotices } from './HomeNotices';
import { Shortcuts } from './Shortcuts';
import { WaitingPhotosCard } from './WaitingPhotosCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const date = useFormats().date(useToday(), 'weekdayAndDay');
  const title = me.role === 'parent' ? t('home.today') : t('home.greeting', { name: me.displayName });
  return (
    <Screen scene={<SceneHeader lead={date} title={title} />}>
      <HomeNotices />
      <WaitingPhotosCard />
      <Shortcuts />
    </Screen>
  );
}
