import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { DEFAULT_TIMEOUT_MS } from '../../../dev/services/waitUntil';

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

beforeEach(() => {
  // Responses from the emulators update the app at any time, so no act() call can enclose them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // A dropdown opens only after it has measured its field.
  jest.mocked(View.prototype.measureInWindow).mockImplementation(callback => callback(0, 0, 358, 48));
});
