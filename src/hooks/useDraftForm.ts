import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { useUserSession } from './useUserSession';

export interface DraftFormOptions<Values extends FieldValues, Output> {
  /** Names the record or company that the form belongs to. */
  draftKey: string;
  /** Read once, when the form opens. */
  initialValues: Values;
  resolver: Resolver<Values, unknown, Output>;
}

export interface DraftForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  initialValues: Values;
  hasDraft: () => boolean;
  clearDraft: () => void;
}

/**
 * A form whose input survives leaving the screen and restarting the app. Only changed fields are saved, so
 * an old draft does not undo what someone else has changed in the other fields.
 */
export function useDraftForm<Values extends FieldValues, Output = Values>(
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values, Output> {
  const { draftKey, resolver } = options;
  const { drafts } = useUserSession();
  const [initialValues] = useState(options.initialValues);
  const form = useForm<Values, unknown, Output>({
    resolver,
    defaultValues: {
      ...initialValues,
      ...drafts.getDraft<Partial<Values>>(draftKey),
    } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const changedFields = pickChangedFields(initialValues, values);
          drafts.setDraft(draftKey, Object.keys(changedFields).length > 0 ? changedFields : undefined);
        },
      }),
    [form, drafts, draftKey, initialValues],
  );

  return {
    form,
    initialValues,
    hasDraft: () => drafts.getDraft(draftKey) !== undefined,
    clearDraft: () => drafts.setDraft(draftKey, undefined),
  };
}
