import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { DEFAULT_TIMEOUT_MS } from '../../../dev/services/waitUntil';
import { getTestAddresses } from '../environment';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: DEFAULT_TIMEOUT_MS });

// @react-navigation/stack causes this warning as it loads, so every test file would print it.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

// Firestore ends a WebChannel session with a beacon. The emulator runs the queries of a session that was not
// ended again on every write, so the beacon goes around the device's network, which may be offline or closed.
globalThis.navigator = {
  ...globalThis.navigator,
  sendBeacon(url) {
    const emulatorUrl = Object.assign(new URL(url), { port: getTestAddresses().ports.firestore });
    fetch(emulatorUrl, { method: 'POST' }).catch(() => {});
    return true;
  },
};

beforeEach(() => {
  // Responses from the emulators update the app at any time, so no act() call can enclose them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // A dropdown opens only after it has measured its field.
  jest.mocked(View.prototype.measureInWindow).mockImplementation(callback => callback(0, 0, 358, 48));
});
