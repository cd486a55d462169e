import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppLockContext } from '../../hooks/account/useAppLock';
import { useAppSelector } from '../../hooks/useAppSelector';
import { DependenciesContext, useDependencies } from '../../hooks/useDependencies';
import { AppCoveredContext } from '../../hooks/useIsAppCovered';
import { useRuntime } from '../../hooks/useRuntime';
import { AppLock } from '../../sync/AppLock';
import { trackSystemScreens } from '../../sync/trackSystemScreens';
import { LockCover } from './LockCover';

/** Hides `children` while the app is locked. They stay mounted, so no screen loses its input. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('account');
  const dependencies = useDependencies();
  const { biometrics, lifecycle, clock } = dependencies;
  const { store } = useRuntime();
  const [lock] = useState(
    () =>
      new AppLock({
        biometrics,
        lifecycle,
        clock,
        store,
        promptMessage: t('lock.prompt'),
        hasExternalSystemScreens: Platform.OS === 'android',
      }),
  );
  const trackedDependencies = useMemo(() => trackSystemScreens(dependencies, lock), [dependencies, lock]);
  const status = useSyncExternalStore(lock.subscribeToStatus, lock.getStatus);
  const isLockEnabled = useAppSelector(state => state.preferences.isLockEnabled);
  const isCovered = status !== 'unlocked';

  // A layout effect runs before the effect in which a child starts to restore the session.
  useLayoutEffect(() => lock.startMonitoring(), [lock]);

  useEffect(() => {
    if (!isLockEnabled) {
      return undefined;
    }
    biometrics.setSnapshotHidden(true);
    return () => biometrics.setSnapshotHidden(false);
  }, [biometrics, isLockEnabled]);

  return (
    <AppLockContext value={lock}>
      <DependenciesContext value={trackedDependencies}>
        <AppCoveredContext value={isCovered}>
          <View
            collapsable={false}
            aria-hidden={isCovered}
            style={[styles.content, isCovered && styles.hidden]}
          >
            {children}
          </View>
        </AppCoveredContext>
      </DependenciesContext>
      {isCovered && <LockCover isLocked={status === 'locked'} onUnlock={() => lock.authenticateUser()} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The cover is another native window, which can appear a frame later.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
