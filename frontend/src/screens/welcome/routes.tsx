import { Stack } from '../../navigation/stack';
import { CodeSignInScreen } from './CodeSignInScreen';
import { CreateOrJoinScreen } from './CreateOrJoinScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type WelcomeRoutes = Record<'Welcome' | 'CodeSignIn' | 'CreateOrJoin', undefined>;

export const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
  </>
);

export const noFamilyScreens = <Stack.Screen name="CreateOrJoin" component={CreateOrJoinScreen} />;
