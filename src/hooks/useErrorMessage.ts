import type { ErrorDetails } from '@footing/domain/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates an error into the user's words. */
export function useErrorMessage(): (details: ErrorDetails) => string {
  const { t } = useTranslation('errors');
  // A newer server can send a code that this version of the app has no message for.
  return useCallback(({ code, params }) => t([code, 'unexpected'], { ...params }), [t]);
}
