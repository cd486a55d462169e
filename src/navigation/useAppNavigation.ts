import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './types';

/** To open a tab from any screen, call `popTo('Main', { screen, params })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
