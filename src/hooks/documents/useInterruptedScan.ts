import type { NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRootNavigation } from '../../navigation/links/useRootNavigation';
import type { PickedFile } from '../../platform/files';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { warningRaised } from '../../store/warningsSlice';
import { useAppSelector } from '../useAppSelector';
import { useDependencies } from '../useDependencies';
import { useRuntime } from '../useRuntime';
import { useUserSession } from '../useUserSession';

// Android can end the process while the camera app is open. The image picker then drops the photo.

const SCAN_ORIGIN_KEY = 'scanOrigin';

/** The screens that opened the camera. It is saved only while the camera is open. */
interface ScanOrigin {
  companyId: string | null;
  navigationState: NavigationState | undefined;
}

/** Returns a function that opens the camera, and saves what `useInterruptedScan` needs until it closes. */
export function usePhotoCapture(): () => Promise<PickedFile[]> {
  const { pickers } = useDependencies();
  const { drafts } = useUserSession();
  const navigation = useRootNavigation();
  const companyId = useAppSelector(selectActiveCompanyId);

  return () => {
    const origin: ScanOrigin = { companyId, navigationState: navigation.getRootState() };
    drafts.setDraft(SCAN_ORIGIN_KEY, origin);
    return pickers.capturePhoto().finally(() => drafts.setDraft(SCAN_ORIGIN_KEY, undefined));
  };
}

/** Returns to the screen of a scan that the previous process did not finish. Call it once in a session. */
export function useInterruptedScan(): void {
  const { store } = useRuntime();
  const { drafts } = useUserSession();
  const navigation = useRootNavigation();
  const companyId = useAppSelector(selectActiveCompanyId);

  const restoreOrigin = useEffectEvent(() => {
    const origin = drafts.getDraft<ScanOrigin>(SCAN_ORIGIN_KEY);
    if (!origin) {
      return;
    }
    drafts.setDraft(SCAN_ORIGIN_KEY, undefined);
    if (origin.companyId === companyId) {
      navigation.resetRoot(origin.navigationState);
    }
    store.dispatch(warningRaised({ code: 'picker-failed', params: { context: 'interrupted' } }));
  });

  useEffect(() => restoreOrigin(), []);
}
