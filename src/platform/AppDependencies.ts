import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type {
  AppLifecycle,
  Biometrics,
  Clock,
  Connectivity,
  Haptics,
  KeyValueStorage,
  Links,
} from './device';
import type { FilePickers, FileStore, LocalFiles, Permissions, Sharing } from './files';
import type { NativeViews } from './views';

export interface AppConfig {
  appVersion: string;
  privacyPolicyUrl: string;
}

export interface FirebaseClients {
  auth: Auth;
  /** Each session has its own instance. The previous one must be terminated. */
  createFirestore: () => Firestore;
  functions: Functions;
}

/** Everything that differs by environment. An entry point builds it and hands it to `<App>`. */
export interface AppDependencies {
  config: AppConfig;
  /** The phone's BCP 47 language tag, for amounts and dates. */
  locale: string;
  /** Loads and starts the SDK on its first call, which the app makes after its first paint. */
  getFirebase: () => FirebaseClients;
  fileStore: FileStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  links: Links;
  clock: Clock;
  pickers: FilePickers;
  permissions: Permissions;
  localFiles: LocalFiles;
  sharing: Sharing;
  haptics: Haptics;
  biometrics: Biometrics;
  views: NativeViews;
}
