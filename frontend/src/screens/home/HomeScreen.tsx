import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/design/Screen';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import { useToday } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { useMe } from '../../providers/membership-context';
import { AddMenu } from './AddMenu';
import { ChildHome } from './ChildHome';
import { HomeNotices } from './HomeNotices';
import { NextCountdown } from './NextCountdown';
import { ParentHome } from './ParentHome';
import { PointsButton } from './PointsButton';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const date = useFormats().date(useToday(), 'weekdayAndDay');
  const isParent = me.role === 'parent';
  const control = isParent ? <AddMenu /> : <PointsButton member={me} />;
  const title = isParent ? t('home.today') : t('home.greeting', { name: me.displayName });
  return (
    <Screen scene={<SceneHeader lead={date} title={title} control={control} />}>
      <HomeNotices />
      {isParent ? <ParentHome /> : <ChildHome />}
      <NextCountdown />
      <Shortcuts />
    </Screen>
  );
}
