import { setLogLevel } from 'firebase/firestore';

/** Lets an app that is still launching finish its first request. */
const REPORT_DELAY_MS = 1000;

/**
 * A busy emulator sometimes corrupts a gRPC listen stream (firebase-tools#8654). The SDK then waits up to
 * 90 seconds, and reports it only in its log. The rest of that log is dropped: it is about the disconnects
 * and refusals that tests cause on purpose.
 */
export function subscribeToCorruptStreams(onCorruptStream: () => void): void {
  const logError = console.error;
  setLogLevel('error');
  console.error = (source, ...details) => {
    if (!String(source).includes('@firebase/firestore')) {
      logError(source, ...details);
    } else if (String(details[0]).includes('Using maximum backoff delay')) {
      setTimeout(onCorruptStream, REPORT_DELAY_MS);
    }
  };
}
