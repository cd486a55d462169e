import type { AppDependencies } from '../../../src/platform/AppDependencies';
import { FakeBiometrics } from '../../standIns/FakeBiometrics';
import { FakeConnectivity } from '../../standIns/FakeConnectivity';
import { FakeLifecycle } from '../../standIns/FakeLifecycle';
import { FakePermissions } from '../../standIns/FakePermissions';
import {
  changeDeviceSettings,
  getDeviceSettings,
  subscribeToDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';
import { blockFetchWhileOffline } from './blockFetchWhileOffline';

type SystemStandIns = Pick<AppDependencies, 'biometrics' | 'connectivity' | 'lifecycle' | 'permissions'>;

/** Returns stand-ins that follow the panel's switches and the tab's visibility. */
export function createSystemStandIns(): SystemStandIns {
  const biometrics = new FakeBiometrics();
  const connectivity = new FakeConnectivity();
  const lifecycle = new FakeLifecycle();
  const permissions = new FakePermissions();
  let previousSettings = getDeviceSettings();

  function applyVisibility(): void {
    lifecycle.setState(document.hidden ? 'background' : 'active');
  }

  function applySettings(settings: DeviceSettings): void {
    const { isCameraDenied, isPhotosDenied } = settings;
    biometrics.isUserRecognized = !settings.isUnlockRejected;
    connectivity.setConnected(!settings.isOffline);
    permissions.setStatus('camera', isCameraDenied ? 'denied' : 'granted');
    permissions.setStatus('photos', isPhotosDenied ? 'denied' : 'granted');
    if (
      isCameraDenied !== previousSettings.isCameraDenied ||
      isPhotosDenied !== previousSettings.isPhotosDenied
    ) {
      // On a phone, the user leaves the app to change a permission, and the app checks on its return.
      lifecycle.setState('inactive');
      applyVisibility();
    }
    previousSettings = settings;
  }

  // Acts like a user who grants access in the system settings.
  permissions.openSettings = async () =>
    changeDeviceSettings({ isCameraDenied: false, isPhotosDenied: false });
  blockFetchWhileOffline(connectivity);
  applySettings(previousSettings);
  subscribeToDeviceSettings(applySettings);
  document.addEventListener('visibilitychange', applyVisibility);
  return { biometrics, connectivity, lifecycle, permissions };
}
