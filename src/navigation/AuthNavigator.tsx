import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import type { AuthRouteParams } from './routes/authRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthRouteParams>();

/** The screens load on first use, so a signed-in launch does not load the form libraries. */
export function AuthNavigator(): ReactElement {
  const { screenOptions } = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" getComponent={() => require('../screens/auth/SignInScreen').SignInScreen} />
      <Stack.Screen
        name="CodeEntry"
        getComponent={() => require('../screens/auth/CodeEntryScreen').CodeEntryScreen}
      />
    </Stack.Navigator>
  );
}
