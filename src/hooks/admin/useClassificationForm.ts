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
import type { SheetProps } from '../../components/common/types';
import { createId } from '../../sync/createId';
import { useCallable } from '../useCallable';
import { useFeedback } from '../useFeedback';
import { useServerAction, type ServerAction } from '../useServerAction';
import { useServerForm, type ServerForm } from '../useServerForm';

/** One form serves both collections. A category ignores `type`, and a dimension ignores `code`. */
type FormValues = CategoryFields & DimensionFields;

export interface ClassificationFormOptions extends SheetProps {
  companyId: string;
  collection: ClassificationCollection;
  /** Undefined adds a record. */
  record: Classification | undefined;
}

interface ClassificationForm extends ServerForm<FormValues> {
  archiving: ServerAction;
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
  const archiving = useServerAction({ hasInlineError: isVisible });
  const [id] = useState(() => record?.id ?? createId());
  const serverForm = useServerForm<FormValues>({
    draftKey: `admin/${collection}/${companyId}/${record?.id ?? 'new'}`,
    initialValues: {
      name: record?.name ?? '',
      code: record && 'code' in record ? record.code : '',
      type: record && 'type' in record ? record.type : 'department',
    },
    resolver: yupResolver(classificationFormSchema),
    saveValues: saveRecord,
    fieldsByErrorCode: { 'classification-name-taken': 'name', 'category-code-taken': 'code' },
    isVisible,
  });

  async function saveRecord({ name, code, type }: FormValues): Promise<void> {
    archiving.clearError();
    await (collection === 'categories'
      ? callFunction('saveCategory', { companyId, id, name, code })
      : callFunction('saveDimension', { companyId, id, name, type }));
    showSuccess(t('lists.saved', { name }));
    onClose();
  }

  function toggleArchived({ name, archived }: Classification): Promise<void> {
    return archiving.runAction(async () => {
      serverForm.action.clearError();
      await callFunction('setClassificationArchived', { companyId, collection, id, archived: !archived });
      serverForm.clearDraft();
      showSuccess(t(archived ? 'lists.wasRestored' : 'lists.wasArchived', { name }));
      onClose();
    });
  }

  return { ...serverForm, archiving, toggleArchived };
}
