import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  openSettings,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../files';
import { installationStorage } from './storage';

const CAMERA_STATUS_KEY = 'lastCameraStatus';

// The library's `denied` means that the system can still prompt.
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

async function checkCamera(): Promise<PermissionStatus> {
  const systemStatus = await check(getCameraPermission());
  if (systemStatus === 'granted') {
    await installationStorage.removeItem(CAMERA_STATUS_KEY);
  }
  // Android reports `blocked` only as the result of a request, never of a check.
  const isBlockedOnAndroid =
    Platform.OS === 'android' && (await installationStorage.getItem(CAMERA_STATUS_KEY)) === 'blocked';
  return isBlockedOnAndroid ? 'denied' : STATUS_BY_SYSTEM_STATUS[systemStatus];
}

async function requestCamera(): Promise<PermissionStatus> {
  const systemStatus = await request(getCameraPermission());
  // A full disk must not fail the request. Without the saved status, the next scan asks again.
  await installationStorage.setItem(CAMERA_STATUS_KEY, systemStatus).catch(() => {});
  return STATUS_BY_SYSTEM_STATUS[systemStatus];
}

/** The system photo pickers need no permission, so only a refusal in iOS Settings counts. */
async function checkPhotos(): Promise<PermissionStatus> {
  const isBlocked = Platform.OS === 'ios' && (await check(PERMISSIONS.IOS.PHOTO_LIBRARY)) === 'blocked';
  return isBlocked ? 'denied' : 'granted';
}

async function openAppSettings(): Promise<void> {
  // A check on Android cannot tell "Ask every time" from a refusal, so the next request must decide.
  await installationStorage.removeItem(CAMERA_STATUS_KEY);
  await openSettings('application');
}

export const permissions: Permissions = {
  checkPermission: name => (name === 'camera' ? checkCamera() : checkPhotos()),
  requestPermission: name => (name === 'camera' ? requestCamera() : checkPhotos()),
  openSettings: openAppSettings,
};
