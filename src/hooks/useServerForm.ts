import type { FieldValues, Path } from 'react-hook-form';
import type { ErrorCode } from '@footing/domain/contracts';
import { getErrorDetails } from '@footing/domain/errors';
import { useDraftForm, type DraftForm, type DraftFormOptions } from './useDraftForm';
import { useErrorMessage } from './useErrorMessage';
import { useServerAction, type ServerAction } from './useServerAction';

interface ServerFormOptions<Values extends FieldValues> extends DraftFormOptions<Values, Values> {
  /** Sends the valid values. The draft is cleared once it resolves. */
  saveValues: (values: Values, initialValues: Values) => Promise<void>;
  /** The refusals that are shown under a field. Any other failure becomes `action.error`. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
  /** False while the form's sheet is closed, so that a failure becomes a toast. */
  isVisible?: boolean;
}

export interface ServerForm<Values extends FieldValues> extends DraftForm<Values> {
  action: ServerAction;
  submitForm: () => Promise<void>;
}

/** A draft form that bypasses the outbox, so saving it needs a connection. */
export function useServerForm<Values extends FieldValues>({
  saveValues,
  fieldsByErrorCode = {},
  isVisible = true,
  ...draftOptions
}: ServerFormOptions<Values>): ServerForm<Values> {
  const getErrorMessage = useErrorMessage();
  const action = useServerAction({ hasInlineError: isVisible });
  const draftForm = useDraftForm(draftOptions);
  const { form, initialValues, clearDraft } = draftForm;

  async function sendValues(values: Values): Promise<void> {
    try {
      await saveValues(values, initialValues);
      clearDraft();
    } catch (error) {
      const details = getErrorDetails(error);
      const field = fieldsByErrorCode[details.code];
      if (!field) {
        throw error;
      }
      form.setError(field, { message: getErrorMessage(details) }, { shouldFocus: true });
    }
  }

  const submitForm = form.handleSubmit(values => action.runAction(() => sendValues(values)));
  return { ...draftForm, action, submitForm };
}
