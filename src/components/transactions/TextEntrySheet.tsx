import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useDraft } from '../../hooks/useDraft';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { findValidationMessage } from '../../utils/findValidationMessage';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import type { SheetProps } from '../common/types';
import { QuickPhrases } from './QuickPhrases';

interface TextEntrySheetProps extends SheetProps {
  title: string;
  label: string;
  placeholder: string;
  submitLabel: string;
  draftKey: string;
  storedText?: string;
  schema: Schema<string>;
  maxLength: number;
  phrases?: readonly string[];
  /** Resolves false if the phone could not save the text. */
  onSubmit: (text: string) => Promise<boolean>;
  /** Called after a successful submission, once the sheet is dismissed. */
  onSubmitted?: () => void;
}

/** A sheet with one text field. Its text stays as a draft until it is submitted. */
export function TextEntrySheet({
  label,
  placeholder,
  submitLabel,
  draftKey,
  storedText = '',
  schema,
  maxLength,
  phrases,
  onSubmit,
  onSubmitted,
  ...sheetProps
}: TextEntrySheetProps): ReactElement {
  const { t } = useTranslation('errors');
  const [text = storedText, setDraft] = useDraft<string>(draftKey);
  const [error, setError] = useState<string>();
  const { closeWithAction, runDeferredAction } = useDeferredAction(sheetProps.onClose);

  function changeText(newText: string): void {
    setError(undefined);
    setDraft(newText === storedText ? undefined : newText);
  }

  const submitText = useExclusiveAction(async () => {
    const validationMessage = findValidationMessage(schema, text);
    if (validationMessage) {
      setError(validationMessage);
    } else if (await onSubmit(text.trim())) {
      closeWithAction(() => onSubmitted?.());
      changeText(storedText);
    } else {
      // The sheet covers the toast.
      setError(t('storage-full'));
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      onDismissed={runDeferredAction}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        error={error}
        maxLength={maxLength}
        autoFocus
        multiline
        onChangeText={changeText}
      />
      {phrases && <QuickPhrases phrases={phrases} text={text} onChangeText={changeText} />}
    </BottomSheet>
  );
}
