import { browserSessionPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { version } from '../../package.json';
import { App } from '../../src/App';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { createFileStore } from '../../src/services/createFileStore';
import { createEmulatorFirebase } from '../firebase/createEmulatorFirebase';
import { FakeHaptics } from '../standIns/FakeHaptics';
import { FakeLinks } from '../standIns/FakeLinks';
import { changeDeviceSettings, getDatabaseNames } from './deviceSettings';
import { browserLocalFiles, browserSharing } from './standIns/browserFiles';
import { browserPickers } from './standIns/browserPickers';
import { createBrowserStorage } from './standIns/createBrowserStorage';
import { createSystemStandIns } from './standIns/createSystemStandIns';
import { BrowserDatePicker } from './views/BrowserDatePicker';
import { BrowserImageView } from './views/BrowserImageView';
import { BrowserPager } from './views/BrowserPager';
import { BrowserPdfView } from './views/BrowserPdfView';

const links = new FakeLinks();
links.initialUrl = new URLSearchParams(window.location.search).get('link');
links.openUrl = async url => {
  window.open(url, '_blank', 'noopener');
};

const { biometrics, connectivity, lifecycle, permissions } = createSystemStandIns();
const storage = createBrowserStorage(getDatabaseNames().storage);
const getFirebase = createEmulatorFirebase({
  addresses: window.serviceAddresses,
  appName: 'preview',
  getPersistence: () => browserSessionPersistence,
});

const dependencies: AppDependencies = {
  config: { appVersion: version, privacyPolicyUrl: 'https://footing.example/privacy' },
  locale: navigator.language,
  getFirebase,
  fileStore: createFileStore({ getFirebase, connectivity, localFiles: browserLocalFiles }),
  storage,
  connectivity,
  lifecycle,
  links,
  clock: { getTime: () => Date.now() },
  pickers: browserPickers,
  permissions,
  localFiles: browserLocalFiles,
  sharing: browserSharing,
  haptics: new FakeHaptics(),
  biometrics,
  views: {
    Pager: BrowserPager,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    ImageView: BrowserImageView,
  },
};

function PreviewApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

async function startApp(): Promise<void> {
  window.previewDevice = {
    storage,
    changeSettings: changeDeviceSettings,
    openLink: url => links.receiveUrl(url),
  };
  if (window.initialStorageEntries) {
    await storage.setMany(window.initialStorageEntries);
  }
  AppRegistry.registerComponent('Footing', () => PreviewApp);
  AppRegistry.runApplication('Footing', { rootTag: document.getElementById('root') });
}

void startApp();
