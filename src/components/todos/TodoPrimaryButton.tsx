import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWaitingOnClient } from '@footing/domain/todos/todoStatus';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { Button } from '../common/Button';

export function TodoPrimaryButton({ todo }: { todo: Todo }): ReactElement | null {
  const { t } = useTranslation('todos');
  const isStaff = useAppSelector(selectIsStaff);
  const { changeStatus } = useTodoActions(todo);
  const moveToStatus = useExclusiveAction(async (status: TodoStatus) => {
    await changeStatus(status);
  });

  if (!isStaff) {
    return isWaitingOnClient(todo) ? (
      <Button icon={Check} label={t('actions.submit')} onPress={() => moveToStatus('submitted')} />
    ) : null;
  }
  return todo.status === 'completed' ? (
    <Button
      variant="soft"
      icon={RotateCcw}
      label={t('actions.reopen')}
      onPress={() => moveToStatus('requested')}
    />
  ) : (
    <Button icon={Check} label={t('actions.complete')} onPress={() => moveToStatus('completed')} />
  );
}
