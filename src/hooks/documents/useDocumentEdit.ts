import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableDocumentFields } from '@footing/domain/documents/contracts';
import type { DetailsInput } from '@footing/domain/documents/detailFields';
import { parseDetailsInput, toDetailsInput, type DetailErrors } from '@footing/domain/documents/detailsInput';
import type { Document, DocumentKind } from '@footing/domain/documents/types';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { useDraft } from '../useDraft';
import { useEnqueueWithToast } from '../useEnqueueWithToast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFormatters } from '../useFormatters';

type EditValues = DetailsInput & { kind: DocumentKind };

interface DocumentEdit {
  values: EditValues;
  /** Empty until the first attempt to save. */
  errors: DetailErrors;
  updateValues: (changes: Partial<EditValues>) => void;
  saveEdits: () => Promise<void>;
  hasDraft: () => boolean;
  clearDraft: () => void;
}

/** Edits a document's type and optional fields. The draft and the mutation hold only what changed. */
export function useDocumentEdit(document: Document, onSaved: () => void): DocumentEdit {
  const { t } = useTranslation('documents');
  const enqueueWithToast = useEnqueueWithToast();
  const decimalSeparator = useFormatters().getDecimalSeparator();
  const [draft, setDraft] = useDraft<Partial<EditValues>>(`documentEdit/${document.id}`);
  const [hasAttempted, setHasAttempted] = useState(false);
  const storedValues: EditValues = { ...toDetailsInput(document, decimalSeparator), kind: document.kind };
  const values = { ...storedValues, ...draft };
  const { details, errors, isValid } = parseDetailsInput(values.kind, values, decimalSeparator);

  function updateValues(changes: Partial<EditValues>): void {
    const changedValues = pickChangedFields(storedValues, { ...values, ...changes });
    setDraft(Object.keys(changedValues).length > 0 ? changedValues : undefined);
  }

  const saveEdits = useExclusiveAction(async () => {
    setHasAttempted(true);
    if (!isValid) {
      return;
    }
    const fields = pickChangedFields<EditableDocumentFields>(document, { ...details, kind: values.kind });
    const isUnchanged = draft === undefined || Object.keys(fields).length === 0;
    const payload = { documentId: document.id, fields };
    if (isUnchanged || (await enqueueWithToast([{ type: 'updateDocument', payload }], t('toast.saved')))) {
      setDraft(undefined);
      onSaved();
    }
  });

  return {
    values,
    errors: hasAttempted ? errors : {},
    updateValues,
    saveEdits,
    hasDraft: () => draft !== undefined,
    clearDraft: () => setDraft(undefined),
  };
}
