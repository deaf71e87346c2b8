import { Stack } from '../../navigation/stack';
import { DeleteMyDataScreen } from './DeleteMyDataScreen';
import { FamilyNameScreen } from './FamilyNameScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export type SettingsRoutes = {
  Settings: undefined;
  FamilyName: undefined;
  TimeZone: undefined;
  Password: undefined;
  DeleteMyData: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="FamilyName" component={FamilyNameScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="DeleteMyData" component={DeleteMyDataScreen} />
  </>
);
