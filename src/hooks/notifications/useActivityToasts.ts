import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { findCommonTarget } from '@footing/domain/notifications/appLinks';
import { useOpenTarget } from '../../navigation/links/useOpenTarget';
import { useRootNavigation } from '../../navigation/links/useRootNavigation';
import { selectIsStaff, selectSummaries } from '../../store/selectors/accountSelectors';
import type { ActivityNotice } from '../../sync/activity/ActivityNotice';
import { ActivityTracker } from '../../sync/activity/ActivityTracker';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useRuntime } from '../useRuntime';
import { describeNotices } from './describeNotices';
import { isShownOnRoute } from './isShownOnRoute';

/** Gathers the records of one action, which arrive through several listeners. */
const COLLECTION_DELAY_MS = 800;
/** Activity within this time of a toast updates that toast. */
const MAX_BURST_GAP_MS = 4000;

/** Shows what others do, while the app is in the foreground and unlocked, as a toast that opens it. */
export function useActivityToasts(): void {
  const { t } = useTranslation(['notifications', 'todos', 'navigation']);
  const { store } = useRuntime();
  const { clock } = useDependencies();
  const { showInfo } = useFeedback();
  const navigation = useRootNavigation();
  const openTarget = useOpenTarget();
  const isAppVisible = useIsScreenVisible();
  const burstRef = useRef<{ notices: ActivityNotice[]; endTime: number } | null>(null);

  const showNotices = useEffectEvent((incomingNotices: ActivityNotice[]) => {
    const state = store.getState();
    const newNotices = incomingNotices.filter(
      notice => !isShownOnRoute(notice, navigation.getCurrentRoute(), selectIsStaff(state)),
    );
    const [newNotice] = newNotices;
    if (!newNotice) {
      return;
    }
    const burst = burstRef.current;
    const notices = burst && clock.getTime() < burst.endTime ? [...burst.notices, ...newNotices] : newNotices;
    burstRef.current = { notices, endTime: clock.getTime() + MAX_BURST_GAP_MS };
    showInfo(describeNotices(notices, selectSummaries(state), t), () => {
      burstRef.current = null;
      void openTarget(findCommonTarget(notices.map(({ target }) => target)) ?? newNotice.target);
    });
  });

  useEffect(() => {
    if (!isAppVisible) {
      return undefined;
    }
    const tracker = new ActivityTracker(store.getState(), clock);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (tracker.observeState(store.getState())) {
        timer ??= setTimeout(() => {
          timer = undefined;
          showNotices(tracker.takeNotices());
        }, COLLECTION_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [clock, isAppVisible, store]);
}
