import { act, screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from './app';

/** Turns the lock on from Settings. From then on every prompt fails, until `unlockApp`. */
export async function enableAppLock(device) {
  await pressByRole('switch', 'Lock with Face ID');
  await screen.findByRole('switch', { name: 'Lock with Face ID', checked: true });
  device.biometrics.isUserRecognized = false;
}

export async function suspendAndResumeApp(device) {
  await act(async () => device.lifecycle.setState('background'));
  await act(async () => device.lifecycle.setState('active'));
}

export async function unlockApp(device) {
  device.biometrics.isUserRecognized = true;
  await pressButton('Unlock');
}
