import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { templateFieldsSchema } from '@footing/domain/staff/schemas';
import { EMPTY_TODO_TEXT, getTodoText } from '@footing/domain/staff/todoText';
import type { TodoTemplate, TodoTemplateFields } from '@footing/domain/staff/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createId } from '../../sync/createId';
import { useCallable } from '../useCallable';
import { useFeedback } from '../useFeedback';
import { useServerAction } from '../useServerAction';
import { useServerForm, type ServerForm } from '../useServerForm';

interface TemplateForm extends ServerForm<TodoTemplateFields> {
  isDeleting: boolean;
  deleteTemplate: (templateId: string) => Promise<void>;
}

/** Edits `template`. Without one, also after a colleague has deleted it, saving creates a template. */
export function useTemplateForm(draftKey: string, template: TodoTemplate | undefined): TemplateForm {
  const { t } = useTranslation('staff');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const deletion = useServerAction();
  const [newTemplateId] = useState(createId);
  const serverForm = useServerForm<TodoTemplateFields>({
    draftKey,
    initialValues: { name: template?.name ?? '', ...getTodoText(template ?? EMPTY_TODO_TEXT) },
    resolver: yupResolver(templateFieldsSchema),
    saveValues: saveTemplate,
    fieldsByErrorCode: { 'template-name-taken': 'name' },
  });

  function closeForm(toastText: string): void {
    showSuccess(toastText);
    // The user can leave while the request is in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveTemplate(fields: TodoTemplateFields, initialFields: TodoTemplateFields): Promise<void> {
    const changedFields = pickChangedFields(initialFields, fields);
    await (template
      ? callFunction('updateTodoTemplate', { templateId: template.id, fields: changedFields })
      : callFunction('createTodoTemplate', { templateId: newTemplateId, fields }));
    closeForm(t('templates.saved'));
  }

  function deleteTemplate(templateId: string): Promise<void> {
    return deletion.runAction(async () => {
      await callFunction('deleteTodoTemplate', { templateId });
      serverForm.clearDraft();
      closeForm(t('templates.deleted'));
    });
  }

  return { ...serverForm, isDeleting: deletion.isRunning, deleteTemplate };
}
