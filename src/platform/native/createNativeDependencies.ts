import { getLocales } from 'react-native-localize';
import appManifest from '../../../app.json';
import { createFileStore } from '../../services/createFileStore';
import type { AppDependencies } from '../AppDependencies';
import { biometrics } from './biometrics';
import { createConnectivity } from './createConnectivity';
import { localFiles } from './files/localFiles';
import { pickers } from './files/pickers';
import { sharing } from './files/sharing';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { permissions } from './permissions';
import { appStorage } from './storage';
import { nativeViews } from './views/nativeViews';

interface NativeDependencyOptions {
  getFirebase: AppDependencies['getFirebase'];
  privacyPolicyUrl: string;
}

export function createNativeDependencies({
  getFirebase,
  privacyPolicyUrl,
}: NativeDependencyOptions): AppDependencies {
  const connectivity = createConnectivity(lifecycle);
  return {
    config: { appVersion: appManifest.version, privacyPolicyUrl },
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    getFirebase,
    fileStore: createFileStore({ getFirebase, connectivity, localFiles }),
    storage: appStorage,
    connectivity,
    lifecycle,
    links,
    clock: { getTime: Date.now },
    pickers,
    permissions,
    localFiles,
    sharing,
    haptics,
    biometrics,
    views: nativeViews,
  };
}
