import { useEffect, useMemo, type ReactNode } from 'react';
import { useAppState } from '../hooks/useAppState';
import { useLiveClient } from '../hooks/useLiveClient';
import { FormatsProvider } from '../providers/FormatsProvider';
import { useServices } from '../providers/client-context';
import { MembershipContext } from '../providers/membership-context';
import { competitionScreens } from '../screens/competitions/routes';
import { countdownScreens } from '../screens/countdowns/routes';
import { deadlineScreens } from '../screens/deadlines/routes';
import { familyScreens } from '../screens/family/routes';
import { homeScreens } from '../screens/home/routes';
import { jobScreens } from '../screens/jobs/routes';
import { periodScreens } from '../screens/periods/routes';
import { proofScreens } from '../screens/proof/routes';
import { recordScreens } from '../screens/records/routes';
import { reminderScreens } from '../screens/reminders/routes';
import { reviewScreens } from '../screens/review/routes';
import { settingsScreens } from '../screens/settings/routes';
import { FirstSyncScreen } from '../screens/system/FirstSyncScreen';
import { taskScreens } from '../screens/tasks/routes';
import { timetableScreens } from '../screens/timetable/routes';
import { noFamilyScreens, signedOutScreens } from '../screens/welcome/routes';
import { selectFamily, selectMe } from '../store/store';
import { Navigator } from './Navigator';
import { Tabs } from './Tabs';
import { Stack } from './stack';

export function RootNavigator(): ReactNode {
  useLiveClient();
  const session = useAppState((state) => state.session);
  const member = useAppState(selectMe);
  const family = useAppState(selectFamily);
  const membership = useMemo(() => member && family && { member, family }, [member, family]);

  const { crashReports } = useServices();
  const memberId = session?.memberId ?? null;
  useEffect(() => crashReports.identify(memberId), [crashReports, memberId]);

  if (!session) return <Navigator key="signed-out">{signedOutScreens}</Navigator>;
  if (!memberId) return <Navigator key="no-family">{noFamilyScreens}</Navigator>;
  if (!membership) return <FirstSyncScreen />;

  return (
    <MembershipContext value={membership}>
      <FormatsProvider>
        <Navigator>
          <Stack.Screen name="Tabs" component={Tabs} />
          {competitionScreens}
          {countdownScreens}
          {deadlineScreens}
          {familyScreens}
          {homeScreens}
          {jobScreens}
          {periodScreens}
          {proofScreens}
          {recordScreens}
          {reminderScreens}
          {reviewScreens}
          {settingsScreens}
          {taskScreens}
          {timetableScreens}
        </Navigator>
      </FormatsProvider>
    </MembershipContext>
  );
}
