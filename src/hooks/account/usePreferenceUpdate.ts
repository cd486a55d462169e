import type { Preferences } from '../../store/preferencesSlice';
import { updatePreferences } from '../../sync/preferences';
import { useDependencies } from '../useDependencies';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';

/** Returns a function that saves settings of this phone, and says so if the phone cannot save them. */
export function usePreferenceUpdate(): (fields: Partial<Preferences>) => Promise<void> {
  const { storage } = useDependencies();
  const { store } = useRuntime();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();

  return async fields => {
    if (!(await updatePreferences(storage, store, fields))) {
      showError(getErrorMessage({ code: 'storage-full', params: {} }));
    }
  };
}
