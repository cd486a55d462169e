import { SettingsScreen } from '../../screens/account/SettingsScreen';
import type { RouteTable } from './RouteTable';

export type AccountRouteParams = {
  Settings: undefined;
};

export const accountRoutes: RouteTable<AccountRouteParams> = {
  Settings: { getComponent: () => SettingsScreen },
};
