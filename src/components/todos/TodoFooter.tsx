import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '@footing/domain/limits';
import type { Todo } from '@footing/domain/todos/types';
import { useComposer } from '../../hooks/useComposer';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useSheet } from '../../hooks/useSheet';
import { Composer } from '../thread/Composer';
import { getCommentDraftKey } from './getCommentDraftKey';
import { NextStepSheet } from './NextStepSheet';
import { TodoStatusButtons } from './TodoStatusButtons';

export function TodoFooter({ todo }: { todo: Todo }): ReactElement {
  const { t } = useTranslation('todos');
  const isKeyboardVisible = useKeyboardVisible();
  const sendBackSheet = useSheet();
  const reopenSheet = useSheet();
  const composer = useComposer({
    draftKey: getCommentDraftKey(todo.id),
    todoId: todo.id,
    maxLength: MAX_COMMENT_LENGTH,
    buildMutation: ({ id, ...content }) => ({
      type: 'createComment',
      payload: { commentId: id, todoId: todo.id, ...content },
    }),
  });

  // While the user types a comment, the status buttons would take the thread's room and invite a wrong tap.
  return (
    <>
      <Composer
        composer={composer}
        placeholder={t('detail.commentPlaceholder')}
        sendLabel={t('detail.sendComment')}
      />
      {isKeyboardVisible ? null : (
        <TodoStatusButtons
          todo={todo}
          composer={composer}
          onSendBack={sendBackSheet.openSheet}
          onReopen={reopenSheet.openSheet}
        />
      )}
      <NextStepSheet {...sendBackSheet.sheetProps} todo={todo} mode="sendBack" />
      <NextStepSheet {...reopenSheet.sheetProps} todo={todo} mode="reopen" />
    </>
  );
}
