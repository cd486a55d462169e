import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { validation } from '../i18n/en/validation';

function isValidationKey(message: string): message is keyof typeof validation {
  return message in validation;
}

/** Returns a function that translates a schema's message key. Already translated text passes through. */
export function useValidationMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation('validation');
  return useCallback(message => (message && isValidationKey(message) ? t(message) : message), [t]);
}
