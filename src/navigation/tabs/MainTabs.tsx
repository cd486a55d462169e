import { createNavigatorFactory } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { TodosScreen } from '../../screens/todos/TodosScreen';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';
import { TabNavigator } from './TabNavigator';

const Tabs = createNavigatorFactory(TabNavigator)();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Todos" getComponent={() => TodosScreen} />
      <Tabs.Screen name="Transactions" getComponent={() => TransactionsScreen} />
      <Tabs.Screen name="Messages" getComponent={() => MessagesScreen} />
    </Tabs.Navigator>
  );
}
