import { Stack } from '../../navigation/stack';
import { CompetitionScreen } from './CompetitionScreen';
import { CompetitionEditorScreen } from './editor/CompetitionEditorScreen';
import { CompetitionEntriesScreen } from './entries/CompetitionEntriesScreen';
import { PointsScreen } from './entries/PointsScreen';
import { WinnerScreen } from './result/WinnerScreen';

export type CompetitionRoutes = {
  Competition: { id: string };
  CompetitionEditor: { id?: string; rematchOf?: string } | undefined;
  CompetitionEntries: { id: string };
  Points: { memberId: string };
  Winner: { id: string };
};

export const competitionScreens = (
  <>
    <Stack.Screen name="Competition" component={CompetitionScreen} />
    <Stack.Screen name="CompetitionEditor" component={CompetitionEditorScreen} />
    <Stack.Screen name="CompetitionEntries" component={CompetitionEntriesScreen} />
    <Stack.Screen name="Points" component={PointsScreen} />
    <Stack.Screen name="Winner" component={WinnerScreen} />
  </>
);
