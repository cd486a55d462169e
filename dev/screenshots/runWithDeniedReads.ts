import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getProjectPath } from '../projectPaths';

const DENYING_RULES = `rules_version = '2';
service cloud.firestore {
  match /{path=**} {
    allow read: if false;
  }
}`;

async function loadRules(rules: string): Promise<void> {
  const environment = await initializeTestEnvironment({ firestore: { rules } });
  await environment.cleanup();
}

/** Makes the emulator fail every listener. The SDK retries a network failure without reporting an error. */
export async function runWithDeniedReads(action: () => Promise<void>): Promise<void> {
  await loadRules(DENYING_RULES);
  try {
    await action();
  } finally {
    await loadRules(readFileSync(getProjectPath('firestore.rules'), 'utf8'));
  }
}
