import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CompetitionRoutes } from '../screens/competitions/routes';
import type { CountdownRoutes } from '../screens/countdowns/routes';
import type { DeadlineRoutes } from '../screens/deadlines/routes';
import type { FamilyRoutes } from '../screens/family/routes';
import type { HomeRoutes } from '../screens/home/routes';
import type { JobRoutes } from '../screens/jobs/routes';
import type { PeriodRoutes } from '../screens/periods/routes';
import type { ProofRoutes } from '../screens/proof/routes';
import type { RecordRoutes } from '../screens/records/routes';
import type { ReminderRoutes } from '../screens/reminders/routes';
import type { ReviewRoutes } from '../screens/review/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { TaskRoutes } from '../screens/tasks/routes';
import type { TimetableRoutes } from '../screens/timetable/routes';
import type { WelcomeRoutes } from '../screens/welcome/routes';

export type TabRoutes = Record<'Home' | 'Calendar' | 'Records' | 'Competitions' | 'Family', undefined>;

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & CompetitionRoutes &
  CountdownRoutes &
  DeadlineRoutes &
  FamilyRoutes &
  HomeRoutes &
  JobRoutes &
  PeriodRoutes &
  ProofRoutes &
  RecordRoutes &
  ReminderRoutes &
  ReviewRoutes &
  SettingsRoutes &
  TaskRoutes &
  TimetableRoutes &
  WelcomeRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();
