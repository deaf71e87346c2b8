import { Stack } from '../../navigation/stack';
import { DeadlineEditorScreen } from './DeadlineEditorScreen';
import { DeadlineScreen } from './DeadlineScreen';
import { DeadlinesScreen } from './DeadlinesScreen';

export type DeadlineRoutes = {
  Deadlines: { childId?: string } | undefined;
  Deadline: { id: string };
  DeadlineEditor: { id?: string; childId?: string } | undefined;
};

export const deadlineScreens = (
  <>
    <Stack.Screen name="Deadlines" component={DeadlinesScreen} />
    <Stack.Screen name="Deadline" component={DeadlineScreen} />
    <Stack.Screen name="DeadlineEditor" component={DeadlineEditorScreen} />
  </>
);
