import type { TaskDetails } from '@duckrow/domain/tasks';
import { Stack } from '../../navigation/stack';
import { RewardsScreen } from './RewardsScreen';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TaskScreen } from './TaskScreen';
import { TasksScreen } from './TasksScreen';
import { WorkHistoryScreen } from './WorkHistoryScreen';

export type TaskRoutes = {
  Tasks: { childId?: string } | undefined;
  Task: { id: string };
  TaskEditor: { id?: string; childId?: string; copyOf?: TaskDetails } | undefined;
  Rewards: { childId?: string } | undefined;
  WorkHistory: { childId?: string } | undefined;
};

export const taskScreens = (
  <>
    <Stack.Screen name="Tasks" component={TasksScreen} />
    <Stack.Screen name="Task" component={TaskScreen} />
    <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <Stack.Screen name="Rewards" component={RewardsScreen} />
    <Stack.Screen name="WorkHistory" component={WorkHistoryScreen} />
  </>
);
