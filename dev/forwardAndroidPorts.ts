import { execFileSync } from 'node:child_process';
import { DEVELOPMENT_ADDRESSES } from './services/ServiceAddresses';

// Signed upload URLs name the loopback host, so the phone must reach every service at that address.
const { auth, firestore, functions, objectStore } = DEVELOPMENT_ADDRESSES.ports;

for (const port of [auth, firestore, functions, objectStore]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
}
