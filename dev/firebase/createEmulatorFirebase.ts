import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../../src/platform/AppDependencies';
import { getServiceUrl, type ServiceAddresses } from '../services/ServiceAddresses';

export interface EmulatorFirebaseOptions {
  addresses: ServiceAddresses;
  /** Part of the key of the persisted session: an app with the same name restores that session. */
  appName: string;
  getPersistence: () => Persistence;
}

function connectClients({ addresses, appName, getPersistence }: EmulatorFirebaseOptions): FirebaseClients {
  const { projectId, host, ports } = addresses;
  const app = initializeApp({ projectId, apiKey: 'emulator-api-key' }, appName);

  const auth = initializeAuth(app, { persistence: getPersistence() });
  connectAuthEmulator(auth, getServiceUrl(addresses, 'auth'), { disableWarnings: true });

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);

  function createFirestore(): Firestore {
    const firestore = initializeFirestore(app, {});
    connectFirestoreEmulator(firestore, host, ports.firestore);
    return firestore;
  }

  return { auth, functions, createFirestore };
}

/** Returns `AppDependencies.getFirebase`. With inline requires, the SDK loads on its first call. */
export function createEmulatorFirebase(options: EmulatorFirebaseOptions): () => FirebaseClients {
  let clients: FirebaseClients | undefined;
  return () => (clients ??= connectClients(options));
}
