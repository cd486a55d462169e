import { releaseSettings } from './src/config/releaseSettings';
import { createDeployedFirebase } from './src/platform/native/createDeployedFirebase';
import { createNativeDependencies } from './src/platform/native/createNativeDependencies';
import { registerApp } from './src/platform/native/registerApp';

registerApp(
  createNativeDependencies({
    getFirebase: createDeployedFirebase(releaseSettings.firebaseOptions),
    privacyPolicyUrl: releaseSettings.privacyPolicyUrl,
  }),
);
