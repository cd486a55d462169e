import { useWatch, type ResolverResult } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditableDocumentFields } from '@footing/domain/documents/contracts';
import type { DetailsInput } from '@footing/domain/documents/detailFields';
import { parseDetailsInput, toDetailsInput, type DetailErrors } from '@footing/domain/documents/detailsInput';
import type { Document, DocumentKind } from '@footing/domain/documents/types';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDraftForm } from '../useDraftForm';
import { useEnqueueWithToast } from '../useEnqueueWithToast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFormatters } from '../useFormatters';

type EditValues = DetailsInput & { kind: DocumentKind };

interface DocumentEditForm {
  values: EditValues;
  /** Empty until the first attempt to save. */
  errors: DetailErrors;
  updateValues: (changes: Partial<EditValues>) => void;
  submitForm: () => Promise<void>;
  hasDraft: () => boolean;
  clearDraft: () => void;
}

/** Edits a document's type and optional fields. The mutation holds only the fields that changed. */
export function useDocumentEditForm(document: Document): DocumentEditForm {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const enqueueWithToast = useEnqueueWithToast();
  const decimalSeparator = useFormatters().getDecimalSeparator();
  const { form, initialValues, hasDraft, clearDraft } = useDraftForm<EditValues>({
    draftKey: `documentEdit/${document.id}`,
    initialValues: { ...toDetailsInput(document, decimalSeparator), kind: document.kind },
    resolver: validateValues,
  });
  const currentValues = { ...initialValues, ...useWatch({ control: form.control }) };

  function findErrors(values: EditValues): DetailErrors {
    return parseDetailsInput(values.kind, values, decimalSeparator).errors;
  }

  function toDocumentFields(values: EditValues): EditableDocumentFields {
    return { ...parseDetailsInput(values.kind, values, decimalSeparator).details, kind: values.kind };
  }

  function validateValues(values: EditValues): ResolverResult<EditValues> {
    const errorEntries = Object.entries(findErrors(values)).map(([field, message]) => [field, { message }]);
    return errorEntries.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errorEntries) };
  }

  async function saveChanges(values: EditValues): Promise<void> {
    // The form stays pressable while it animates out.
    if (!navigation.isFocused()) {
      return;
    }
    const fields = pickChangedFields(toDocumentFields(initialValues), toDocumentFields(values));
    const isUnchanged = Object.keys(fields).length === 0;
    const payload = { documentId: document.id, fields };
    if (isUnchanged || (await enqueueWithToast([{ type: 'updateDocument', payload }], t('toast.saved')))) {
      clearDraft();
      navigation.goBack();
    }
  }

  return {
    values: currentValues,
    errors: form.formState.isSubmitted ? findErrors(currentValues) : {},
    updateValues: changes => form.setValues(changes),
    submitForm: useExclusiveAction(form.handleSubmit(saveChanges)),
    hasDraft,
    clearDraft,
  };
}
