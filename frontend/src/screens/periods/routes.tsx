import { Stack } from '../../navigation/stack';
import { PeriodEditorScreen } from './PeriodEditorScreen';
import { PeriodsScreen } from './PeriodsScreen';

export type PeriodRoutes = {
  Periods: undefined;
  PeriodEditor: { id?: string } | undefined;
};

export const periodScreens = (
  <>
    <Stack.Screen name="Periods" component={PeriodsScreen} />
    <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
  </>
);
