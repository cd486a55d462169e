import { FakeBiometrics } from '../../dev/standIns/FakeBiometrics';
import { FakeLifecycle } from '../../dev/standIns/FakeLifecycle';
import { OffsetClock } from '../../dev/standIns/OffsetClock';
import { createAppStore } from '../store/createAppStore';
import { preferencesUpdated } from '../store/preferencesSlice';
import { sessionEnded, sessionStarted } from '../store/sessionSlice';
import { AppLock, SYSTEM_SCREEN_TIMEOUT_MS } from './AppLock';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Restores a session. After the launch, every prompt fails until a test says otherwise. */
async function launchLock({ isLockEnabled = true, isUserRecognized = true, isAndroid = false } = {}) {
  const parts = {
    biometrics: new FakeBiometrics(),
    lifecycle: new FakeLifecycle(),
    clock: new OffsetClock(),
    store: createAppStore(),
  };
  parts.biometrics.isUserRecognized = isUserRecognized;
  const lock = new AppLock({ ...parts, promptMessage: 'Unlock', hasExternalSystemScreens: isAndroid });
  lock.startMonitoring();
  parts.store.dispatch(sessionStarted('user-1'));
  parts.store.dispatch(preferencesUpdated({ isLockEnabled }));
  await flushPromises();
  parts.biometrics.isUserRecognized = false;

  async function visitBackground(durationMs = 0) {
    parts.lifecycle.setState('background');
    parts.clock.offsetMs += durationMs;
    parts.lifecycle.setState('active');
    await flushPromises();
  }
  return { ...parts, lock, visitBackground };
}

describe('AppLock', () => {
  it('locks a restored session', async () => {
    const { lock } = await launchLock({ isUserRecognized: false });

    expect(lock.getStatus()).toBe('locked');
  });

  it('unlocks through the automatic prompt', async () => {
    const { lock } = await launchLock({ isUserRecognized: true });

    expect(lock.getStatus()).toBe('unlocked');
  });

  it('never prompts while it is off', async () => {
    const { biometrics, visitBackground } = await launchLock({ isLockEnabled: false });

    await visitBackground();

    expect(biometrics.promptCount).toBe(0);
  });

  it('locks after the background', async () => {
    const { lock, visitBackground } = await launchLock();

    await visitBackground();

    expect(lock.getStatus()).toBe('locked');
  });

  it('covers the app while it is inactive', async () => {
    const { lock, lifecycle } = await launchLock();

    lifecycle.setState('inactive');

    expect(lock.getStatus()).toBe('covered');
  });

  it('stays unlocked after being only inactive, as during Face ID', async () => {
    const { lock, lifecycle } = await launchLock();

    lifecycle.setState('inactive');
    lifecycle.setState('active');

    expect(lock.getStatus()).toBe('unlocked');
  });

  it('does not lock a user who fetched their code from the mail app and signed in', async () => {
    const { lock, store, visitBackground } = await launchLock();
    store.dispatch(sessionEnded());

    await visitBackground();
    store.dispatch(sessionStarted('user-2'));

    expect(lock.getStatus()).toBe('unlocked');
  });

  it('unlocks on a phone whose passcode was removed', async () => {
    const { lock, biometrics, visitBackground } = await launchLock();
    biometrics.unlockMethod = null;

    await visitBackground();

    expect(lock.getStatus()).toBe('unlocked');
  });

  it('ignores a confirmation that arrives after the user has left', async () => {
    const { lock, biometrics, lifecycle, visitBackground } = await launchLock();
    biometrics.authenticateUser = async () => {
      lifecycle.setState('background');
      return true;
    };

    await visitBackground();

    expect(lock.getStatus()).toBe('locked');
  });

  it('stays locked when the prompt throws', async () => {
    const { lock, biometrics, visitBackground } = await launchLock();
    biometrics.authenticateUser = () => Promise.reject(new Error('No activity'));

    await visitBackground();

    expect(lock.getStatus()).toBe('locked');
  });

  it.each([
    { isAndroid: true, durationMs: 30_000, expectedStatus: 'unlocked' },
    { isAndroid: true, durationMs: SYSTEM_SCREEN_TIMEOUT_MS + 1, expectedStatus: 'locked' },
    { isAndroid: true, durationMs: -60_000, expectedStatus: 'locked' },
    { isAndroid: false, durationMs: 0, expectedStatus: 'locked' },
  ])(
    'is $expectedStatus after $durationMs ms of background during a picker with isAndroid=$isAndroid',
    async ({ isAndroid, durationMs, expectedStatus }) => {
      const { lock, visitBackground } = await launchLock({ isAndroid });

      await lock.trackSystemScreen(() => visitBackground(durationMs));

      expect(lock.getStatus()).toBe(expectedStatus);
    },
  );

  it("does not prompt again after Android's passcode screen is cancelled", async () => {
    const { biometrics, lifecycle, visitBackground } = await launchLock({ isAndroid: true });
    biometrics.authenticateUser = jest.fn(async () => {
      lifecycle.setState('background');
      return false;
    });

    await visitBackground();
    lifecycle.setState('active');
    await flushPromises();

    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });
});
