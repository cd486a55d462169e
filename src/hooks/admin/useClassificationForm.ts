import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classificationFormSchema } from '@footing/domain/admin/schemas';
import type {
  CategoryFields,
  Classification,
  ClassificationCollection,
  DimensionFields,
} from '@footing/domain/admin/types';
import type { ErrorCode } from '@footing/domain/contracts';
import { getErrorDetails } from '@footing/domain/errors';
import type { SheetProps } from '../../components/common/types';
import { createId } from '../../sync/createId';
import { useCallable } from '../useCallable';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';
import { useServerAction, type ServerAction } from '../useServerAction';

/** One form serves both collections. A category ignores `type`, and a dimension ignores `code`. */
type FormValues = CategoryFields & DimensionFields;

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof FormValues>> = {
  'classification-name-taken': 'name',
  'category-code-taken': 'code',
};

export interface ClassificationFormOptions extends SheetProps {
  companyId: string;
  collection: ClassificationCollection;
  /** Undefined adds a record. */
  record: Classification | undefined;
}

interface ClassificationForm extends Pick<DraftForm<FormValues>, 'form'> {
  saving: ServerAction;
  archiving: ServerAction;
  submitForm: () => Promise<void>;
  toggleArchived: (record: Classification) => Promise<void>;
}

export function useClassificationForm({
  companyId,
  collection,
  record,
  isVisible,
  onClose,
}: ClassificationFormOptions): ClassificationForm {
  const { t } = useTranslation('admin');
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const saving = useServerAction({ hasInlineError: isVisible });
  const archiving = useServerAction({ hasInlineError: isVisible });
  const [id] = useState(() => record?.id ?? createId());
  const { form, clearDraft } = useDraftForm<FormValues>({
    draftKey: `admin/${collection}/${companyId}/${record?.id ?? 'new'}`,
    initialValues: {
      name: record?.name ?? '',
      code: record && 'code' in record ? record.code : '',
      type: record && 'type' in record ? record.type : 'department',
    },
    resolver: yupResolver(classificationFormSchema),
  });

  function finishForm(toastText: string): void {
    clearDraft();
    showSuccess(toastText);
    onClose();
  }

  async function saveRecord({ name, code, type }: FormValues): Promise<void> {
    archiving.clearError();
    try {
      await (collection === 'categories'
        ? callFunction('saveCategory', { companyId, id, name, code })
        : callFunction('saveDimension', { companyId, id, name, type }));
      finishForm(t('lists.saved', { name }));
    } catch (error) {
      const details = getErrorDetails(error);
      const field = FIELD_BY_ERROR_CODE[details.code];
      if (!field) {
        throw error;
      }
      form.setError(field, { message: getErrorMessage(details) }, { shouldFocus: true });
    }
  }

  const submitForm = form.handleSubmit(values => saving.runAction(() => saveRecord(values)));

  function toggleArchived({ name, archived }: Classification): Promise<void> {
    return archiving.runAction(async () => {
      saving.clearError();
      await callFunction('setClassificationArchived', { companyId, collection, id, archived: !archived });
      finishForm(t(archived ? 'lists.wasRestored' : 'lists.wasArchived', { name }));
    });
  }

  return { form, saving, archiving, submitForm, toggleArchived };
}
