import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetails } from '@footing/domain/errors';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { templateFieldsSchema } from '@footing/domain/staff/schemas';
import { EMPTY_TODO_TEXT, getTodoText } from '@footing/domain/staff/todoText';
import type { TodoTemplate, TodoTemplateFields } from '@footing/domain/staff/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createId } from '../../sync/createId';
import { useCallable } from '../useCallable';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';
import { useServerAction } from '../useServerAction';

interface TemplateForm extends DraftForm<TodoTemplateFields> {
  isSaving: boolean;
  isDeleting: boolean;
  submitForm: () => Promise<void>;
  deleteTemplate: (templateId: string) => Promise<void>;
}

/** Edits `template`. Without one, also after a colleague has deleted it, saving creates a template. */
export function useTemplateForm(draftKey: string, template: TodoTemplate | undefined): TemplateForm {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const getErrorMessage = useErrorMessage();
  const { showSuccess } = useFeedback();
  const saving = useServerAction();
  const deletion = useServerAction();
  const [newTemplateId] = useState(createId);
  const draftForm = useDraftForm<TodoTemplateFields>({
    draftKey,
    initialValues: { name: template?.name ?? '', ...getTodoText(template ?? EMPTY_TODO_TEXT) },
    resolver: yupResolver(templateFieldsSchema),
  });

  function closeForm(toastText: string): void {
    draftForm.clearDraft();
    showSuccess(toastText);
    // The user can leave while the request is in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveFields(fields: TodoTemplateFields): Promise<void> {
    const changedFields = pickChangedFields(draftForm.initialValues, fields);
    try {
      await (template
        ? callFunction('updateTodoTemplate', { templateId: template.id, fields: changedFields })
        : callFunction('createTodoTemplate', { templateId: newTemplateId, fields }));
      closeForm(t('templates.saved'));
    } catch (error) {
      const details = getErrorDetails(error);
      if (details.code !== 'template-name-taken') {
        throw error;
      }
      draftForm.form.setError('name', { message: getErrorMessage(details) }, { shouldFocus: true });
    }
  }

  return {
    ...draftForm,
    isSaving: saving.isRunning,
    isDeleting: deletion.isRunning,
    submitForm: () =>
      saving.runAction(async () => {
        await draftForm.form.handleSubmit(saveFields)();
      }),
    deleteTemplate: templateId =>
      deletion.runAction(async () => {
        await callFunction('deleteTodoTemplate', { templateId });
        closeForm(t('templates.deleted'));
      }),
  };
}
