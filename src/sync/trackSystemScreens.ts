import type { AppDependencies } from '../platform/AppDependencies';
import type { AppLock } from './AppLock';

/** Returns dependencies whose pickers, share sheet and permission prompts do not lock the app. */
export function trackSystemScreens(dependencies: AppDependencies, lock: AppLock): AppDependencies {
  const { pickers, permissions, sharing } = dependencies;
  return {
    ...dependencies,
    pickers: {
      capturePhoto: () => lock.trackSystemScreen(() => pickers.capturePhoto()),
      pickPhotos: selectionLimit => lock.trackSystemScreen(() => pickers.pickPhotos(selectionLimit)),
      pickFiles: options => lock.trackSystemScreen(() => pickers.pickFiles(options)),
    },
    permissions: {
      checkPermission: name => permissions.checkPermission(name),
      requestPermission: name => lock.trackSystemScreen(() => permissions.requestPermission(name)),
      openSettings: () => permissions.openSettings(),
    },
    sharing: { shareFile: file => lock.trackSystemScreen(() => sharing.shareFile(file)) },
  };
}
