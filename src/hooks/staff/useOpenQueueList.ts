import { TabActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { QueueCountName } from '@footing/domain/staff/workQueue';
import type { TodoFilter } from '@footing/domain/todos/todoFilters';
import type { AppNavigation, TabParams } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUserSession } from '../useUserSession';

/** The work queue is a tab itself. Opening another through the stack would take a second render pass. */
function openTab<Name extends keyof TabParams>(
  navigation: AppNavigation,
  name: Name,
  params: TabParams[Name],
): void {
  navigation.dispatch(TabActions.jumpTo(name, params));
}

function openTodos(navigation: AppNavigation, filter: TodoFilter | undefined): void {
  openTab(navigation, 'Todos', { filter });
}

function openFlags(navigation: AppNavigation, flagState: 'flagged' | 'answered'): void {
  openTab(navigation, 'Transactions', { page: 'flagged', flagState });
}

const LIST_OPENERS: Record<QueueCountName | 'allTodos', (navigation: AppNavigation) => void> = {
  submitted: navigation => openTodos(navigation, 'ready'),
  answered: navigation => openFlags(navigation, 'answered'),
  documents: navigation => navigation.navigate('Documents', { filter: 'unprocessed' }),
  messages: navigation => navigation.navigate('Conversation'),
  comments: navigation => openTodos(navigation, 'unread'),
  overdue: navigation => openTodos(navigation, 'overdue'),
  open: navigation => openTodos(navigation, 'waiting'),
  flagged: navigation => openFlags(navigation, 'flagged'),
  allTodos: navigation => openTodos(navigation, undefined),
};

export type OpenQueueList = (companyId: string, listName: keyof typeof LIST_OPENERS) => Promise<void>;

/** Returns a function that switches to a company and opens the list behind one of its counts. */
export function useOpenQueueList(): OpenQueueList {
  const navigation = useAppNavigation();
  const session = useUserSession();

  return useCallback(
    async (companyId, listName) => {
      Keyboard.dismiss();
      await session.selectCompany(companyId, () => LIST_OPENERS[listName](navigation));
    },
    [navigation, session],
  );
}
