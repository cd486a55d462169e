import { createNativeDependencies } from '../../src/platform/native/createNativeDependencies';
import { createSessionPersistence } from '../../src/platform/native/createSessionPersistence';
import { registerApp } from '../../src/platform/native/registerApp';
import { createEmulatorFirebase } from '../firebase/createEmulatorFirebase';
import { DEVELOPMENT_ADDRESSES } from '../services/ServiceAddresses';

// The iOS Simulator shares the host's loopback interface, and `npm run android` forwards its ports.
registerApp(
  createNativeDependencies({
    getFirebase: createEmulatorFirebase({
      addresses: DEVELOPMENT_ADDRESSES,
      appName: 'phone',
      getPersistence: createSessionPersistence,
    }),
    privacyPolicyUrl: 'https://example.com/privacy',
  }),
);
