import type { Unsubscribe } from '../../src/platform/device';

/** The simulated phone's system state. */
export interface DeviceSettings {
  isOffline: boolean;
  isCameraDenied: boolean;
  isPhotosDenied: boolean;
  isUnlockRejected: boolean;
}

// sessionStorage belongs to one tab, survives a reload, and is shared by the panel and the phone's iframe.
export const DEVICE_ID_KEY = 'preview.deviceId';
export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';

const DEFAULT_SETTINGS: DeviceSettings = {
  isOffline: false,
  isCameraDenied: false,
  isPhotosDenied: false,
  isUnlockRejected: false,
};

function getDeviceId(): string {
  const deviceId = sessionStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function getDatabaseNames(): { storage: string; files: string } {
  const deviceId = getDeviceId();
  return { storage: `footing-storage-${deviceId}`, files: `footing-files-${deviceId}` };
}

export function getDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(sessionStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}') };
}

export function changeDeviceSettings(changes: Partial<DeviceSettings>): void {
  sessionStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
  // The browser notifies only the tab's other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: DEVICE_SETTINGS_KEY }));
}

export function subscribeToDeviceSettings(listener: (settings: DeviceSettings) => void): Unsubscribe {
  function handleStorage(event: StorageEvent): void {
    if (event.key === DEVICE_SETTINGS_KEY) {
      listener(getDeviceSettings());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
