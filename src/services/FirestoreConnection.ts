import { disableNetwork, enableNetwork, terminate, type Firestore } from 'firebase/firestore';
import type { AppDependencies } from '../platform/AppDependencies';
import { WriteTracker } from './WriteTracker';

/** Holds the current session's Firestore instance, which it creates on first use. */
export class FirestoreConnection {
  writeTracker = new WriteTracker();
  private firestore: Firestore | null = null;
  private isNetworkEnabled = true;

  constructor(private readonly getFirebase: AppDependencies['getFirebase']) {}

  getInstance(): Firestore {
    return (this.firestore ??= this.getFirebase().createFirestore());
  }

  setNetworkEnabled(isEnabled: boolean): void {
    // Enabling an enabled network opens a second listen stream, which fails the SDK for good (assertion ca9).
    if (isEnabled !== this.isNetworkEnabled) {
      this.isNetworkEnabled = isEnabled;
      void (isEnabled ? enableNetwork(this.getInstance()) : disableNetwork(this.getInstance()));
    }
  }

  /** The terminated instance stays in use, so that it refuses a late write of its session. */
  terminateInstance(): void {
    if (this.firestore) {
      void terminate(this.firestore);
    }
  }

  resetInstance(): void {
    this.terminateInstance();
    this.firestore = null;
    this.writeTracker = new WriteTracker();
    this.isNetworkEnabled = true;
  }
}
