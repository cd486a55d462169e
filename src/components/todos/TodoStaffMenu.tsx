import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextStatuses } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectActiveRecurrence, selectIsOnlyPeriod } from '../../store/selectors/staffSelectors';
import { selectCanDeleteTodo } from '../../store/selectors/todoSelectors';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import type { SheetProps } from '../common/types';
import { NextStepSheet } from './NextStepSheet';
import { TODO_STATUS_TONES } from './TodoStatusChips';

type SheetName = 'editNextStep' | 'delete';

/** The staff actions other than those of `TodoStatusButtons`. */
export function TodoStaffMenu({ todo, ...menuProps }: SheetProps & { todo: Todo }): ReactElement {
  const { t } = useTranslation(['todos', 'staff']);
  const navigation = useAppNavigation();
  const { changeStatus, deleteTodo } = useTodoActions(todo);
  const canDelete = useAppSelector(state => selectCanDeleteTodo(state, todo.id));
  const recurrence = useAppSelector(state => selectActiveRecurrence(state, todo));
  const isOnlyPeriod = useAppSelector(state => selectIsOnlyPeriod(state, todo));
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isOpen = todo.status !== 'completed';

  function getSheetProps(name: SheetName): SheetProps {
    return { isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  async function leaveAndDelete(): Promise<void> {
    navigation.goBack();
    await deleteTodo(isOnlyPeriod ? recurrence?.id : undefined);
  }

  const actions: SheetAction[] = getNextStatuses(todo.status, 'accountant')
    .filter(status => status === 'in_progress' || status === 'in_review')
    .map(status => ({
      label: t('actions.moveTo', { status: t(`status.${status}`) }),
      icon: ArrowRight,
      tone: TODO_STATUS_TONES[status],
      onPress: () => changeStatus(status),
    }));
  if (isOpen) {
    actions.push({
      label: t('actions.editNextStep'),
      icon: CircleArrowRight,
      onPress: () => setOpenSheet('editNextStep'),
    });
  }
  actions.push({
    label: t('actions.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('TodoForm', { todoId: todo.id }),
  });
  if (canDelete) {
    actions.push({
      label: t('actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <ActionSheet {...menuProps} actions={actions} />
      <NextStepSheet {...getSheetProps('editNextStep')} todo={todo} mode="edit" />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('actions.deleteTitle')}
        text={t('actions.deleteText')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={leaveAndDelete}
      >
        {recurrence && (
          <Notice
            tone="neutral"
            icon={Repeat}
            text={t(isOnlyPeriod ? 'staff:repeat.deleteStops' : 'staff:repeat.deleteContinues')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
