import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePreferenceUpdate } from '../../hooks/account/usePreferenceUpdate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import type { RootState } from '../../store/createAppStore';
import { selectUser, selectUserId } from '../../store/selectors/accountSelectors';
import { NameSheet } from './NameSheet';

function selectIsNameRequested(state: RootState): boolean {
  return selectUser(state)?.displayName === '' && state.preferences.namePromptUserId !== selectUserId(state);
}

/** Asks once for a missing name. Settings offers it from then on. */
export function NamePrompt(): ReactElement | null {
  const userId = useAppSelector(selectUserId);
  const isNameRequested = useAppSelector(selectIsNameRequested);
  const isFocused = useIsFocused();
  const savePreferences = usePreferenceUpdate();
  const { openCount, openSheet, sheetProps } = useSheet();

  if (isNameRequested && isFocused && openCount === 0) {
    openSheet();
  }

  function closePrompt(): void {
    sheetProps.onClose();
    void savePreferences({ namePromptUserId: userId });
  }

  return openCount > 0 ? <NameSheet isPrompt isVisible={sheetProps.isVisible} onClose={closePrompt} /> : null;
}
