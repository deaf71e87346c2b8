import { Stack } from '../../navigation/stack';
import { OutboxScreen } from '../outbox/OutboxScreen';
import { ChildDayScreen } from './ChildDayScreen';

export type HomeRoutes = {
  ChildDay: { id: string };
  Outbox: undefined;
};

export const homeScreens = (
  <>
    <Stack.Screen name="ChildDay" component={ChildDayScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
  </>
);
