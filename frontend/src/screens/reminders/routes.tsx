export type ReminderRoutes = {
  Reminders: undefined;
  Reminder: { id: string; playsAtOnce?: boolean };
  ReminderEditor: { id?: string } | undefined;
};

export const reminderScreens = <></>;
