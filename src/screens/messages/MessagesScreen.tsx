import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { ConversationListScreen } from './ConversationListScreen';
import { ConversationScreen } from './ConversationScreen';

export function MessagesScreen(): ReactElement {
  return useAppSelector(selectIsStaff) ? <ConversationListScreen /> : <ConversationScreen isTab />;
}
