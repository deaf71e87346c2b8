import { Stack } from '../../navigation/stack';
import { QueueScreen } from './QueueScreen';
import { ReviewScreen } from './ReviewScreen';

export type ReviewRoutes = {
  Queue: undefined;
  Review: { id: string };
};

export const reviewScreens = (
  <>
    <Stack.Screen name="Queue" component={QueueScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
  </>
);
