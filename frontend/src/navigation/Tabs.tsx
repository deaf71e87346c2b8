import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/design/Icon';
import { TabBar } from '../components/navigation/TabBar';
import { SkyContext } from '../components/scenes/sky';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useRefusalToasts } from '../hooks/useRefusalToasts';
import { useFormats } from '../providers/FormatsProvider';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CompetitionsScreen } from '../screens/competitions/CompetitionsScreen';
import { useWinnerCelebration } from '../screens/competitions/useWinnerCelebration';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { useReviewQueue } from '../screens/review/useReviewQueue';
import { sceneColors, tones } from '../theme/colors';
import type { TabRoutes } from './stack';
import { useOpenFromOutside } from './useOpenFromOutside';

const Tab = createBottomTabNavigator<TabRoutes>();

const LOOKS = {
  Home: { icon: 'home', sky: sceneColors.sky },
  Calendar: { icon: 'calendar', sky: tones.purple.tint },
  Records: { icon: 'book', sky: tones.green.tint },
  Competitions: { icon: 'trophy', sky: tones.amber.tint },
  Family: { icon: 'people', sky: tones.rose.tint },
} as const;

export function Tabs(): ReactNode {
  usePushRegistration();
  useOpenFromOutside();
  useRefusalToasts();
  useWinnerCelebration();
  const { t } = useTranslation();
  const formats = useFormats();
  const count = useReviewQueue().length;
  const waitingBadge = {
    tabBarBadge: formats.number(count),
    tabBarAccessibilityLabel: t('tabs.homeWithPhotos', { count }),
  };

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <SkyContext value={LOOKS[route.name].sky}>{children}</SkyContext>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarIcon: ({ focused, ...icon }) => (
          <Icon {...icon} name={focused ? LOOKS[name].icon : `${LOOKS[name].icon}-outline`} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={count > 0 ? waitingBadge : {}} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Competitions" component={CompetitionsScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
    </Tab.Navigator>
  );
}
