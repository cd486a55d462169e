import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { MainScreen } from './MainScreen';
import { accountRoutes } from './routes/accountRoutes';
import { adminRoutes } from './routes/adminRoutes';
import { documentRoutes } from './routes/documentRoutes';
import { ledgerRoutes } from './routes/ledgerRoutes';
import { messageRoutes } from './routes/messageRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { outboxRoutes } from './routes/outboxRoutes';
import type { RouteDefinition, RouteTable } from './routes/RouteTable';
import { staffRoutes } from './routes/staffRoutes';
import { todoRoutes } from './routes/todoRoutes';
import { transactionRoutes } from './routes/transactionRoutes';
import type { StackParams } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const ROUTES: RouteTable<StackParams> = {
  Main: { getComponent: () => MainScreen },
  ...todoRoutes,
  ...transactionRoutes,
  ...documentRoutes,
  ...messageRoutes,
  ...ledgerRoutes,
  ...notificationRoutes,
  ...outboxRoutes,
  ...accountRoutes,
  ...staffRoutes,
  ...adminRoutes,
};

export function SignedInNavigator(): ReactElement {
  const { screenOptions, formOptions } = useStackOptions();

  return (
    <Stack.Navigator initialRouteName="Main" screenOptions={screenOptions}>
      {Object.entries<RouteDefinition>(ROUTES).map(([name, { getComponent, isForm }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={isForm ? formOptions : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
