import { Stack } from '../../navigation/stack';
import { TimetableEditorScreen } from './TimetableEditorScreen';
import { TimetableScreen } from './TimetableScreen';

export type TimetableRoutes = {
  Timetable: { childId?: string; dayId?: string } | undefined;
  /** Without an `id` the day is new, and the server joins it to any that another parent has made meanwhile. */
  TimetableEditor: { childId: string; weekday: number; id?: string };
};

export const timetableScreens = (
  <>
    <Stack.Screen name="Timetable" component={TimetableScreen} />
    <Stack.Screen name="TimetableEditor" component={TimetableEditorScreen} />
  </>
);
