import { StackActions, type StackActionType } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { LinkTarget } from '@footing/domain/notifications/appLinks';
import { useRuntime } from '../../hooks/useRuntime';
import { useUserSession } from '../../hooks/useUserSession';
import { selectActiveCompanyId, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectHasCompany, selectIsTargetMissing } from '../../store/selectors/notificationSelectors';
import type { StackParams } from '../types';
import { useRootNavigation } from './useRootNavigation';

type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

function getTargetRoute(target: LinkTarget, isStaff: boolean): StackRoute {
  switch (target.screen) {
    case 'home':
      return { name: 'Main', params: { screen: 'Home' } };
    case 'todos':
      return { name: 'Main', params: { screen: 'Todos', params: {} } };
    case 'transactions':
      return { name: 'Main', params: { screen: 'Transactions', params: { page: 'flagged' } } };
    case 'messages':
      return isStaff
        ? { name: 'Conversation', params: undefined }
        : { name: 'Main', params: { screen: 'Messages' } };
    case 'documents':
      return { name: 'Documents', params: isStaff ? { filter: 'unprocessed' } : undefined };
    case 'todo':
      return { name: 'TodoDetail', params: { todoId: target.recordId } };
    case 'transaction':
      return { name: 'TransactionDetail', params: { transactionId: target.recordId } };
    case 'document':
      return { name: 'DocumentDetail', params: { documentId: target.recordId } };
  }
}

function buildRouteAction({ name, params }: StackRoute): StackActionType {
  return name === 'Main' ? StackActions.popTo(name, params) : StackActions.push(name, params);
}

/** Returns a function that switches to the company of a link or a toast, and opens its screen. */
export function useOpenTarget(): (target: LinkTarget) => Promise<void> {
  const navigation = useRootNavigation();
  const session = useUserSession();
  const { store } = useRuntime();

  return useCallback(
    async target => {
      const { companyId } = target;
      Keyboard.dismiss();
      if (
        companyId !== selectActiveCompanyId(store.getState()) &&
        selectHasCompany(store.getState(), companyId)
      ) {
        // The open screens show records of the company that is being left.
        navigation.dispatch(StackActions.popTo('Main'));
        await session.selectCompany(companyId);
      }
      const state = store.getState();
      const route: StackRoute = selectIsTargetMissing(state, target)
        ? { name: 'PendingLink', params: target }
        : getTargetRoute(target, selectIsStaff(state));
      const currentRoute = navigation.getCurrentRoute();
      if (route.name !== currentRoute?.name || !shallowEqual(route.params, currentRoute.params)) {
        navigation.dispatch(buildRouteAction(route));
      }
    },
    [navigation, session, store],
  );
}
