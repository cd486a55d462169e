import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWaitingOnClient, isWaitingOnStaff } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ComposerState } from '../../hooks/useComposer';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';

interface TodoStatusButtonsProps {
  todo: Todo;
  /** Its comment and files are sent before the status change, so that the other side receives them with it. */
  composer: ComposerState;
  onSendBack: () => void;
  onReopen: () => void;
}

export function TodoStatusButtons({
  todo,
  composer,
  onSendBack,
  onReopen,
}: TodoStatusButtonsProps): ReactElement | null {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const isStaff = useAppSelector(selectIsStaff);
  const { changeStatus } = useTodoActions(todo);
  const advanceStatus = useExclusiveAction(async () => {
    if (await composer.flushDraft()) {
      await changeStatus(isStaff ? 'completed' : 'submitted');
    }
  });

  if (!isStaff && !isWaitingOnClient(todo)) {
    return null;
  }
  if (todo.status === 'completed') {
    return <Button variant="soft" icon={RotateCcw} label={t('actions.reopen')} onPress={onReopen} />;
  }
  const actionName = isStaff ? 'complete' : 'submit';
  return (
    <View style={styles.buttons}>
      {isWaitingOnStaff(todo) ? (
        <Button variant="soft" label={t('actions.sendBack')} onPress={onSendBack} style={styles.button} />
      ) : null}
      <Button
        icon={Check}
        label={t(composer.hasDraft ? `actions.${actionName}WithComment` : `actions.${actionName}`)}
        isDisabled={composer.excessLength > 0}
        onPress={advanceStatus}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
