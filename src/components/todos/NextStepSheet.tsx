import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NEXT_STEP_LENGTH } from '@footing/domain/limits';
import type { Todo } from '@footing/domain/todos/types';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useDraft } from '../../hooks/useDraft';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import type { SheetProps } from '../common/types';

interface NextStepSheetProps extends SheetProps {
  todo: Todo;
  /** `sendBack` and `reopen` return the to-do to the client with the next step. `sendBack` requires a new one. */
  mode: 'edit' | 'sendBack' | 'reopen';
}

export function NextStepSheet({ todo, mode, ...sheetProps }: NextStepSheetProps): ReactElement {
  const { t } = useTranslation(['todos', 'errors']);
  const { changeStatus, saveNextStep } = useTodoActions(todo);
  const [draft, setDraft] = useDraft<string>(`nextStep/${mode}/${todo.id}`);
  const [error, setError] = useState<string>();
  const isSendBack = mode === 'sendBack';
  const text = draft ?? (isSendBack ? '' : todo.nextStep);

  const submitNextStep = useExclusiveAction(async () => {
    const nextStep = text.trim();
    if (nextStep.length > MAX_NEXT_STEP_LENGTH) {
      setError('tooLong');
    } else if (isSendBack && !nextStep) {
      setError('required');
    } else if (await (mode === 'edit' ? saveNextStep(nextStep) : changeStatus('requested', nextStep))) {
      sheetProps.onClose();
      setDraft(undefined);
    } else {
      setError(t('errors:storage-full'));
    }
  });

  function changeText(newText: string): void {
    setDraft(newText);
    setError(undefined);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t(`nextStepSheet.${mode}.title`)}
      text={t(`nextStepSheet.${mode}.text`)}
      footer={<Button label={t(`nextStepSheet.${mode}.confirm`)} onPress={submitNextStep} />}
    >
      <TextField
        label={t('nextStep')}
        value={text}
        onChangeText={changeText}
        error={error}
        maxLength={MAX_NEXT_STEP_LENGTH}
        multiline
        autoFocus
      />
    </BottomSheet>
  );
}
