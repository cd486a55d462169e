import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../AppDependencies';
import { createSessionPersistence } from './createSessionPersistence';

function initializeClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createSessionPersistence() }),
    createFirestore: () => getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Returns `AppDependencies.getFirebase` for a deployed project. */
export function createDeployedFirebase(options: FirebaseOptions): () => FirebaseClients {
  let clients: FirebaseClients | undefined;
  return () => (clients ??= initializeClients(options));
}
