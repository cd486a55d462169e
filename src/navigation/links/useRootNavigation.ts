import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { use } from 'react';

/** Unlike a screen's own navigation object, it works outside a screen and after that screen has closed. */
export function useRootNavigation(): NavigationContainerRef<ParamListBase> {
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) {
    throw new Error('useRootNavigation has no NavigationContainer above this component');
  }
  return navigation;
}
