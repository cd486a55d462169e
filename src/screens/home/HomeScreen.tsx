import type { ReactElement } from 'react';
import { ClientHomeScreen } from './ClientHomeScreen';

export function HomeScreen(): ReactElement {
  return <ClientHomeScreen />;
}
