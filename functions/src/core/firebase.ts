import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const DEFAULT_APP_NAME = '[DEFAULT]';

function getAdminApp(): App {
  // firebase-functions registers a second app under its own name.
  return getApps().find(app => app.name === DEFAULT_APP_NAME) ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}
