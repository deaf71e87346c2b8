import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../hooks/useLanguage';
import { colors } from '../theme/colors';
import { Stack } from './stack';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

/** A stack of screens, each of which draws its own header. */
export function Navigator({ children }: { children: ReactNode }): ReactNode {
  const direction = useDirection();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={THEME} direction={direction}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        // A notification can point an open screen at another item, and its state must not carry over.
        screenLayout={({ route, children: screen }) => (
          <Fragment key={route.name === 'Tabs' ? '' : JSON.stringify(route.params)}>{screen}</Fragment>
        )}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
