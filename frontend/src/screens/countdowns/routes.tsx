import { Stack } from '../../navigation/stack';
import { CountdownEditorScreen } from './CountdownEditorScreen';
import { CountdownsScreen } from './CountdownsScreen';

export type CountdownRoutes = {
  Countdowns: undefined;
  CountdownEditor: { id?: string } | undefined;
};

export const countdownScreens = (
  <>
    <Stack.Screen name="Countdowns" component={CountdownsScreen} />
    <Stack.Screen name="CountdownEditor" component={CountdownEditorScreen} />
  </>
);
