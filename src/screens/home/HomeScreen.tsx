import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { WorkQueueScreen } from '../staff/WorkQueueScreen';
import { ClientHomeScreen } from './ClientHomeScreen';

export function HomeScreen(): ReactElement {
  return useAppSelector(selectIsStaff) ? <WorkQueueScreen /> : <ClientHomeScreen />;
}
