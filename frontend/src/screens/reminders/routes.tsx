import { Stack } from '../../navigation/stack';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { ReminderScreen } from './ReminderScreen';
import { RemindersScreen } from './RemindersScreen';

export type ReminderRoutes = {
  Reminders: undefined;
  Reminder: { id: string; playsAtOnce?: boolean };
  ReminderEditor: { id?: string } | undefined;
};

export const reminderScreens = (
  <>
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="Reminder" component={ReminderScreen} />
    <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
  </>
);
