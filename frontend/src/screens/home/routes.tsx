import { Stack } from '../../navigation/stack';
import { OutboxScreen } from '../outbox/OutboxScreen';

export type HomeRoutes = {
  Outbox: undefined;
};

export const homeScreens = (
  <>
    <Stack.Screen name="Outbox" component={OutboxScreen} />
  </>
);
