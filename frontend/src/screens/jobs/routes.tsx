import type { StarterName } from '../../features/jobs/starter-jobs';
import { Stack } from '../../navigation/stack';
import { JobsScreen } from './board/JobsScreen';
import { JobEditorScreen } from './editor/JobEditorScreen';
import { JobWeekScreen } from './week/JobWeekScreen';

export type JobRoutes = {
  Jobs: { childId?: string } | undefined;
  JobWeek: { jobId: string; weekOf?: string };
  JobEditor: { id?: string; childId?: string; starter?: StarterName } | undefined;
};

export const jobScreens = (
  <>
    <Stack.Screen name="Jobs" component={JobsScreen} />
    <Stack.Screen name="JobWeek" component={JobWeekScreen} />
    <Stack.Screen name="JobEditor" component={JobEditorScreen} />
  </>
);
