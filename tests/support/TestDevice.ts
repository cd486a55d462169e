import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import type { User } from '@footing/domain/users/types';
import { createEmulatorFirebase } from '../../dev/firebase/createEmulatorFirebase';
import { generateId } from '../../dev/fixtures/builders';
import type { ServiceAddresses } from '../../dev/services/ServiceAddresses';
import { DiskLocalFiles } from '../../dev/standIns/DiskLocalFiles';
import { FakeBiometrics } from '../../dev/standIns/FakeBiometrics';
import { FakeConnectivity } from '../../dev/standIns/FakeConnectivity';
import { FakeHaptics } from '../../dev/standIns/FakeHaptics';
import { FakeLifecycle } from '../../dev/standIns/FakeLifecycle';
import { FakeLinks } from '../../dev/standIns/FakeLinks';
import { FakePermissions } from '../../dev/standIns/FakePermissions';
import { FakePickers } from '../../dev/standIns/FakePickers';
import { FakeSharing } from '../../dev/standIns/FakeSharing';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { NetworkProxy } from '../../dev/standIns/NetworkProxy';
import { OffsetClock } from '../../dev/standIns/OffsetClock';
import { simpleViews } from '../../dev/standIns/simpleViews';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import type { PickedFile } from '../../src/platform/files';
import { createFileStore } from '../../src/services/createFileStore';
import { SESSION_KEY } from '../../src/sync/storage/storageKeys';
import { writeValues } from '../../src/sync/storage/storedValues';
import { callAdmin } from './admin/callAdmin';

/** One phone. Its stand-ins outlive a restart of the app, and tests control the app's environment through them. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly keychain = new Map<string, string>();
  readonly connectivity = new FakeConnectivity();
  readonly lifecycle = new FakeLifecycle();
  readonly links = new FakeLinks();
  readonly clock = new OffsetClock();
  readonly pickers = new FakePickers();
  readonly permissions = new FakePermissions();
  readonly sharing = new FakeSharing();
  readonly haptics = new FakeHaptics();
  readonly biometrics = new FakeBiometrics();
  readonly localFiles: DiskLocalFiles;
  /** Replaces dependencies, such as `fileStore` or `locale`, from the next start of the app. */
  readonly overrides: Partial<AppDependencies> = {};
  private processDependencies: AppDependencies | null = null;

  constructor(
    readonly network: NetworkProxy,
    private readonly addresses: ServiceAddresses,
    private readonly directory: string,
  ) {
    this.localFiles = new DiskLocalFiles(path.join(directory, 'app'), () => network.isReachable());
    this.connectivity.subscribe(isConnected => network.setReachable(isConnected));
  }

  /** Stays the same until `endProcess`. */
  get dependencies(): AppDependencies {
    return (this.processDependencies ??= this.buildDependencies());
  }

  /** Leaves the phone as a completed sign-in does, without the e-mailed code. Call it before the app starts. */
  async signInAs(user: Pick<User, 'id'>): Promise<void> {
    const { auth } = this.dependencies.getFirebase();
    await signInWithCustomToken(auth, await callAdmin('createCustomToken', user.id));
    await writeValues(this.storage, { [SESSION_KEY]: user.id });
    await this.endProcess();
  }

  /** Writes a temporary file outside the app's storage, for `pickers.queueResult`. */
  async createPickedFile(fileName: string, content: Uint8Array | string): Promise<PickedFile> {
    const filePath = path.join(this.directory, `picked-${generateId()}`);
    await writeFile(filePath, content);
    return { uri: pathToFileURL(filePath).href, fileName, sizeBytes: Buffer.byteLength(content) };
  }

  /** Discards what Firebase holds in memory, including its unsent writes. */
  async endProcess(): Promise<void> {
    const firebase = this.processDependencies?.getFirebase();
    this.processDependencies = null;
    if (firebase) {
      await deleteApp(firebase.auth.app);
    }
  }

  async releaseResources(): Promise<void> {
    await this.endProcess();
    this.network.closePorts();
    await rm(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }

  private buildDependencies(): AppDependencies {
    const { keychain, connectivity, localFiles } = this;
    const getFirebase = createEmulatorFirebase({
      addresses: this.addresses,
      appName: path.basename(this.directory),
      getPersistence: () =>
        getReactNativePersistence({
          getItem: async key => keychain.get(key) ?? null,
          setItem: async (key, value) => {
            keychain.set(key, value);
          },
          removeItem: async key => {
            keychain.delete(key);
          },
        }),
    });
    return {
      config: { appVersion: '1.0.0', privacyPolicyUrl: 'https://footing.test/privacy' },
      locale: 'en-US',
      getFirebase,
      fileStore: createFileStore({ getFirebase, connectivity, localFiles }),
      storage: this.storage,
      connectivity,
      lifecycle: this.lifecycle,
      links: this.links,
      clock: this.clock,
      pickers: this.pickers,
      permissions: this.permissions,
      localFiles,
      sharing: this.sharing,
      haptics: this.haptics,
      biometrics: this.biometrics,
      views: simpleViews,
      ...this.overrides,
    };
  }
}
